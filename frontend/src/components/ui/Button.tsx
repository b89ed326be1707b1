import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, MIN_TARGET_SIZE, radius, space, useTheme } from '@/theme';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const BUTTON_HEIGHT = 54;
/** A footer of buttons at 200% would leave a small phone no room for the content. */
const MAX_LABEL_SCALE = 1.5;

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentTint', foreground: 'indigo' },
  onBrand: { background: 'onBrand', foreground: 'brandText' },
  destructive: { background: 'red', foreground: 'onAccent' },
  link: { background: null, foreground: 'indigo' },
  quiet: { background: null, foreground: 'secondary' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export type ButtonProps = Pick<TouchableProps, 'label' | 'onPress' | 'isSelection'> & {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isFlexible?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
};

export function Button({
  variant = 'primary',
  icon,
  isCompact,
  isFlexible,
  isDisabled,
  isBusy,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const isInline = isCompact && !background;

  return (
    <Touchable
      {...props}
      // Android re-enables the view only for an explicit `false`.
      disabled={Boolean(isDisabled || isBusy)}
      aria-busy={isBusy}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        isCompact && styles.compact,
        isInline && styles.inline,
        isFlexible && styles.flexible,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && <Icon name={icon} color={foreground} size={isInline ? 15 : 18} />}
      <Text
        variant={isInline ? 'detail' : 'label'}
        color={foreground}
        maxScale={MAX_LABEL_SCALE}
        isBold
        isCentered
      >
        {props.label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Omit<TouchableProps, 'style'> & {
  icon: IconName;
  color?: ColorName;
  isFilled?: boolean;
  isLarge?: boolean;
};

export function IconButton({ icon, color, isFilled, isLarge, ...props }: IconButtonProps) {
  const { colors } = useTheme();
  const size = isLarge ? BUTTON_HEIGHT : MIN_TARGET_SIZE;
  return (
    <Touchable
      {...props}
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors.card },
        props.disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={color} isFilled={isFilled} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
  },
  compact: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  inline: { paddingHorizontal: 0, gap: space.xs },
  flexible: { flex: 1, paddingHorizontal: space.sm },
  disabled: { opacity: 0.4 },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
