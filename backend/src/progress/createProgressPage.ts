import type { ProgressPage } from '@konin-biyori/api-contract';

import type { ProgressChanges, Sequenced } from './repository';

/** About 100 KB of JSON, which arrives within the app's timeout at 128 kbit/s. */
export const PROGRESS_PAGE_SIZE = 400;

/** Keeps the first rows of `changes` in sequence order, across the three kinds. */
export function createProgressPage(
  changes: ProgressChanges,
  afterSequence: number,
  now: Date,
): ProgressPage {
  const sequences = [...changes.attempts, ...changes.itemStates, ...changes.mockResults]
    .map(({ sequence }) => sequence)
    .sort((first, second) => first - second);
  const lastSequence = sequences.slice(0, PROGRESS_PAGE_SIZE).at(-1) ?? afterSequence;
  const takePageRows = <Row>(rows: Sequenced<Row>[]) =>
    rows.filter(({ sequence }) => sequence <= lastSequence).map(({ row }) => row);

  return {
    loginId: changes.loginId,
    resetAt: changes.resetAt,
    attempts: takePageRows(changes.attempts),
    itemStates: takePageRows(changes.itemStates),
    mockResults: takePageRows(changes.mockResults),
    cursor: String(lastSequence),
    hasMore: sequences.length > PROGRESS_PAGE_SIZE,
    serverTime: now.toISOString(),
  };
}
