import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { convertMarkupToText } from '../plainText';

const DELIMITERS = [
  '**',
  '__',
  '{',
  '|',
  '}',
  '[[',
  ']]',
  '~',
  '$',
  '$$',
  '`',
  '```',
  '\\',
  '> ',
  '# ',
  '- ',
  '![',
  '](',
  ')',
  '\\frac',
  '\n',
  ' ',
  'あ',
];
const fragmentArbitrary = fc.constantFrom(...DELIMITERS);

test('parses any mixture of delimiters without throwing', () => {
  fc.assert(
    fc.property(
      fc.array(fc.oneof(fragmentArbitrary, fc.string({ unit: 'binary' })), { maxLength: 60 }),
      (fragments) => {
        expect(() => convertMarkupToText(fragments.join(''))).not.toThrow();
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});

// Quadratic work on 400,000 characters takes minutes, so the test's timeout would fail it.
test('parses long repetitions of delimiters without backtracking', () => {
  fc.assert(
    fc.property(
      fragmentArbitrary,
      fc.array(fragmentArbitrary, { minLength: 1, maxLength: 3 }),
      (prefix, fragments) => {
        const source = prefix.padEnd(400_000, fragments.join(''));

        expect(convertMarkupToText(source).length).toBeLessThanOrEqual(source.length);
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});
