import type { Attempt, ItemState, MockResult, ProgressPage } from '@konin-biyori/api-contract';
import { omit, uniq } from 'es-toolkit';

import type { ProgressRecord } from '@/domain/progressRecords';
import type { ProgressSummary } from '@/domain/progressSummary';

import { formatTimestamp, parseTimestamp } from './timestamps';

const DEVICE_FIELDS = ['type', 'time', 'isLocal'] as const;

export function listAttempts(records: ProgressRecord[]): Attempt[] {
  return records
    .filter((record) => record.type === 'attempt')
    .map((record) => ({
      ...omit(record, DEVICE_FIELDS),
      answeredAt: formatTimestamp(record.time),
    }));
}

export function listMockResults(records: ProgressRecord[]): MockResult[] {
  return records
    .filter((record) => record.type === 'mockResult')
    .map((record) => ({
      ...omit(record, DEVICE_FIELDS),
      submittedAt: formatTimestamp(record.time),
    }));
}

/** The current state of each item that `records` touch. */
export function listItemStates(
  records: ProgressRecord[],
  { answers, bookmarks }: ProgressSummary,
): ItemState[] {
  return uniq(records.flatMap((record) => ('itemId' in record ? record.itemId : []))).map(
    (itemId) => {
      const answer = answers.get(itemId);
      const bookmark = bookmarks.get(itemId);
      return {
        itemId,
        lastCorrect: answer?.lastCorrect ?? null,
        correctCount: answer?.correctCount ?? 0,
        wrongCount: answer?.wrongCount ?? 0,
        bookmarked: bookmark?.bookmarked ?? false,
        bookmarkUpdatedAt: bookmark ? formatTimestamp(bookmark.updatedAt) : null,
        updatedAt: formatTimestamp(Math.max(answer?.answeredAt ?? 0, bookmark?.updatedAt ?? 0)),
      };
    },
  );
}

/** Of an ItemState only the bookmark is taken; the device derives the rest from the Attempts. */
export function listPulledRecords({
  attempts,
  itemStates,
  mockResults,
}: ProgressPage): ProgressRecord[] {
  const records: ProgressRecord[] = [];
  for (const { answeredAt, ...attempt } of attempts) {
    records.push({ ...attempt, type: 'attempt', time: parseTimestamp(answeredAt), isLocal: false });
  }
  for (const { submittedAt, ...result } of mockResults) {
    records.push({
      ...result,
      type: 'mockResult',
      time: parseTimestamp(submittedAt),
      isLocal: false,
    });
  }
  for (const { itemId, bookmarked, bookmarkUpdatedAt } of itemStates) {
    if (bookmarkUpdatedAt === null) continue;
    records.push({
      type: 'bookmark',
      itemId,
      bookmarked,
      time: parseTimestamp(bookmarkUpdatedAt),
      isLocal: false,
    });
  }
  return records;
}
