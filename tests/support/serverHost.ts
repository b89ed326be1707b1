import { createPostgresRepositories, importContent } from '@konin-biyori/backend';
import { loadContentSource, runCommand } from '@konin-biyori/content';

import { createFixtureBank } from './fixtureBank';
import { createTestDatabase } from './testDatabase';
import { startMemoryServer, startServer } from './testServer';

// A child process of a test runner. It answers each message with the address of a new server.
function serveRequests(start: () => Promise<{ url: string }>, databaseUrl = ''): void {
  process.on('message', () => void start().then(({ url }) => process.send?.({ url, databaseUrl })));
}

void runCommand(async ([bankName]) => {
  if (bankName === 'fixture') {
    process.on('disconnect', () => process.exit());
    return serveRequests(() => startMemoryServer(createFixtureBank()));
  }
  const { url, database, drop } = await createTestDatabase();
  await importContent(database, loadContentSource());
  process.on('disconnect', () => void drop().finally(() => process.exit()));
  serveRequests(
    () => startServer(createPostgresRepositories(database), { servesPreview: true }),
    url,
  );
});
