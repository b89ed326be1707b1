import { spawn } from 'node:child_process';

import { runCommand } from '@konin-biyori/content';

import { startDevApi } from './api/startDevApi';

const API_ONLY_FLAG = '--api-only';

/** Expo inherits the terminal, which it needs for its QR code and keyboard shortcuts. */
function startExpo(apiPort: number, expoArguments: string[]): void {
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', ...expoArguments],
    {
      cwd: __dirname,
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_DEV_API_PORT: String(apiPort) },
    },
  );
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
}

void runCommand(async (commandArguments) => {
  const apiPort = await startDevApi();
  if (!commandArguments.includes(API_ONLY_FLAG)) startExpo(apiPort, commandArguments);
});
