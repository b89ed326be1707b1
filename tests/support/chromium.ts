import { existsSync } from 'node:fs';
import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { LaunchOptions, Page } from '@playwright/test';
import { chunk } from 'es-toolkit';

import { PNG_BYTES } from './pngPixel';
import type { TestDevice } from './testDevice';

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

/** `entries` is JavaScript source, since the TypeScript loader adds helpers that the page lacks. */
function putEntries(page: Page, storeName: string, entries: string): Promise<void> {
  return page.evaluate(`new Promise((resolve) => {
    const request = indexedDB.open('konin-biyori-${storeName}');
    request.onupgradeneeded = () => request.result.createObjectStore('${storeName}');
    request.onsuccess = () => {
      const transaction = request.result.transaction('${storeName}', 'readwrite');
      for (const [key, value] of ${entries}) transaction.objectStore('${storeName}').put(value, key);
      transaction.oncomplete = () => resolve();
    };
  })`);
}

/** Copies what a test device stores into the browser preview. Each image is a single pixel. */
export async function seedBrowserStorage(
  page: Page,
  { services, values, imageNames, state }: TestDevice,
): Promise<void> {
  await page.goto(`${services.apiUrl}/dev`);
  for (const entries of chunk([...values], 100)) {
    await putEntries(page, 'values', JSON.stringify(entries));
  }
  await putEntries(
    page,
    'images',
    `${JSON.stringify([...imageNames])}.map((name) => [name, new Uint8Array([${PNG_BYTES.join()}])])`,
  );
  if (state.token) {
    await page.evaluate((token) => localStorage.setItem('konin-biyori-token', token), state.token);
  }
}

export async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html} ${nodes[0]?.failureSummary}`);
}
