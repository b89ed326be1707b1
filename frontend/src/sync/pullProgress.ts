import type { ProgressPage } from '@konin-biyori/api-contract';

import type { ProgressRecord } from '@/domain/progressRecords';
import { canApplyRecords } from '@/domain/progressSummary';
import type { ProgressJournal } from '@/storage/ProgressJournal';

import { type SyncContext, watchGeneration } from './context';
import { alignWithServerClock, parseTimestamp } from './timestamps';
import { listPulledRecords } from './wireRows';

/** Pages are merged together, since a merge of older Attempts rewrites the whole journal. */
const MAX_PAGES_PER_MERGE = 50;

type Download = { lastPage: ProgressPage; receivedAt: number; records: ProgressRecord[] };

/** Downloads several pages. After the first, a failure ends the run early and keeps the rest. */
async function downloadPages(
  { api, journal, services }: SyncContext,
  token: string,
): Promise<Download> {
  let lastPage = await api.getProgressPage(token, journal.sync.pullCursor);
  let receivedAt = services.clock.getNow();
  const pages = [lastPage];
  while (lastPage.hasMore && pages.length < MAX_PAGES_PER_MERGE) {
    const page: ProgressPage | null = await api
      .getProgressPage(token, lastPage.cursor)
      .catch(() => null);
    if (!page) break;
    pages.push(page);
    lastPage = page;
    receivedAt = services.clock.getNow();
  }
  return { lastPage, receivedAt, records: pages.flatMap(listPulledRecords) };
}

/** The device's own records that the server can still send back. */
async function readUnconfirmedRecords(journal: ProgressJournal) {
  const { confirmedIndex, pushedIndex } = journal.sync;
  const records = await journal.readRecords(confirmedIndex);
  const firstQueuedRecord = records
    .slice(pushedIndex - confirmedIndex)
    .find(({ isLocal }) => isLocal);
  return {
    timesById: new Map(
      records.flatMap((record) => ('id' in record ? [[record.id, record.time] as const] : [])),
    ),
    /** Local records from this time on were made after the push. */
    firstQueuedTime: firstQueuedRecord?.time ?? journal.sync.lastTimestamp + 1,
  };
}

type UnconfirmedRecords = Awaited<ReturnType<typeof readUnconfirmedRecords>>;

/** Separates other devices' records from the corrected times of this device's own. */
function classifyRecords(
  journal: ProgressJournal,
  records: ProgressRecord[],
  { timesById, firstQueuedTime }: UnconfirmedRecords,
) {
  const newRecords: ProgressRecord[] = [];
  const correctedTimes = new Map<string, number>();
  // The server still holds the rows that a pending reset has deleted here.
  for (const record of records.filter(({ time }) => time > journal.sync.resetAt)) {
    if (record.type === 'bookmark') {
      const local = journal.summary.bookmarks.get(record.itemId);
      const isSame = local?.updatedAt === record.time && local.bookmarked === record.bookmarked;
      const isNewerAndQueued =
        local && local.updatedAt > record.time && local.updatedAt >= firstQueuedTime;
      if (!isSame && !isNewerAndQueued) newRecords.push(record);
    } else if (!timesById.has(record.id)) {
      newRecords.push(record);
    } else if (timesById.get(record.id) !== record.time) {
      correctedTimes.set(record.id, record.time);
    }
  }
  return { newRecords, correctedTimes };
}

/** Deletes what another device's reset deleted. A later local reset stands. */
function applyRemoteReset(journal: ProgressJournal, resetAt: number): Promise<void> {
  return journal.rewrite((records) => ({
    records: records.filter(({ time }) => time > resetAt),
    changes: { resetAt: Math.max(resetAt, journal.sync.resetAt) },
  }));
}

/** Merges the server's rows. A merge that rewrites the journal ends in a `StaleSyncError`. */
export async function pullProgress(
  context: SyncContext,
  token: string,
  onRemoteReset: (resetAt: number) => void,
): Promise<void> {
  const { journal } = context;
  const assertCurrent = watchGeneration(journal);
  const { pushedIndex } = journal.sync;
  const unconfirmedRecords = await readUnconfirmedRecords(journal);

  for (let hasMore = true; hasMore;) {
    const { lastPage, receivedAt, records } = await downloadPages(context, token);
    assertCurrent();
    const resetAt = parseTimestamp(lastPage.resetAt);
    if (resetAt > journal.sync.resetAt) {
      await applyRemoteReset(journal, resetAt);
      onRemoteReset(resetAt);
      assertCurrent();
    }

    hasMore = lastPage.hasMore;
    const serverTime = parseTimestamp(lastPage.serverTime);
    const getChanges = () => ({
      pullCursor: lastPage.cursor,
      loginId: lastPage.loginId,
      ...alignWithServerClock(journal.sync, serverTime, receivedAt),
      ...(!lastPage.hasMore && { confirmedIndex: pushedIndex, lastSyncedAt: serverTime }),
    });
    const { newRecords, correctedTimes } = classifyRecords(journal, records, unconfirmedRecords);
    if (correctedTimes.size === 0 && canApplyRecords(journal.summary, newRecords)) {
      journal.append(newRecords, getChanges());
      if (newRecords.length > 0 && !hasMore) journal.compact();
      continue;
    }
    await journal.rewrite((storedRecords) => {
      assertCurrent();
      const correctedRecords = storedRecords.map((record) =>
        'id' in record ? { ...record, time: correctedTimes.get(record.id) ?? record.time } : record,
      );
      // Classified again, since a bookmark can change while the journal is being read.
      const addedRecords = classifyRecords(journal, records, unconfirmedRecords).newRecords;
      return { records: correctedRecords.concat(addedRecords), changes: getChanges() };
    });
    assertCurrent();
  }
}
