import * as z from 'zod';

import { progressRecordSchema } from '@/domain/progressRecords';

/** Times are milliseconds on the server's clock. */
const syncStateSchema = z.object({
  userId: z.string().nullable(),
  loginId: z.string().nullable(),
  /** 0 if the user has never reset. */
  resetAt: z.number(),
  isResetPending: z.boolean(),
  /** A request to delete the account was sent, and its outcome is unknown. */
  isDeletionPending: z.boolean(),
  /** The server has acknowledged every local record before this index. */
  pushedIndex: z.number(),
  /** No local record before this index can still come back in a pull. */
  confirmedIndex: z.number(),
  /** The number of local records from `pushedIndex` on. */
  queuedCount: z.number(),
  pullCursor: z.string().nullable(),
  clockOffsetMs: z.number(),
  lastTimestamp: z.number(),
  lastSyncedAt: z.number().nullable(),
});
export type SyncState = z.infer<typeof syncStateSchema>;

/** The one value whose write commits a change to the journal. */
export const journalHeaderSchema = z.object({
  /** Names the keys of the chunks and the snapshot. A rewrite starts a new generation. */
  generation: z.number(),
  chunkCount: z.number(),
  /** The records after the last full chunk. */
  tail: z.array(progressRecordSchema),
  snapshot: z.object({ recordCount: z.number(), partCount: z.number() }),
  sync: syncStateSchema,
});
type JournalHeader = z.infer<typeof journalHeaderSchema>;

export const EMPTY_JOURNAL_HEADER: JournalHeader = {
  generation: 0,
  chunkCount: 0,
  tail: [],
  snapshot: { recordCount: 0, partCount: 0 },
  sync: {
    userId: null,
    loginId: null,
    resetAt: 0,
    isResetPending: false,
    isDeletionPending: false,
    pushedIndex: 0,
    confirmedIndex: 0,
    queuedCount: 0,
    pullCursor: null,
    clockOffsetMs: 0,
    lastTimestamp: 0,
    lastSyncedAt: null,
  },
};

export const JOURNAL_HEADER_KEY = 'progress';
export const JOURNAL_KEY_PREFIX = 'progress/';

export function getChunkListKey({ generation }: JournalHeader): string {
  return `${JOURNAL_KEY_PREFIX}${generation}/records`;
}

export function getSnapshotKey({ generation, snapshot }: JournalHeader): string {
  return `${JOURNAL_KEY_PREFIX}${generation}/snapshot-${snapshot.recordCount}`;
}
