import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorName, FONT_FAMILY, getFontStyle, type TextVariant, useTheme } from '@/theme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
  /** For text in a shape of fixed size, such as a ring. */
  maxScale?: number;
};

/** Sets the bundled font and applies the theme's text scale, which includes the system's. */
export function Text({
  variant = 'body',
  color = 'text',
  isBold,
  isCentered,
  maxScale = Infinity,
  style,
  ...props
}: TextProps) {
  const { colors, fontScale } = useTheme();
  const font = getFontStyle(variant, Math.min(fontScale, maxScale));
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        styles.text,
        font,
        { color: colors[color] },
        isBold && styles.bold,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

export function Heading(props: TextProps) {
  return <Text role="heading" variant="section" {...props} />;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  bold: { fontFamily: FONT_FAMILY.bold },
  centered: { textAlign: 'center' },
});
