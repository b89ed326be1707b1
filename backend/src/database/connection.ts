import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, Pool } from 'pg';

import { MIGRATIONS_DIRECTORY } from '../paths';

const CONNECTION_TIMEOUT_MS = 5000;
const MIGRATION_LOCK_ID = 1;

export type Database = ReturnType<typeof connectDatabase>;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** `queryTimeoutMs` of 0 lets a query run without limit. */
export function connectDatabase(databaseUrl: string, queryTimeoutMs = 0) {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: queryTimeoutMs,
  });
  // A lost connection rejects its own query and leaves the pool. Unhandled, its error event
  // would also end the process.
  const ignoreConnectionError = () => undefined;
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return drizzle(pool, { casing: 'snake_case' });
}

/** Opens one connection, or fails with a message that names the server but not the password. */
export async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    await client.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port}/${client.database} (${message || code}). ` +
        'Start the server and set DATABASE_URL, as .env.example shows.',
      { cause: error },
    );
  }
}

/** Applies pending migrations. Processes that start together take turns. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}
