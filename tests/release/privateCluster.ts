import { execFile, execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

const NOBODY_ID = 65_534;

/** A PostgreSQL server of the test's own, on a Unix socket, so that the test may crash it. */
export async function startPrivateCluster() {
  const binaryDirectory = execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();
  // A socket's path is limited to about 100 bytes, which a per-user temporary directory can exceed.
  const directory = mkdtempSync('/tmp/konin-biyori-');
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: NOBODY_ID, gid: NOBODY_ID } : undefined;
  if (owner) chownSync(directory, owner.uid, owner.gid);

  const runPgCtl = (...options: string[]) =>
    promisify(execFile)(
      path.join(binaryDirectory, 'pg_ctl'),
      ['--pgdata=data', '--log=server.log', ...options],
      { cwd: directory, ...owner },
    );

  await runPgCtl('init', '--options=--username=test --auth=trust --encoding=UTF8 --no-locale');
  await runPgCtl('start', `--options=-c listen_addresses= -k ${directory}`);
  return {
    url: `postgres://test@localhost/postgres?host=${directory}`,
    /** Stops without a checkpoint, so the start goes through crash recovery. */
    crashAndRestart: () => runPgCtl('restart', '--mode=immediate'),
    async remove(): Promise<void> {
      await runPgCtl('stop', '--mode=immediate');
      rmSync(directory, { recursive: true });
    },
  };
}
