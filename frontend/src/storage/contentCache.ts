import { CONTENT_KINDS, type ContentKind, type ContentRows } from '@konin-biyori/api-contract';
import { groupBy, sortBy, uniq } from 'es-toolkit';
import * as z from 'zod';

import type { KeyValueStorage } from '@/services/types';

import {
  type Bucket,
  bucketSchema,
  type ContentRow,
  getBucketName,
  getRowOrder,
  listRowImageNames,
} from './contentBuckets';
import { ContentRelease } from './ContentRelease';
import { encodeList, encodeRecord, getPartKey, readList, readRecord } from './records';

const POINTER_KEY = 'content';
const KEY_PREFIX = 'content/';

const pointerSchema = z.object({
  version: z.number(),
  releaseId: z.string(),
  indexPartCount: z.number(),
});

export type ContentUpdate = {
  version: number;
  releaseId: string;
  isFullSnapshot: boolean;
  rows: ContentRows;
  removedIds: string[];
};

function getListKey(releaseId: string, name = 'index'): string {
  return `${KEY_PREFIX}${releaseId}/${name}`;
}

async function writeList(storage: KeyValueStorage, key: string, rows: unknown[]): Promise<number> {
  const parts = encodeList(rows);
  for (const [index, part] of parts.entries()) await storage.setItem(getPartKey(key, index), part);
  return parts.length;
}

/** Opens the stored release, or null before the first download. `openedRelease` is reused if it is that release. */
export async function openRelease(
  storage: KeyValueStorage,
  openedRelease: ContentRelease | null,
): Promise<ContentRelease | null> {
  const pointer = await readRecord(storage, POINTER_KEY, pointerSchema);
  if (!pointer) return null;
  if (pointer.releaseId === openedRelease?.releaseId) return openedRelease;
  const { version, releaseId, indexPartCount } = pointer;
  const buckets = await readList(
    storage,
    { key: getListKey(releaseId), partCount: indexPartCount },
    bucketSchema,
  );
  return new ContentRelease(storage, version, releaseId, buckets);
}

/** Writes the changed buckets of one kind under new keys, and returns all buckets of that kind. */
async function writeBuckets(
  storage: KeyValueStorage,
  base: ContentRelease | null,
  update: ContentUpdate,
  kind: ContentKind,
): Promise<Bucket[]> {
  const changedRows: ContentRow[] = update.rows[kind];
  const staleIds = new Set([...update.removedIds, ...changedRows.map(({ id }) => id)]);
  const rowsByBucketName = groupBy(changedRows, (row) => getBucketName(kind, row));
  const baseNames = [...(base?.buckets.values() ?? [])]
    .filter((bucket) => bucket.kind === kind)
    .map(({ name }) => name);

  const buckets: Bucket[] = [];
  for (const name of uniq([...baseNames, ...Object.keys(rowsByBucketName)])) {
    const baseBucket = base?.buckets.get(name);
    const newRows = rowsByBucketName[name] ?? [];
    if (baseBucket && newRows.length === 0 && !baseBucket.ids.some((id) => staleIds.has(id))) {
      buckets.push(baseBucket);
      continue;
    }
    const keptRows = ((await base?.readBucket(kind, name)) ?? []).filter(
      ({ id }) => !staleIds.has(id),
    );
    const rows = sortBy([...keptRows, ...newRows], [getRowOrder, 'id']);
    if (rows.length === 0) continue;
    const key = getListKey(update.releaseId, name);
    const partCount = await writeList(storage, key, rows);
    buckets.push({
      name,
      kind,
      key,
      partCount,
      ids: rows.map(({ id }) => id),
      imageNames: rows.flatMap(listRowImageNames),
    });
  }
  return buckets;
}

/** Writes new keys and then switches one pointer, so an interruption leaves `current` whole. */
export async function writeRelease(
  storage: KeyValueStorage,
  current: ContentRelease | null,
  update: ContentUpdate,
): Promise<ContentRelease> {
  const { version, releaseId, isFullSnapshot } = update;
  const buckets: Bucket[] = [];
  for (const kind of CONTENT_KINDS) {
    buckets.push(...(await writeBuckets(storage, isFullSnapshot ? null : current, update, kind)));
  }
  const indexPartCount = await writeList(storage, getListKey(releaseId), buckets);
  await storage.setItem(POINTER_KEY, encodeRecord({ version, releaseId, indexPartCount }));
  return new ContentRelease(storage, version, releaseId, buckets);
}

/** Removes the values of earlier releases and of interrupted updates. */
export async function removeUnreferencedContent(
  storage: KeyValueStorage,
  release: ContentRelease | null,
): Promise<void> {
  const listKeys = new Set(
    release && [
      getListKey(release.releaseId),
      ...[...release.buckets.values()].map(({ key }) => key),
    ],
  );
  for (const key of await storage.getAllKeys()) {
    const listKey = key.slice(0, key.lastIndexOf('/'));
    if (key.startsWith(KEY_PREFIX) && !listKeys.has(listKey)) await storage.removeItem(key);
  }
}
