import type { Attempt, Feedback, ItemState, MockResult } from '@konin-biyori/api-contract';
import type { ProgressRepository, Sequenced } from '@konin-biyori/backend';

import type { createMemoryAuth } from './memoryAuth';

/** One user's rows by id. Each map iterates in sequence order. */
export function createUserRows() {
  return {
    attempts: new Map<string, Sequenced<Attempt>>(),
    itemStates: new Map<string, Sequenced<ItemState>>(),
    mockResults: new Map<string, Sequenced<MockResult>>(),
    feedback: new Map<string, Feedback>(),
  };
}
export type UserRows = ReturnType<typeof createUserRows>;

export function createMemoryProgress(
  { accounts, userIdsByToken }: ReturnType<typeof createMemoryAuth>,
  getRows: (userId: string) => UserRows,
): ProgressRepository {
  let lastSequence = 0;
  const getResetAt = (userId: string) => accounts.get(userId)?.resetAt ?? null;
  const isAfterReset = (userId: string, timestamp: string | null) =>
    (timestamp ?? '') > (getResetAt(userId) ?? '');

  function storeRow<Row>(table: Map<string, Sequenced<Row>>, id: string, row: Row): void {
    lastSequence += 1;
    table.delete(id);
    table.set(id, { sequence: lastSequence, row });
  }

  return {
    async addAttempts(tokenHash, rows) {
      const userId = userIdsByToken.get(tokenHash);
      if (!userId) return false;
      const { attempts } = getRows(userId);
      for (const row of rows) {
        if (!attempts.has(row.id) && isAfterReset(userId, row.answeredAt)) {
          storeRow(attempts, row.id, row);
        }
      }
      return true;
    },

    async addMockResults(userId, rows) {
      const { mockResults } = getRows(userId);
      for (const row of rows) {
        if (!mockResults.has(row.id) && isAfterReset(userId, row.submittedAt)) {
          storeRow(mockResults, row.id, row);
        }
      }
    },

    async updateItemStates(userId, itemIds, merge) {
      const { itemStates } = getRows(userId);
      const storedStates = itemIds.flatMap((itemId) => itemStates.get(itemId)?.row ?? []);
      for (const state of merge(storedStates, getResetAt(userId))) {
        storeRow(itemStates, state.itemId, state);
      }
    },

    async listChanges(userId, afterSequence, limit) {
      const { attempts, itemStates, mockResults } = getRows(userId);
      const listRows = <Row>(table: Map<string, Sequenced<Row>>) =>
        [...table.values()].filter(({ sequence }) => sequence > afterSequence).slice(0, limit);
      return {
        loginId: accounts.get(userId)?.loginId ?? null,
        resetAt: getResetAt(userId),
        attempts: listRows(attempts),
        itemStates: listRows(itemStates),
        mockResults: listRows(mockResults),
      };
    },

    async resetProgress(userId, requestedAt) {
      const account = accounts.get(userId);
      if (account && isAfterReset(userId, requestedAt)) account.resetAt = requestedAt;
      const { attempts, itemStates, mockResults } = getRows(userId);
      for (const [id, { row }] of attempts) {
        if (!isAfterReset(userId, row.answeredAt)) attempts.delete(id);
      }
      for (const [id, { row }] of mockResults) {
        if (!isAfterReset(userId, row.submittedAt)) mockResults.delete(id);
      }
      for (const [id, { row }] of itemStates) {
        if (isAfterReset(userId, row.bookmarkUpdatedAt)) continue;
        if (isAfterReset(userId, row.updatedAt)) {
          Object.assign(row, { bookmarked: false, bookmarkUpdatedAt: null });
        } else itemStates.delete(id);
      }
      return getResetAt(userId) ?? requestedAt;
    },
  };
}
