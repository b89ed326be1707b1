import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../database/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  loginId: text(),
  passwordHash: text(),
  recoveryCodeHash: text(),
  resetAt: isoTimestamp(),
});

export const tokens = pgTable('tokens', { hash: text().primaryKey(), userId: uuid().notNull() });

export const credentialFailures = pgTable('credential_failures', {
  key: text().primaryKey(),
  failureCount: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
});
