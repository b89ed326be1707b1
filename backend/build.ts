import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { build } from 'esbuild';

import rootManifest from '../package.json';
import manifest from './package.json';

const { packages } = JSON.parse(readFileSync('../package-lock.json', 'utf8')) as {
  packages: Record<string, { version: string }>;
};

function getLockedVersion(name: string): string | undefined {
  return (packages[`backend/node_modules/${name}`] ?? packages[`node_modules/${name}`])?.version;
}

const dependencyNames = Object.keys(manifest.dependencies);
const releaseManifest = {
  name: 'konin-biyori-api',
  version: manifest.version,
  private: true,
  type: 'module',
  engines: rootManifest.engines,
  scripts: { start: 'node --enable-source-maps src/server.js' },
  dependencies: Object.fromEntries(dependencyNames.map((name) => [name, getLockedVersion(name)])),
  overrides: rootManifest.overrides,
};

rmSync('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/server.ts'],
  outdir: 'dist/src',
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  external: dependencyNames,
});
cpSync('migrations', 'dist/migrations', { recursive: true });
writeFileSync('dist/package.json', JSON.stringify(releaseManifest, null, 2));
