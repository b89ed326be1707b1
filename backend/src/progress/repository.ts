import type { Attempt, ItemState, MockResult } from '@konin-biyori/api-contract';

/** A row and its position in the order of one user's writes. */
export type Sequenced<Row> = { sequence: number; row: Row };

/** One consistent read of up to `limit` rows of each kind, in sequence order. */
export type ProgressChanges = {
  loginId: string | null;
  resetAt: string | null;
  attempts: Sequenced<Attempt>[];
  itemStates: Sequenced<ItemState>[];
  mockResults: Sequenced<MockResult>[];
};

/** Writes ignore duplicates, and rows that are not newer than the user's `resetAt`. */
export type ProgressRepository = {
  /** Adds the Attempts to the token's user. Returns false, and adds none, for an invalid token. */
  addAttempts: (tokenHash: string, attempts: Attempt[]) => Promise<boolean>;
  addMockResults: (userId: string, mockResults: MockResult[]) => Promise<void>;
  /** Calls `merge` with the stored states of `itemIds` and stores its result, atomically. */
  updateItemStates: (
    userId: string,
    itemIds: string[],
    merge: (storedStates: ItemState[], resetAt: string | null) => ItemState[],
  ) => Promise<void>;
  listChanges: (userId: string, afterSequence: number, limit: number) => Promise<ProgressChanges>;
  /** Raises `resetAt` to `requestedAt`, deletes what is not newer, and returns `resetAt`. */
  resetProgress: (userId: string, requestedAt: string) => Promise<string>;
};
