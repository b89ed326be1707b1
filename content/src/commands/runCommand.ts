import { existsSync } from 'node:fs';

import { ENVIRONMENT_FILE } from '../paths';

/** Runs a command with the process's arguments and `.env`, and prints a failure as one message. */
export async function runCommand(command: (commandArguments: string[]) => void | Promise<void>) {
  try {
    if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);
    await command(process.argv.slice(2));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
