import { existsSync } from 'node:fs';

/** Runs a command with the process's arguments and `.env`, and prints a failure as one message. */
export async function runCommand(command: (commandArguments: string[]) => void | Promise<void>) {
  try {
    if (existsSync('.env')) process.loadEnvFile();
    await command(process.argv.slice(2));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
