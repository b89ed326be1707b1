import { describe, expect, test } from 'vitest';

import { type ColorName, darkColors, HUES, lightColors } from '../colors';

const WCAG_AA_RATIO = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function parseChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => Number.parseInt(color.slice(offset, offset + 2), 16) / 255);
}

function blendFill(hue: string, surface: string): number[] {
  return parseChannels(hue).map(
    (channel, index) => 0.1 * channel + 0.9 * (parseChannels(surface)[index] ?? 0),
  );
}

function calculateLuminance(channels: number[]): number {
  return channels
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4))
    .reduce((sum, channel, index) => sum + channel * (LUMINANCE_WEIGHTS[index] ?? 0), 0);
}

function calculateContrast(text: string, background: number[]): number {
  const luminances = [parseChannels(text), background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combine(texts: readonly ColorName[], surfaces: readonly ColorName[]) {
  return texts.flatMap((text) =>
    surfaces.map((surface): [ColorName, ColorName] => [text, surface]),
  );
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  test.each<[ColorName, ColorName]>([
    ...combine(
      ['text', 'secondary', 'tertiary', ...HUES],
      ['background', 'raised', 'card', 'accentTint'],
    ),
    ...combine(['onAccent'], ['accent', 'green', 'red']),
    ['onBrand', 'brand'],
    ['brandText', 'onBrand'],
    ['amber', 'sunTint'],
  ])('%s on %s meets WCAG AA', (text, surface) => {
    expect(calculateContrast(colors[text], parseChannels(colors[surface]))).toBeGreaterThanOrEqual(
      WCAG_AA_RATIO,
    );
  });

  test.each(combine(HUES, ['background', 'card']))(
    '%s on its fill over %s meets WCAG AA',
    (hue, surface) => {
      expect(
        calculateContrast(colors[hue], blendFill(colors[hue], colors[surface])),
      ).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
    },
  );
});
