import { convertMarkupToText } from '@konin-biyori/markup';
import { test as base } from '@playwright/test';
import { Client } from 'pg';

import { AppPage } from '../support/AppPage';
import { type RemoteServer, ServerProcess } from '../support/ServerProcess';

/** An exam topic of 20 questions. */
export const TOPIC = { id: 'mathematics-linear-inequalities', name: /^一次不等式/ };

type Fixtures = {
  server: RemoteServer;
  app: AppPage;
  /** Opens the app with empty storage, as a reinstall or a second phone has. */
  installAgain: () => Promise<AppPage>;
  queryColumn: (statement: string, ...values: string[]) => Promise<string[]>;
  /** The label of the right choice of each question of `TOPIC`. */
  keys: string[];
};

export const test = base.extend<Fixtures, { serverProcess: ServerProcess }>({
  serverProcess: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
    async ({}, provide) => {
      const serverProcess = new ServerProcess('full');
      // The first server waits for the import, which renders every figure on a new machine.
      await serverProcess.startServer();
      await provide(serverProcess);
      await serverProcess.stop();
    },
    { scope: 'worker', timeout: 600_000 },
  ],
  server: async ({ serverProcess }, provide) => provide(await serverProcess.startServer()),
  baseURL: ({ server }, provide) => provide(server.url),
  app: ({ page }, provide) => provide(new AppPage(page)),
  async installAgain({ browser }, provide) {
    const context = await browser.newContext();
    await provide(async () => new AppPage(await context.newPage()));
    await context.close();
  },
  async queryColumn({ server }, provide) {
    const client = new Client(server.databaseUrl);
    await client.connect();
    await provide(async (text, ...values) =>
      (await client.query<string[]>({ text, values, rowMode: 'array' })).rows.flat(),
    );
    await client.end();
  },
  async keys({ queryColumn }, provide) {
    const choices = await queryColumn(
      'SELECT choices[correct_index + 1] FROM questions WHERE topic_id = $1 ORDER BY sort_order',
      TOPIC.id,
    );
    await provide(choices.map(convertMarkupToText));
  },
});

export async function startTopicQuiz(app: AppPage): Promise<void> {
  await app.page.goto('/');
  await app.tapButtons(/^数学/, TOPIC.name);
  await app.tapOption('20');
  await app.tapButtons('Start');
}

export async function skipQuestions(app: AppPage, count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) await app.tapButtons("I don't know", 'Next');
}

export async function readUserId({ page }: AppPage): Promise<string> {
  const stored = await page.evaluate(() => localStorage.getItem('konin-biyori-token'));
  return (JSON.parse(stored ?? '') as { userId: string }).userId;
}
