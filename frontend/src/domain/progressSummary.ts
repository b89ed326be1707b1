import { toDayNumber } from './calendar';
import type { AttemptRecord, MockResultRecord, ProgressRecord } from './progressRecords';
import { type ReviewSchedule, scheduleReview } from './reviewSchedule';

export type AnswerState = ReviewSchedule & {
  lastCorrect: boolean;
  correctCount: number;
  wrongCount: number;
  answeredAt: number;
};

type BookmarkState = { bookmarked: boolean; updatedAt: number };

/** Derived from the progress records. It is updated in place, so an answer copies no history. */
export type ProgressSummary = {
  answers: Map<string, AnswerState>;
  bookmarks: Map<string, BookmarkState>;
  /** The number of Attempts on each day number. */
  dailyCounts: Map<number, number>;
  mockResults: Map<string, MockResultRecord>;
};

export function createEmptySummary(): ProgressSummary {
  return {
    answers: new Map(),
    bookmarks: new Map(),
    dailyCounts: new Map(),
    mockResults: new Map(),
  };
}

function applyAttempt({ answers, dailyCounts }: ProgressSummary, attempt: AttemptRecord): void {
  const previous = answers.get(attempt.itemId) ?? null;
  const day = toDayNumber(attempt.localDate);
  dailyCounts.set(day, (dailyCounts.get(day) ?? 0) + 1);
  answers.set(attempt.itemId, {
    ...scheduleReview(previous, attempt.isCorrect, day),
    lastCorrect: attempt.isCorrect,
    correctCount: (previous?.correctCount ?? 0) + Number(attempt.isCorrect),
    wrongCount: (previous?.wrongCount ?? 0) + Number(!attempt.isCorrect),
    answeredAt: attempt.time,
  });
}

/** The id breaks a tie, so that every device agrees on the last answer. */
function compareAttempts(first: AttemptRecord, second: AttemptRecord): number {
  return first.time - second.time || (first.id < second.id ? -1 : 1);
}

/** False if an Attempt precedes one that `summary` covers, which takes a rebuild from all records. */
export function canApplyRecords({ answers }: ProgressSummary, records: ProgressRecord[]): boolean {
  return records.every(
    (record) =>
      record.type !== 'attempt' ||
      record.time > (answers.get(record.itemId)?.answeredAt ?? -Infinity),
  );
}

/** Applies Attempts in time order, and bookmarks in the order given. */
export function applyRecords(summary: ProgressSummary, records: ProgressRecord[]): void {
  const attempts: AttemptRecord[] = [];
  for (const record of records) {
    if (record.type === 'attempt') attempts.push(record);
    else if (record.type === 'mockResult') summary.mockResults.set(record.id, record);
    else {
      summary.bookmarks.set(record.itemId, {
        bookmarked: record.bookmarked,
        updatedAt: record.time,
      });
    }
  }
  for (const attempt of attempts.sort(compareAttempts)) applyAttempt(summary, attempt);
}

export function summarizeRecords(records: ProgressRecord[]): ProgressSummary {
  const summary = createEmptySummary();
  applyRecords(summary, records);
  return summary;
}
