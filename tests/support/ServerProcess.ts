import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { create } from 'axios';

import type { ContentEdit } from '../../dev/api/memoryContent';

export type RemoteServer = Awaited<ReturnType<ServerProcess['startServer']>>;

/** Runs the API outside the test runner, whose module loader is set up for the app. */
export class ServerProcess {
  private readonly child: ChildProcess;
  private readonly exit: Promise<unknown>;

  /** `fixture` is the small bank in memory. `full` is the real bank on PostgreSQL, with the browser export. */
  constructor(bankName: 'fixture' | 'full') {
    this.child = fork(path.join(__dirname, 'serverHost.ts'), [bankName], {
      cwd: path.dirname(__dirname),
      execArgv: ['--import', 'tsx'],
    });
    this.exit = once(this.child, 'exit');
  }

  async startServer() {
    this.child.send('start');
    const failure = this.exit.then(() => Promise.reject(new Error('the server process exited')));
    const [{ url, databaseUrl }] = (await Promise.race([once(this.child, 'message'), failure])) as [
      { url: string; databaseUrl: string },
    ];
    const http = create({ baseURL: url });
    return {
      url,
      databaseUrl,
      /** Presses a button of the control page, such as `network/fail`. */
      runControl: (name: string) => http.post(`/dev/controls/${name}`, {}),
      publishEdit: (edit: ContentEdit) => http.post('/test/publish', edit),
    };
  }

  async stop(): Promise<void> {
    if (this.child.connected) this.child.disconnect();
    await this.exit;
  }
}
