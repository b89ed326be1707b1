import { ScrollView, StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, radius, SCREEN_GUTTER, space, useTheme } from '@/theme';

import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type SelectProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

type ChipsProps<Value> = SelectProps<Value> & {
  /** Runs off the screen's edge instead of sharing the width. */
  isScrolling?: boolean;
};

/** A single choice among pills. */
export function Chips<Value>({ label, options, value, onChange, isScrolling }: ChipsProps<Value>) {
  const { colors } = useTheme();
  const group = (
    <Row role="radiogroup" aria-label={label} isWrapping={!isScrolling}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            isSelection
            onPress={() => onChange(option.value)}
            style={[
              styles.chip,
              !isScrolling && [styles.filling, options.length === 2 && styles.half],
              { backgroundColor: isSelected ? colors.accent : colors.card },
            ]}
          >
            <Text variant="cell" color={isSelected ? 'onAccent' : 'secondary'} isBold isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
  if (!isScrolling) return group;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollContent}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  filling: { flexGrow: 1, paddingHorizontal: space.md },
  half: { minWidth: '48%' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_GUTTER },
  scrollContent: { paddingHorizontal: SCREEN_GUTTER },
});
