import * as z from 'zod';

import { progressRecordSchema } from '@/domain/progressRecords';
import { applyRecords, createEmptySummary, type ProgressSummary } from '@/domain/progressSummary';

import { encodeList, readList, type StorageReader } from './records';

type AnswerRow = [
  itemId: string,
  lastCorrect: number,
  correctCount: number,
  wrongCount: number,
  answeredAt: number,
  answeredDay: number,
  dueDay: number,
  stability: number,
  difficulty: number,
];

// Start-up reads one answer row per studied item, so the rows are tuples with a single check each.
const answerRowSchema = z.custom<AnswerRow>((row) => Array.isArray(row) && row.length === 9);
const snapshotRowSchema = z.union([
  answerRowSchema,
  z.object({ day: z.number(), count: z.number() }),
  progressRecordSchema,
]);
type SnapshotRow = z.infer<typeof snapshotRowSchema>;

export function encodeSnapshot({
  answers,
  bookmarks,
  dailyCounts,
  mockResults,
}: ProgressSummary): string[] {
  const rows: SnapshotRow[] = [...mockResults.values()];
  for (const [day, count] of dailyCounts) rows.push({ day, count });
  for (const [itemId, { bookmarked, updatedAt }] of bookmarks) {
    rows.push({ type: 'bookmark', itemId, bookmarked, time: updatedAt, isLocal: false });
  }
  for (const [itemId, answer] of answers) {
    const { lastCorrect, correctCount, wrongCount, answeredAt, answeredDay, dueDay } = answer;
    rows.push([
      itemId,
      Number(lastCorrect),
      correctCount,
      wrongCount,
      answeredAt,
      answeredDay,
      dueDay,
      answer.stability,
      answer.difficulty,
    ]);
  }
  return encodeList(rows);
}

export async function readSnapshot(
  storage: StorageReader,
  key: string,
  partCount: number,
): Promise<ProgressSummary> {
  const summary = createEmptySummary();
  for (const row of await readList(storage, { key, partCount }, snapshotRowSchema)) {
    if (Array.isArray(row)) {
      summary.answers.set(row[0], {
        lastCorrect: row[1] === 1,
        correctCount: row[2],
        wrongCount: row[3],
        answeredAt: row[4],
        answeredDay: row[5],
        dueDay: row[6],
        stability: row[7],
        difficulty: row[8],
      });
    } else if ('day' in row) {
      summary.dailyCounts.set(row.day, row.count);
    } else {
      applyRecords(summary, [row]);
    }
  }
  return summary;
}
