import path from 'node:path';
import { parseArgs } from 'node:util';

import { loadContentSource, runCommand } from '@konin-biyori/content';
import { chromium } from '@playwright/test';
import { limitAsync } from 'es-toolkit';

import { captureScene, type Variant } from './captureScene';
import { listContentScenes } from './contentScenes';
import { FAULT_SCENES } from './faultScenes';
import { createDeviceValues } from './sceneDevices';
import { SETTINGS_SCENES } from './settingsScenes';
import { STUDY_SCENES } from './studyScenes';
import { getLaunchOptions } from '../support/chromium';
import { startMemoryServer } from '../support/testServer';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots-output');
const CONCURRENCY = 3;

const VARIANTS: Record<string, Variant> = {
  light: { width: 390, height: 844, theme: 'light', language: 'ja', textSize: 'standard' },
  dark: { width: 390, height: 844, theme: 'dark', language: 'ja', textSize: 'standard' },
  'small-english': {
    width: 320,
    height: 568,
    theme: 'light',
    language: 'en',
    textSize: 'standard',
  },
  'large-text': { width: 320, height: 700, theme: 'light', language: 'ja', textSize: 'largest' },
  'tablet-english': {
    width: 820,
    height: 1180,
    theme: 'dark',
    language: 'en',
    textSize: 'standard',
  },
  // Tall enough to show a whole question or textbook page at the narrowest width.
  content: { width: 320, height: 3600, theme: 'light', language: 'ja', textSize: 'standard' },
  'content-dark': { width: 320, height: 3600, theme: 'dark', language: 'ja', textSize: 'standard' },
};

void runCommand(async (args) => {
  const { values } = parseArgs({
    args,
    options: {
      variant: { type: 'string', multiple: true },
      scene: { type: 'string', default: '' },
    },
  });
  const source = loadContentSource();
  const server = await startMemoryServer(source);
  const deviceValues = await createDeviceValues(server.url);
  await server.close();

  const browser = await chromium.launch(getLaunchOptions());
  const captureLimited = limitAsync(captureScene, CONCURRENCY);
  for (const [name, variant] of Object.entries(VARIANTS)) {
    if (values.variant && !values.variant.includes(name)) continue;
    const scenes = name.startsWith('content')
      ? listContentScenes(source.rows)
      : [...STUDY_SCENES, ...SETTINGS_SCENES, ...FAULT_SCENES];
    const options = {
      browser,
      source,
      deviceValues,
      variant,
      outputDirectory: path.join(OUTPUT_DIRECTORY, name),
    };
    const selectedScenes = scenes.filter((scene) => new RegExp(values.scene).test(scene.name));
    const findings = (
      await Promise.all(selectedScenes.map((scene) => captureLimited(scene, options)))
    ).flat();
    console.log(
      [...findings, `${options.outputDirectory}: ${findings.length} serious finding(s)`].join('\n'),
    );
    if (findings.length > 0) process.exitCode = 1;
  }
  await browser.close();
}).then(() => process.exit());
