import { StyleSheet } from 'react-native';

import { Row, type SelectProps, Text, Touchable } from '@/components/ui';
import { MIN_TARGET_SIZE, useTheme } from '@/theme';

export function ReviewTabs<Value>({ label, options, value, onChange }: SelectProps<Value>) {
  const { colors } = useTheme();
  return (
    <Row role="tablist" aria-label={label} style={styles.tabs}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            label={option.label}
            isSelection
            onPress={() => onChange(option.value)}
            style={[styles.tab, { borderColor: isSelected ? colors.accent : colors.divider }]}
          >
            <Text color={isSelected ? 'text' : 'tertiary'} maxScale={1.2} isBold isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: { gap: 0, alignItems: 'stretch' },
  tab: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center', borderBottomWidth: 3 },
});
