import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

if (existsSync('.env')) process.loadEnvFile();

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('frontend/src', import.meta.url)) } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 180_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{backend,content,frontend,packages}/**/__tests__/*.test.ts'],
        },
      },
      { extends: true, test: { name: 'integration', include: ['tests/{api,sync}/*.test.ts'] } },
      { extends: true, test: { name: 'release', include: ['tests/release/*.test.ts'] } },
    ],
  },
});
