import { createPostgresRepositories, importContent } from '@konin-biyori/backend';
import { afterAll, describe } from 'vitest';

import { createFixtureBank } from '../support/fixtureBank';
import { createTestDatabase } from '../support/testDatabase';
import { startMemoryServer, startServer } from '../support/testServer';

/** Defines the same tests against PostgreSQL and against the in-memory stand-in. */
export function describeContract(
  defineTests: (baseUrl: string) => void,
  bank = createFixtureBank(),
): void {
  describe('on PostgreSQL', async () => {
    const { database, drop } = await createTestDatabase();
    await importContent(database, bank);
    const server = await startServer(createPostgresRepositories(database));
    afterAll(() => server.close().then(drop));
    defineTests(server.url);
  });

  describe('in memory', async () => {
    const server = await startMemoryServer(bank);
    afterAll(server.close);
    defineTests(server.url);
  });
}
