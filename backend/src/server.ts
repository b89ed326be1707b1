import closeWithGrace from 'close-with-grace';
import { destination } from 'pino';

import { createApp } from './app';
import { parseConfig, parseDatabaseUrl } from './config';
import { connectDatabase, migrateDatabase } from './database/connection';
import { createPostgresRepositories } from './repositories';

/** Shorter than the app's request timeout, so that a stalled query is answered with 503. */
const QUERY_TIMEOUT_MS = 8000;

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const databaseUrl = parseDatabaseUrl(process.env);
  await migrateDatabase(databaseUrl);

  const database = connectDatabase(databaseUrl, QUERY_TIMEOUT_MS);
  // Buffered, so that a request costs no system call for its log line. It is flushed on exit.
  const logStream = destination({ sync: false, minLength: 4096, periodicFlush: 200 });
  const app = await createApp({
    repositories: createPostgresRepositories(database),
    config,
    logStream,
  });
  closeWithGrace(async ({ err: error, signal }) => {
    app.log.info({ signal, stack: error?.stack }, 'shutting down');
    await app.close();
    await database.$client.end();
  });
  await app.listen({ host: config.host, port: config.port });
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
