import type { Api } from '@/api';
import type { Services } from '@/services/types';
import type { FeedbackOutbox } from '@/storage/feedbackOutbox';
import type { ProgressJournal } from '@/storage/ProgressJournal';
import type { WriteQueue } from '@/storage/WriteQueue';

export type SyncContext = {
  services: Services;
  api: Api;
  writes: WriteQueue;
  journal: ProgressJournal;
  outbox: FeedbackOutbox;
};

/** The journal was rewritten during a sync, so the response in hand is discarded. */
export class StaleSyncError extends Error {}

/** Returns a check to call after each `await`, which throws if the journal has been rewritten. */
export function watchGeneration(journal: ProgressJournal): () => void {
  const { generation } = journal;
  return () => {
    if (journal.generation === generation) return;
    throw new StaleSyncError(`generation changed from ${generation} to ${journal.generation}`);
  };
}
