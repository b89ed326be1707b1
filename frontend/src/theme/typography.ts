export const FONT_FAMILY = {
  regular: 'MPLUS1p_400Regular',
  bold: 'MPLUS1p_700Bold',
  serif: 'NotoSerifJP_700Bold',
} as const;

/** `lineHeight` is a multiple of `size`. */
const TEXT_VARIANTS = {
  display: { family: 'serif', size: 42, lineHeight: 1.3 },
  headline: { family: 'serif', size: 27, lineHeight: 1.4 },
  subhead: { family: 'serif', size: 22, lineHeight: 1.45 },
  meaning: { family: 'bold', size: 22, lineHeight: 1.5 },
  section: { family: 'bold', size: 18, lineHeight: 1.5 },
  label: { family: 'bold', size: 16, lineHeight: 1.5 },
  stem: { family: 'regular', size: 18, lineHeight: 1.75 },
  choice: { family: 'regular', size: 17, lineHeight: 1.6 },
  reading: { family: 'regular', size: 16, lineHeight: 1.85 },
  body: { family: 'regular', size: 15, lineHeight: 1.75 },
  cell: { family: 'regular', size: 14, lineHeight: 1.55 },
  detail: { family: 'regular', size: 13, lineHeight: 1.6 },
  tag: { family: 'bold', size: 12, lineHeight: 1.5 },
  tab: { family: 'bold', size: 11, lineHeight: 1.45 },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Headlines are large already, so they grow less than body text. */
const MAX_HEADLINE_SCALE = 1.35;

export type FontStyle = ReturnType<typeof getFontStyle>;

export function getFontStyle(variant: TextVariant, fontScale: number) {
  const { family, size, lineHeight } = TEXT_VARIANTS[variant];
  const fontSize =
    size * (family === 'serif' ? Math.min(fontScale, MAX_HEADLINE_SCALE) : fontScale);
  return {
    fontFamily: FONT_FAMILY[family],
    fontSize,
    lineHeight: Math.round(fontSize * lineHeight),
    includeFontPadding: false,
  };
}
