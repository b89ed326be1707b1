import { randomBytes } from 'node:crypto';

import { connectClient, connectDatabase, migrateDatabase } from '@konin-biyori/backend';

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  await client.query(statement).finally(() => client.end());
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** Creates a database of its own on the server at `DATABASE_URL`, restores `dump`, and migrates it. */
export async function createTestDatabase(dump?: string) {
  const serverUrl = process.env.DATABASE_URL || 'postgres://localhost:5432/postgres';
  const name = `konin_biyori_test_${randomBytes(6).toString('hex')}`;
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  await runStatement(
    serverUrl,
    `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`,
  );
  if (dump) await runStatement(url, dump);
  await migrateDatabase(url);
  const database = connectDatabase(url);

  return {
    url,
    database,
    queryRows: async <Row extends object>(statement: string) =>
      (await database.$client.query<Row>(statement)).rows,
    drop: async () => {
      await database.$client.end();
      await runStatement(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
