import path from 'node:path';

import type { ContentSource } from '@konin-biyori/backend';
import type { Browser } from '@playwright/test';

import { createTranslator } from '@/i18n/translator';
import type { Preferences } from '@/store/preferences';

import type { createDeviceValues } from './sceneDevices';
import type { Scene } from './types';
import { AppPage } from '../support/AppPage';
import { listSeriousViolations, seedBrowserStorage } from '../support/chromium';
import { createTestDevice, launchStores } from '../support/testDevice';
import { startMemoryServer } from '../support/testServer';

/** Longer than the longest animation. */
const SETTLE_TIME_MS = 900;

export type Variant = Pick<Preferences, 'theme' | 'language' | 'textSize'> & {
  width: number;
  height: number;
};

type CaptureOptions = {
  browser: Browser;
  source: ContentSource;
  deviceValues: Awaited<ReturnType<typeof createDeviceValues>>;
  variant: Variant;
  outputDirectory: string;
};

/** Saves the scene's pictures, and returns axe's serious findings on them. */
export async function captureScene(
  scene: Scene,
  { browser, source, deviceValues, variant, outputDirectory }: CaptureOptions,
): Promise<string[]> {
  const { width, height, ...preferences } = variant;
  const server = await startMemoryServer(source, { servesPreview: true });
  const device = createTestDevice(server.url);
  for (const [key, value] of deviceValues[scene.device ?? 'studied']) device.values.set(key, value);
  const stores = await launchStores(device);
  stores.preferences.update(preferences);
  await scene.prepare?.({ stores, server, catalog: deviceValues.catalog });
  await stores.writes.flush();

  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: 2,
    timezoneId: device.state.timeZone,
  });
  const page = await context.newPage();
  const findings: string[] = [];
  page.on('pageerror', (error) => findings.push(`${scene.name}: ${error.message}`));

  async function capture(name: string): Promise<void> {
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
    findings.push(
      ...(await listSeriousViolations(page)).map((violation) => `${name}: ${violation}`),
    );
  }

  async function scrollToEnd(): Promise<void> {
    await page.mouse.move(10, height / 2);
    await page.mouse.wheel(0, 100_000);
  }

  try {
    await seedBrowserStorage(page, device);
    await page.goto(server.url + scene.path);
    await page
      .locator('#root [role=heading], #root [role=button]')
      .filter({ visible: true })
      .first()
      .waitFor();
    await capture(scene.name);
    await scene.steps?.({
      app: new AppPage(page),
      server,
      t: createTranslator(variant.language).t,
      capture,
      scrollToEnd,
    });
  } catch (error) {
    findings.push(`${scene.name}: ${String(error)}`);
  }
  await context.close();
  await server.close();
  return findings;
}
