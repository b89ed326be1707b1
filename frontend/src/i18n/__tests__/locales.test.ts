import { difference, flattenObject } from 'es-toolkit';
import { expect, test } from 'vitest';

import en from '../locales/en.json';
import ja from '../locales/ja.json';

/** Lists each key, and each key with each of its placeholders. */
function listUsages(locale: object): string[] {
  return Object.entries<string>(flattenObject(locale)).flatMap(([pluralKey, text]) => {
    const key = pluralKey.replace(/_one$/, '');
    return [key, ...(text.match(/{{\w+}}/g) ?? []).map((placeholder) => key + placeholder)];
  });
}

// The type check already requires every Japanese key in English.
test('English uses no key or placeholder that Japanese lacks', () => {
  expect(difference(listUsages(en), listUsages(ja))).toEqual([]);
});
