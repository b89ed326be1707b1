import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { findReleaseFiles } from '../support/releaseBundle';

type NativeConfig = {
  android: {
    gradleProperties: object[];
    manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } };
  };
  ios: { infoPlist: object; entitlements: object };
};

describe.each(['ios', 'android'] as const)('the %s bundle', (platform) => {
  const { bytecodeFile } = findReleaseFiles(platform);
  const { sources } = JSON.parse(readFileSync(`${bytecodeFile}.map`, 'utf8')) as {
    sources: string[];
  };

  test('is built from the app and the shared packages, and nothing in dev/', () => {
    const workspaces = sources.flatMap((source) => /^\/(\w+)\//.exec(source)?.[1] ?? []);

    expect(new Set(workspaces)).toEqual(new Set(['frontend', 'packages', 'node_modules']));
  });

  test('has one copy of each native module', () => {
    const directories = new Set(
      sources.flatMap(
        (source) => /^.*node_modules\/(?:expo|react-native)[\w-]*(?=\/)/.exec(source) ?? [],
      ),
    );
    const names = [...directories].map((directory) => directory.split('/').at(-1));

    expect(names).toEqual([...new Set(names)]);
  });
});

describe('the native configuration', () => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: 'frontend',
    encoding: 'utf8',
  });
  const { android, ios } = (JSON.parse(output) as { _internal: { modResults: NativeConfig } })
    ._internal.modResults;

  test("raises Android's AsyncStorage limit", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });

  test('adds only the Android permissions in use', () => {
    const permissions = android.manifest.manifest['uses-permission'].filter(
      ({ $ }) => $['tools:node'] !== 'remove',
    );

    expect(permissions.map(({ $ }) => $['android:name']).sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('asks iOS for no protected resource or entitlement', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual(
      [],
    );
    expect(ios.entitlements).toEqual({});
  });
});
