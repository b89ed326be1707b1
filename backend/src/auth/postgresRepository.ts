import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import { DatabaseError } from 'pg';

import type { AuthRepository } from './repository';
import { credentialFailures, tokens, users } from './tables';
import type { Database } from '../database/connection';

function isLoginIdConflict(error: unknown): boolean {
  const cause = error instanceof Error ? error.cause : undefined;
  return cause instanceof DatabaseError && cause.constraint === 'users_login_id_key';
}

export function createPostgresAuthRepository(database: Database): AuthRepository {
  const selectToken = database
    .select({ userId: tokens.userId })
    .from(tokens)
    .where(eq(tokens.hash, sql.placeholder('tokenHash')))
    .prepare('select_token');

  return {
    createUser: (userId, tokenHash) =>
      database.transaction(async (transaction) => {
        await transaction.insert(users).values({ id: userId });
        await transaction.insert(tokens).values({ hash: tokenHash, userId });
      }),

    async deleteUser(userId) {
      await database.delete(users).where(eq(users.id, userId));
    },

    async findAccount(loginId) {
      const [account] = await database.select().from(users).where(eq(users.loginId, loginId));
      return account;
    },

    async linkAccount(userId, credential) {
      try {
        const { rowCount } = await database
          .update(users)
          .set(credential)
          .where(and(eq(users.id, userId), isNull(users.loginId)));
        return rowCount === 1 ? 'linked' : 'alreadyLinked';
      } catch (error) {
        if (isLoginIdConflict(error)) return 'loginIdTaken';
        throw error;
      }
    },

    recoverAccount: (loginId, recoveryCodeHash, secrets) =>
      database.transaction(async (transaction) => {
        const [account] = await transaction
          .update(users)
          .set(secrets)
          .where(and(eq(users.loginId, loginId), eq(users.recoveryCodeHash, recoveryCodeHash)))
          .returning();
        if (account) await transaction.delete(tokens).where(eq(tokens.userId, account.id));
        return account;
      }),

    async replaceRecoveryCode({ id, passwordHash }, recoveryCodeHash) {
      await database
        .update(users)
        .set({ recoveryCodeHash })
        .where(and(eq(users.id, id), eq(users.passwordHash, passwordHash ?? '')));
    },

    async findUserIdByToken(tokenHash) {
      const [token] = await selectToken.execute({ tokenHash });
      return token?.userId;
    },

    addToken: ({ id, passwordHash }, tokenHash) =>
      database.transaction(async (transaction) => {
        const [current] = await transaction
          .select()
          .from(users)
          .where(eq(users.id, id))
          .for('share');
        if (current?.passwordHash !== passwordHash) return false;
        await transaction.insert(tokens).values({ hash: tokenHash, userId: id });
        return true;
      }),

    async deleteToken(tokenHash) {
      await database.delete(tokens).where(eq(tokens.hash, tokenHash));
    },

    async incrementFailures(key, now, expiresAt) {
      const firstFailure = { key, failureCount: 1, expiresAt };
      await database.delete(credentialFailures).where(lte(credentialFailures.expiresAt, now));
      const [failures = firstFailure] = await database
        .insert(credentialFailures)
        .values(firstFailure)
        .onConflictDoUpdate({
          target: credentialFailures.key,
          set: { failureCount: sql`${credentialFailures.failureCount} + 1` },
        })
        .returning();
      return failures;
    },

    async clearFailures(key) {
      await database.delete(credentialFailures).where(eq(credentialFailures.key, key));
    },
  };
}
