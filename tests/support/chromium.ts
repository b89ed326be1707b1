import { existsSync } from 'node:fs';
import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { LaunchOptions, Page } from '@playwright/test';
import { chunk } from 'es-toolkit';

function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = directories.flatMap((directory) =>
    ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH || candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--font-render-hinting=none'] };
}

/** Copies a test device's stored values into the browser preview's IndexedDB. */
export async function seedBrowserStorage(
  page: Page,
  serverUrl: string,
  values: Map<string, string>,
): Promise<void> {
  await page.goto(`${serverUrl}/dev`);
  for (const entries of chunk([...values], 100)) {
    // A string, since the TypeScript loader adds helpers to functions that the page lacks.
    await page.evaluate(`new Promise((resolve) => {
      const request = indexedDB.open('konin-biyori-values');
      request.onupgradeneeded = () => request.result.createObjectStore('values');
      request.onsuccess = () => {
        const transaction = request.result.transaction('values', 'readwrite');
        for (const [key, value] of ${JSON.stringify(entries)}) transaction.objectStore('values').put(value, key);
        transaction.oncomplete = () => resolve();
      };
    })`);
  }
}

export async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html} ${nodes[0]?.failureSummary}`);
}
