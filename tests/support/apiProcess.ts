import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const API_BUILD_DIRECTORY = path.join(__dirname, '../../backend/dist');

/** Starts the compiled API on a free loopback port. */
export async function startApiProcess(
  environment: NodeJS.Dict<string>,
  directory = API_BUILD_DIRECTORY,
) {
  const child = spawn(process.execPath, ['src/server.js'], {
    cwd: directory,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code as number | null);
  const logLines = createInterface(child.stdout);
  const [firstLine] = (await Promise.race([once(logLines, 'line'), exitCode.then(() => [''])])) as [
    string,
  ];
  const url = /http:[\d./:]+/.exec(firstLine)?.[0];
  if (!url) throw new Error(`the API did not start (firstLine="${firstLine}")`);
  logLines.close();
  child.stdout.resume();

  function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    return exitCode;
  }
  return { url, stop };
}
