import { chunk } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import {
  dropSupersededBookmarks,
  type ProgressRecord,
  progressRecordSchema,
} from '@/domain/progressRecords';
import {
  applyRecords,
  canApplyRecords,
  createEmptySummary,
  summarizeRecords,
} from '@/domain/progressSummary';

import {
  EMPTY_JOURNAL_HEADER,
  getChunkListKey,
  getSnapshotKey,
  JOURNAL_HEADER_KEY,
  JOURNAL_KEY_PREFIX,
  journalHeaderSchema,
  type SyncState,
} from './journalHeader';
import { encodeRecord, getPartKey, readList, readRecord } from './records';
import { encodeSnapshot, readSnapshot } from './summarySnapshot';
import type { WriteQueue } from './WriteQueue';

const RECORDS_PER_CHUNK = 100;
/** Start-up replays fewer records than this faster than a snapshot could be written. */
const MIN_RECORDS_PER_SNAPSHOT = 200;

/**
 * The learner's progress records, in an append-only log of bounded chunks, and their summary.
 * A change takes effect in memory at once, and in storage when the header is written.
 */
export class ProgressJournal {
  private header = EMPTY_JOURNAL_HEADER;
  readonly state = createStore(() => ({
    summary: createEmptySummary(),
    sync: EMPTY_JOURNAL_HEADER.sync,
  }));

  constructor(private readonly writes: WriteQueue) {}

  get generation(): number {
    return this.header.generation;
  }

  get sync(): SyncState {
    return this.header.sync;
  }

  get summary() {
    return this.state.getState().summary;
  }

  /** Reads the snapshot and replays only the records after it. */
  async load(): Promise<void> {
    this.header =
      (await readRecord(this.writes, JOURNAL_HEADER_KEY, journalHeaderSchema)) ??
      EMPTY_JOURNAL_HEADER;
    const { recordCount, partCount } = this.header.snapshot;
    let summary = await readSnapshot(this.writes, getSnapshotKey(this.header), partCount);
    const newerRecords = await this.readRecords(recordCount);
    if (canApplyRecords(summary, newerRecords)) applyRecords(summary, newerRecords);
    else summary = summarizeRecords(await this.readRecords(0));
    this.state.setState({ summary, sync: this.sync });
  }

  readRecords(startIndex: number): Promise<ProgressRecord[]> {
    return this.withRecords(startIndex, (records) => records);
  }

  updateSync(changes: Partial<SyncState>): void {
    this.commit(changes, this.summary);
  }

  /** The cost does not depend on the number of earlier records. */
  append(records: ProgressRecord[], changes: Partial<SyncState>): void {
    const queuedCount = this.sync.queuedCount + records.filter(({ isLocal }) => isLocal).length;
    applyRecords(this.summary, records);
    this.writeRecords(records);
    this.commit(
      { ...changes, queuedCount },
      records.length > 0 ? { ...this.summary } : this.summary,
    );
  }

  /** Starts a new generation that holds `records`. Every local record is queued again. */
  replace(records: ProgressRecord[], changes: Partial<SyncState>): void {
    const queuedCount = records.filter(({ isLocal }) => isLocal).length;
    this.header = { ...EMPTY_JOURNAL_HEADER, generation: this.generation + 1, sync: this.sync };
    this.writeRecords(records);
    this.commit(
      { ...changes, pushedIndex: 0, confirmedIndex: 0, queuedCount },
      summarizeRecords(records),
    );
    this.compact();
  }

  /** Replaces the records with a function of them, including any appended during the read. */
  rewrite(
    transform: (records: ProgressRecord[]) => {
      records: ProgressRecord[];
      changes?: Partial<SyncState>;
    },
  ): Promise<void> {
    return this.withRecords(0, (storedRecords) => {
      const currentRecords = storedRecords.map((record, index) =>
        index < this.sync.confirmedIndex ? { ...record, isLocal: false } : record,
      );
      const { records, changes = {} } = transform(dropSupersededBookmarks(currentRecords));
      this.replace(records, changes);
    });
  }

  /** Saves a snapshot if one is due and removes unreferenced keys. Never call it for an answer. */
  compact(): void {
    const recordCount = this.header.chunkCount * RECORDS_PER_CHUNK + this.header.tail.length;
    if (recordCount - this.header.snapshot.recordCount >= MIN_RECORDS_PER_SNAPSHOT) {
      const parts = encodeSnapshot(this.summary);
      this.header = { ...this.header, snapshot: { recordCount, partCount: parts.length } };
      parts.forEach((part, index) =>
        this.writes.setItem(getPartKey(getSnapshotKey(this.header), index), part),
      );
      this.updateSync({});
    }
    // Keys that this fails to remove are removed by the next compaction.
    this.removeUnreferencedKeys().catch(() => undefined);
  }

  private async removeUnreferencedKeys(): Promise<void> {
    const storedKeys = await this.writes.listKeys(JOURNAL_KEY_PREFIX);
    const listKeys = [getChunkListKey(this.header), getSnapshotKey(this.header)];
    for (const key of storedKeys) {
      if (!listKeys.some((listKey) => key.startsWith(`${listKey}/`))) this.writes.removeItem(key);
    }
  }

  /** Calls `consume` synchronously with the records from `startIndex` to the current end. */
  private async withRecords<Result>(
    startIndex: number,
    consume: (records: ProgressRecord[]) => Result,
  ): Promise<Result> {
    const { generation, chunkCount } = this.header;
    const firstPart = Math.min(Math.floor(startIndex / RECORDS_PER_CHUNK), chunkCount);
    const chunkRange = { key: getChunkListKey(this.header), firstPart, partCount: chunkCount };
    const records = await readList(this.writes, chunkRange, progressRecordSchema);
    if (generation !== this.generation || chunkCount !== this.header.chunkCount) {
      return this.withRecords(startIndex, consume);
    }
    return consume(
      records.concat(this.header.tail).slice(startIndex - firstPart * RECORDS_PER_CHUNK),
    );
  }

  private writeRecords(records: ProgressRecord[]): void {
    const chunks = chunk(this.header.tail.concat(records), RECORDS_PER_CHUNK);
    const fullChunks = chunks.filter(({ length }) => length === RECORDS_PER_CHUNK);
    const { chunkCount } = this.header;
    fullChunks.forEach((fullChunk, index) => {
      this.writes.setItem(
        getPartKey(getChunkListKey(this.header), chunkCount + index),
        encodeRecord(fullChunk),
      );
    });
    this.header = {
      ...this.header,
      chunkCount: chunkCount + fullChunks.length,
      tail: chunks[fullChunks.length] ?? [],
    };
  }

  private commit(changes: Partial<SyncState>, summary: ProgressJournal['summary']): void {
    this.header = { ...this.header, sync: { ...this.sync, ...changes } };
    this.writes.setItem(JOURNAL_HEADER_KEY, encodeRecord(this.header));
    this.state.setState({ summary, sync: this.sync });
  }
}
