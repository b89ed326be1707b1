import { type BatchReceipt, MAX_BATCH_SIZE } from '@konin-biyori/api-contract';
import { chunk } from 'es-toolkit';

import { ApiError } from '@/api/client';

import { type SyncContext, watchGeneration } from './context';
import { formatTimestamp, parseTimestamp } from './timestamps';
import { listAttempts, listItemStates, listMockResults } from './wireRows';

export async function pushReset({ api, journal }: SyncContext, token: string): Promise<void> {
  if (!journal.sync.isResetPending) return;
  const assertCurrent = watchGeneration(journal);
  // A future time is fixed here, since the server would clamp each retry to a later time.
  const { serverTime } = await api.getProgressPage(token, journal.sync.pullCursor);
  assertCurrent();
  const resetAt = Math.min(journal.sync.resetAt, parseTimestamp(serverTime));
  journal.updateSync({ resetAt });

  await api.resetProgress(token, formatTimestamp(resetAt));
  assertCurrent();
  journal.updateSync({ isResetPending: false });
}

/** Sends the queued records in batches. A batch leaves the queue when responses name all its rows. */
export async function pushRecords(
  { api, journal, services }: SyncContext,
  token: string,
): Promise<void> {
  const assertCurrent = watchGeneration(journal);

  async function sendRows<Row>(
    rows: Row[],
    getId: (row: Row) => string,
    send: (token: string, rows: Row[]) => Promise<BatchReceipt>,
  ) {
    if (rows.length === 0) return;
    const { acceptedIds, rejectedRows } = await send(token, rows);
    assertCurrent();
    const namedIds = new Set([...acceptedIds, ...rejectedRows.map(({ id }) => id)]);
    const unnamedId = rows.map(getId).find((id) => !namedIds.has(id));
    if (unnamedId) {
      throw new ApiError('invalid_response', `the receipt does not name row ${unnamedId}`);
    }
    for (const { id, reason } of rejectedRows) {
      services.logWarning(`the server rejected row ${id}: ${reason}`);
    }
  }

  const unpushedRecords = await journal.readRecords(journal.sync.pushedIndex);
  for (const batch of chunk(unpushedRecords, MAX_BATCH_SIZE)) {
    assertCurrent();
    const records = batch.filter(({ isLocal }) => isLocal);
    await sendRows(
      listItemStates(records, journal.summary),
      ({ itemId }) => itemId,
      api.putItemStates,
    );
    await sendRows(listAttempts(records), ({ id }) => id, api.postAttempts);
    await sendRows(listMockResults(records), ({ id }) => id, api.postMockResults);
    assertCurrent();
    const { pushedIndex, queuedCount } = journal.sync;
    journal.updateSync({
      pushedIndex: pushedIndex + batch.length,
      queuedCount: queuedCount - records.length,
    });
  }
}
