import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durationMs, type Hue, radius, useTheme } from '@/theme';

import { Icon, IconTile } from './Icon';
import type { IconName } from './icons';
import { Card, Column, Divided, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type RowContentProps = {
  icon: IconName;
  title: string;
  detail?: string;
  value?: string;
  hue?: Hue;
  children?: ReactNode;
};

function RowContent({ icon, title, detail, value, hue, children }: RowContentProps) {
  return (
    <Row gap="md">
      <IconTile name={icon} color={hue} />
      <Column isFlexible>
        <Row isSpread>
          <Text variant="label" color={hue === 'red' ? 'red' : 'text'}>
            {title}
          </Text>
          {value !== undefined && (
            <Text variant="detail" color="tertiary">
              {value}
            </Text>
          )}
        </Row>
        {detail !== undefined && (
          <Text variant="detail" color="tertiary">
            {detail}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

type MenuRowProps = RowContentProps & {
  onPress: () => void;
  isCard?: boolean;
  isBusy?: boolean;
  trailingIcon?: IconName;
};

export function MenuRow({
  onPress,
  isCard,
  isBusy,
  trailingIcon = 'forward',
  ...content
}: MenuRowProps) {
  const { colors } = useTheme();
  const Container = isCard ? Card : Divided;
  const label = [content.title, content.value, content.detail].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress} disabled={isBusy} aria-busy={isBusy}>
      <Container>
        <RowContent {...content}>
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <Icon name={trailingIcon} color="tertiary" />
          )}
        </RowContent>
      </Container>
    </Touchable>
  );
}

type SwitchRowProps = RowContentProps & { isOn: boolean; onChange: (isOn: boolean) => void };

const SWITCH = { width: 50, padding: 3, thumbSize: 24 };
const THUMB_TRAVEL = SWITCH.width - 2 * SWITCH.padding - SWITCH.thumbSize;

/** The whole row is the switch, for a thumb and for a screen reader. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationMs.short }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={content.title}
      accessibilityHint={content.detail}
      isSelection
      onPress={() => onChange(!isOn)}
    >
      <Divided>
        <RowContent {...content}>
          <View
            style={[styles.track, { backgroundColor: isOn ? colors.brand : colors.inputBorder }]}
          >
            <Animated.View
              style={[styles.thumb, { backgroundColor: colors.onBrand }, thumbStyle]}
            />
          </View>
        </RowContent>
      </Divided>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: SWITCH.width, padding: SWITCH.padding, borderRadius: radius.pill },
  thumb: { width: SWITCH.thumbSize, height: SWITCH.thumbSize, borderRadius: radius.pill },
});
