import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createCredentials, registerUser } from '../support/apiClient';
import { API_BUILD_DIRECTORY, startApiProcess } from '../support/apiProcess';
import { createTestDatabase } from '../support/testDatabase';

const { url: DATABASE_URL, drop } = await createTestDatabase();
afterAll(drop);

test('runs outside the checkout with only its production dependencies', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'konin-biyori-api-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  cpSync(API_BUILD_DIRECTORY, directory, { recursive: true });
  execFileSync('npm', ['install', '--omit=dev', '--prefix', directory], { cwd: directory });
  const api = await startApiProcess({ DATABASE_URL }, directory);

  const response = await (await registerUser(api.url)).send('POST /auth/link', createCredentials());
  await api.stop();

  expect(response.status).toBe(200);
});

test('exits cleanly on SIGTERM', async () => {
  const api = await startApiProcess({ DATABASE_URL });
  await registerUser(api.url);

  expect(await api.stop('SIGTERM')).toBe(0);
});

test('refuses to start without DATABASE_URL', () => {
  const { status, stderr } = spawnSync(process.execPath, ['src/server.js'], {
    cwd: API_BUILD_DIRECTORY,
    env: { ...process.env, DATABASE_URL: '' },
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr).toContain('DATABASE_URL: is required');
});
