import { and, eq, gt, inArray, isNull, lte, sql } from 'drizzle-orm';

import { INSERT_ATTEMPTS_SQL } from './queries';
import type { ProgressRepository } from './repository';
import { attempts, itemStates, mockResults } from './tables';
import { users } from '../auth/tables';
import type { Database, Transaction } from '../database/connection';
import { replaceAllColumns } from '../database/upsert';

function convertToSequenced<Row extends { userId: string; sequence: number }>({
  userId: _,
  sequence,
  ...row
}: Row) {
  return { sequence, row };
}

export function createPostgresProgressRepository(database: Database): ProgressRepository {
  /** Locks the user's row first, so that the user's rows commit in sequence order. */
  function writeWithUserLock(
    userId: string,
    write: (transaction: Transaction, resetAt: string | null) => Promise<void>,
  ) {
    return database.transaction(async (transaction) => {
      const [user] = await transaction
        .select()
        .from(users)
        .where(eq(users.id, userId))
        .for('no key update');
      if (user) await write(transaction, user.resetAt);
    });
  }

  return {
    async addAttempts(tokenHash, rows) {
      const values = [tokenHash, JSON.stringify(rows)];
      const { rowCount } = await database.$client.query({
        name: 'insert_attempts',
        text: INSERT_ATTEMPTS_SQL,
        values,
      });
      return rowCount === 1;
    },

    addMockResults: (userId, rows) =>
      writeWithUserLock(userId, async (transaction, resetAt) => {
        const values = rows
          .filter(({ submittedAt }) => submittedAt > (resetAt ?? ''))
          .map((row) => ({ ...row, userId }));
        if (values.length > 0) {
          await transaction.insert(mockResults).values(values).onConflictDoNothing();
        }
      }),

    updateItemStates: (userId, itemIds, merge) =>
      writeWithUserLock(userId, async (transaction, resetAt) => {
        const storedRows = await transaction
          .select()
          .from(itemStates)
          .where(and(eq(itemStates.userId, userId), inArray(itemStates.itemId, itemIds)));
        const states = merge(
          storedRows.map((row) => convertToSequenced(row).row),
          resetAt,
        );
        if (states.length === 0) return;
        await transaction
          .insert(itemStates)
          .values(states.map((state) => ({ ...state, userId })))
          .onConflictDoUpdate({
            target: [itemStates.userId, itemStates.itemId],
            set: replaceAllColumns(itemStates),
          });
      }),

    listChanges: (userId, afterSequence, limit) =>
      database.transaction(
        async (transaction) => {
          const isChanged = (table: typeof attempts | typeof itemStates | typeof mockResults) =>
            and(eq(table.userId, userId), gt(table.sequence, afterSequence));
          const [user] = await transaction.select().from(users).where(eq(users.id, userId));
          const attemptRows = await transaction
            .select()
            .from(attempts)
            .where(isChanged(attempts))
            .orderBy(attempts.sequence)
            .limit(limit);
          const stateRows = await transaction
            .select()
            .from(itemStates)
            .where(isChanged(itemStates))
            .orderBy(itemStates.sequence)
            .limit(limit);
          const resultRows = await transaction
            .select()
            .from(mockResults)
            .where(isChanged(mockResults))
            .orderBy(mockResults.sequence)
            .limit(limit);
          return {
            loginId: user?.loginId ?? null,
            resetAt: user?.resetAt ?? null,
            attempts: attemptRows.map(convertToSequenced),
            itemStates: stateRows.map(convertToSequenced),
            mockResults: resultRows.map(convertToSequenced),
          };
        },
        { isolationLevel: 'repeatable read' },
      ),

    resetProgress: (userId, requestedAt) =>
      database.transaction(async (transaction) => {
        const [user] = await transaction
          .update(users)
          .set({ resetAt: sql`greatest(${users.resetAt}, ${requestedAt})` })
          .where(eq(users.id, userId))
          .returning();
        const resetAt = user?.resetAt ?? requestedAt;
        const isOwnState = eq(itemStates.userId, userId);
        await transaction
          .delete(attempts)
          .where(and(eq(attempts.userId, userId), lte(attempts.answeredAt, resetAt)));
        await transaction
          .delete(mockResults)
          .where(and(eq(mockResults.userId, userId), lte(mockResults.submittedAt, resetAt)));
        await transaction
          .update(itemStates)
          .set({ bookmarked: false, bookmarkUpdatedAt: null })
          .where(and(isOwnState, lte(itemStates.bookmarkUpdatedAt, resetAt)));
        await transaction
          .delete(itemStates)
          .where(
            and(
              isOwnState,
              lte(itemStates.updatedAt, resetAt),
              isNull(itemStates.bookmarkUpdatedAt),
            ),
          );
        return resetAt;
      }),
  };
}
