import { expect, test } from 'vitest';

import { credentialsSchema, recoveryRequestSchema } from '../auth';
import { feedbackSchema } from '../feedback';
import { findHeadwordRange } from '../headword';
import { timestampSchema } from '../primitives';

test.each(['hana-15', ' HANA-15 ', 'ｈａｎａ－１５', 'Ｈａｎａー１５\u3000'])(
  'reads the login id %j as hana-15',
  (loginId) => {
    expect(credentialsSchema.shape.loginId.parse(loginId)).toBe('hana-15');
  },
);

test.each(['AB01-CD23-EF45-GH67', 'abol cd23 ef45 gh67', 'ＡＢ０１ーＣＤ２３ーＥＦ４５ーＧＨ６７'])(
  'reads the recovery code %j',
  (code) => {
    expect(recoveryRequestSchema.shape.recoveryCode.parse(code)).toBe('AB01CD23EF45GH67');
  },
);

test.each([
  ['1,000 emoji', '😀'.repeat(1000), true],
  ['1,000 characters inside spaces', ` ${'あ'.repeat(1000)}\n`, true],
  ['1,001 characters', 'あ'.repeat(1001), false],
  ['two ideographic spaces', '\u3000\u3000', false],
])('validates a message of %s', (_, message, isValid) => {
  expect(feedbackSchema.shape.message.safeParse(message).success).toBe(isValid);
});

test('normalizes a timestamp with an offset to UTC', () => {
  expect(timestampSchema.parse('2027-01-08T09:00:00+09:00')).toBe('2027-01-08T00:00:00.000Z');
});

test.each([
  ['city', 'Two cities grew.', { start: 4, end: 10 }],
  ['art', 'The party had Art.', { start: 14, end: 17 }],
  ['cat', 'A category.', null],
])('locates %s in "%s"', (headword, example, expected) => {
  expect(findHeadwordRange({ headword, example })).toEqual(expected);
});

test.each([
  'today',
  '2027-02-30T00:00:00Z',
  '1970-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-01:00',
])('rejects the timestamp %s', (value) => {
  expect(timestampSchema.safeParse(value).success).toBe(false);
});
