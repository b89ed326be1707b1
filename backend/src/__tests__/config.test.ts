import { expect, test } from 'vitest';

import { parseConfig, parseDatabaseUrl } from '../config';

test('treats an empty variable as unset', () => {
  expect(parseConfig({ PORT: '' }).port).toBe(3000);
});

test('names an invalid variable', () => {
  expect(() => parseConfig({ PORT: 'eighty' })).toThrow(/PORT/);
});

test('requires DATABASE_URL', () => {
  expect(() => parseDatabaseUrl({})).toThrow(/DATABASE_URL: is required/);
});
