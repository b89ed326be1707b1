export { type ColorName, getFillColor, getSubjectHue, type Hue } from './colors';
export { useTheme } from './ThemeProvider';
export * from './tokens';
export { FONT_FAMILY, type FontStyle, getFontStyle, type TextVariant } from './typography';
