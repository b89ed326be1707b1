/** The same in both themes: the brand surface, and the artwork's sun. */
const fixedColors = {
  brand: '#5A55D9',
  onBrand: '#FFFFFF',
  brandText: '#443FBF',
  brandTrack: '#7F7BE2',
  sun: '#FFD27A',
};

export const lightColors = {
  ...fixedColors,
  background: '#FFFFFF',
  raised: '#FFFFFF',
  card: '#F7F7FA',
  accentTint: '#F3F1FB',
  sunTint: '#FFF4DE',
  divider: '#EFEEF4',
  track: '#E5E1F7',
  inputBorder: '#8A8996',
  scrim: '#17171C73',
  text: '#17171C',
  secondary: '#4A4A55',
  tertiary: '#6B6A78',
  accent: '#5A55D9',
  onAccent: '#FFFFFF',
  indigo: '#443FBF',
  green: '#24753D',
  red: '#B93535',
  amber: '#8A5D00',
  pink: '#AD3273',
  blue: '#2F5CCB',
  teal: '#0F6F78',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0E0E12',
  raised: '#17171C',
  card: '#1E1E26',
  accentTint: '#23223A',
  sunTint: '#3A3122',
  divider: '#2A2A34',
  track: '#34344A',
  inputBorder: '#6B6A78',
  scrim: '#000000A6',
  text: '#F4F4F7',
  secondary: '#B8B7C2',
  tertiary: '#9A99A6',
  accent: '#9A95F0',
  onAccent: '#0E0E12',
  indigo: '#A9A5F4',
  green: '#5FC27E',
  red: '#F07171',
  amber: '#F2B33D',
  pink: '#E88DBA',
  blue: '#84A7F3',
  teal: '#58C2CC',
};

export const HUES = ['indigo', 'green', 'red', 'amber', 'pink', 'blue', 'teal'] as const;
export type Hue = (typeof HUES)[number];

/** A subject published after this build may name a colour that it does not know. */
export function getSubjectHue({ color }: { color: string }): Hue {
  return HUES.find((hue) => hue === color) ?? 'indigo';
}

/** A hue's fill: the colour at 10% opacity. */
export function getFillColor(color: string): string {
  return `${color}1A`;
}
