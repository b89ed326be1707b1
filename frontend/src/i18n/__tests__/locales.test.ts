import { flattenObject, mapValues, omitBy } from 'es-toolkit';
import { expect, test } from 'vitest';

import en from '../locales/en.json';
import ja from '../locales/ja.json';

function listPlaceholders(locale: object) {
  const strings = omitBy(flattenObject(locale), (_, key) => key.endsWith('_one'));
  return mapValues(strings, (text: string) => text.match(/{{\w+}}/g)?.sort());
}

test('both languages have the same keys and placeholders', () => {
  expect(listPlaceholders(en)).toEqual(listPlaceholders(ja));
});
