import * as z from 'zod';

const commonFields = {
  /** Milliseconds since the epoch, on the server's clock as far as the device knows it. */
  time: z.number(),
  /** False for a record that is known to be on the server. */
  isLocal: z.boolean(),
};

/** The source of truth on the device. Every score and list is derived from these. */
export const progressRecordSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('attempt'),
    id: z.string(),
    itemId: z.string(),
    itemType: z.enum(['question', 'word']),
    isCorrect: z.boolean(),
    chosenIndex: z.number().nullable(),
    localDate: z.string(),
    ...commonFields,
  }),
  z.object({
    type: z.literal('bookmark'),
    itemId: z.string(),
    bookmarked: z.boolean(),
    ...commonFields,
  }),
  z.object({
    type: z.literal('mockResult'),
    id: z.string(),
    subjectId: z.string(),
    score: z.number(),
    isHalfLength: z.boolean(),
    localDate: z.string(),
    ...commonFields,
  }),
]);

export type ProgressRecord = z.infer<typeof progressRecordSchema>;
export type AttemptRecord = Extract<ProgressRecord, { type: 'attempt' }>;
export type MockResultRecord = Extract<ProgressRecord, { type: 'mockResult' }>;

/** Keeps each item's last bookmark record, and every other kind of record. */
export function dropSupersededBookmarks(records: ProgressRecord[]): ProgressRecord[] {
  const lastBookmarks = new Map(
    records.filter((record) => record.type === 'bookmark').map((record) => [record.itemId, record]),
  );
  return records.filter(
    (record) => record.type !== 'bookmark' || lastBookmarks.get(record.itemId) === record,
  );
}

/** Gives the records consecutive milliseconds from `firstTime`, in the order of their times. */
function retimeRecords(records: ProgressRecord[], firstTime: number): ProgressRecord[] {
  return [...records]
    .sort((first, second) => first.time - second.time)
    .map((record, index) => ({ ...record, time: firstTime + index }));
}

/** Moves the records that a fast device clock put after `serverTime` to just before it. */
export function clampFutureRecords(
  records: ProgressRecord[],
  serverTime: number,
): ProgressRecord[] {
  const futureRecords = records.filter(({ time }) => time > serverTime);
  return [
    ...records.filter(({ time }) => time <= serverTime),
    ...retimeRecords(futureRecords, serverTime - futureRecords.length),
  ];
}

/** Moves the records that an account's reset would delete to just after it. */
export function moveRecordsAfterReset(
  records: ProgressRecord[],
  resetAt: number,
): ProgressRecord[] {
  return [
    ...retimeRecords(
      records.filter(({ time }) => time <= resetAt),
      resetAt + 1,
    ),
    ...records.filter(({ time }) => time > resetAt),
  ];
}
