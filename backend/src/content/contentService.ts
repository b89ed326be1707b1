import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

import {
  CONTENT_KINDS,
  type ContentChangesEnvelope,
  type ContentChangesQuery,
  type ContentVersion,
} from '@konin-biyori/api-contract';
import { LRUCache } from 'lru-cache';

import { formatCursor, type PageCursor, parseCursor } from './cursor';
import type { ContentRepository, PublishedRow } from './repository';
import { ProblemError } from '../http/problems';

/** A page of this size arrives in about 6 s at 128 kbit/s, within the app's 10 s timeout. */
const MAX_PAGE_BYTES = 100_000;
const MAX_PAGE_ROW_COUNT = 1000;
const MAX_CACHE_BYTES = 64 * 1024 * 1024;

const EMPTY_RELEASE: ContentVersion = {
  version: 0,
  releaseId: 'unpublished',
  publishedAt: new Date(0).toISOString(),
};

const compress = promisify(gzip);

function groupRowsByKind(rows: PublishedRow[]) {
  const entries = CONTENT_KINDS.map((kind): [string, unknown[]] => [
    kind,
    rows
      .filter((row) => row.kind === kind && row.data !== null)
      .map(({ data, publishedAt }) =>
        kind === 'questions' ? { ...data, updatedAt: publishedAt } : data,
      ),
  ]);
  return Object.fromEntries(entries);
}

async function buildPage(repository: ContentRepository, cursor: PageCursor): Promise<Buffer> {
  const changes = await repository.listChanges(
    cursor.since,
    cursor.afterId,
    MAX_PAGE_ROW_COUNT + 1,
  );
  const { version, releaseId } = changes.release ?? EMPTY_RELEASE;
  if (releaseId !== cursor.releaseId) {
    throw new ProblemError(
      409,
      'release_changed',
      `cursor is of release ${cursor.releaseId}; request the first page again`,
    );
  }

  let rows = changes.rows.slice(0, MAX_PAGE_ROW_COUNT);
  for (;;) {
    const afterId = rows.length < changes.rows.length ? rows.at(-1)?.id : undefined;
    const envelope: ContentChangesEnvelope = {
      version,
      releaseId,
      isFullSnapshot: cursor.since === 0,
      totalRowCount: changes.totalRowCount,
      removedIds: rows.filter(({ data }) => data === null).map(({ id }) => id),
      nextCursor: afterId === undefined ? null : formatCursor({ ...cursor, afterId }),
    };
    const json = JSON.stringify({ ...envelope, ...groupRowsByKind(rows) });
    const page = await compress(json, { level: constants.Z_BEST_COMPRESSION });
    if (page.length <= MAX_PAGE_BYTES || rows.length === 1) return page;
    const fittingRowCount = Math.floor((rows.length * MAX_PAGE_BYTES * 0.95) / page.length);
    rows = rows.slice(0, Math.max(1, fittingRowCount));
  }
}

export function createContentService(repository: ContentRepository) {
  const pageCache = new LRUCache<string, Buffer>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (page, cursor) => page.buffer.byteLength + cursor.length,
    fetchMethod: async (cursor) => buildPage(repository, parseCursor(cursor)),
  });
  let pendingRelease: Promise<ContentVersion | undefined> | undefined;

  /** Concurrent requests share one query. */
  async function getLatestRelease(): Promise<ContentVersion> {
    pendingRelease ??= repository.findRelease().finally(() => (pendingRelease = undefined));
    return (await pendingRelease) ?? EMPTY_RELEASE;
  }

  /** A client whose release is not in this database's history starts again from version 0. */
  async function getFirstCursor({ since, releaseId }: ContentChangesQuery): Promise<string> {
    const base = since === 0 ? undefined : await repository.findRelease(since);
    const isKnownBase = base !== undefined && (releaseId ?? base.releaseId) === base.releaseId;
    const latest = await getLatestRelease();
    return formatCursor({
      releaseId: latest.releaseId,
      since: isKnownBase ? since : 0,
      afterId: '',
    });
  }

  return {
    getLatestRelease,
    getCompressedPage: async (query: ContentChangesQuery) =>
      pageCache.forceFetch(query.cursor ?? (await getFirstCursor(query))),
  };
}
