import { expect, test } from 'vitest';

import { typesetFormula } from '../typesetFormula';

test('produces one path of absolute commands', () => {
  expect(typesetFormula('\\boxed{\\sqrt{\\dfrac{1}{2}}}', false).path).toMatch(
    /^M[-\d MLHVQTCZ]+$/,
  );
});

test('places a denominator below the baseline', () => {
  expect(typesetFormula('\\dfrac{1}{2}', false).depthEm).toBeCloseTo(0.78, 2);
});

test('clips a stretched overline to the width of the formula', () => {
  const { path, widthEm } = typesetFormula('\\overline{ABC}', false);

  const horizontalTargets = [...path.matchAll(/[MH](-?\d+)/g)].map(([, x]) => Number(x));

  expect(Math.max(...horizontalTargets)).toBeLessThanOrEqual(widthEm * 1000);
});

test.each(['\\frac{1}', '\\unknown', '\\text{日本語}'])('rejects %s', (tex) => {
  expect(() => typesetFormula(tex, false)).toThrow();
});
