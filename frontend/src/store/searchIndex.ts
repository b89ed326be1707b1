import { chunk, delay } from 'es-toolkit';

import { createSearchKey, matchesTerms } from '@/domain/search';
import { listSearchSegments } from '@/domain/searchSegments';
import type { ContentRelease } from '@/storage/ContentRelease';

const SEARCH_KINDS = ['words', 'textbookPages', 'questions'] as const;
const ENTRIES_PER_SLICE = 5000;
const BUCKETS_PER_SLICE = 2;

type SearchKind = (typeof SEARCH_KINDS)[number];
export type SearchEntry = { id: string; kind: SearchKind; searchKey: string };

const indexByRelease = new WeakMap<ContentRelease, Promise<SearchEntry[]>>();

/** Lets the keyboard's events run between two slices of work. */
const yieldToEventLoop = () => delay(0);

async function buildIndex(release: ContentRelease): Promise<SearchEntry[]> {
  const entries: SearchEntry[] = [];
  for (const kind of SEARCH_KINDS) {
    const buckets = [...release.buckets.values()].filter((bucket) => bucket.kind === kind);
    for (const slice of chunk(buckets, BUCKETS_PER_SLICE)) {
      // Each storage read also yields to the event loop.
      const rows = await Promise.all(slice.map(({ name }) => release.readBucket(kind, name)));
      for (const row of rows.flat()) {
        entries.push({ id: row.id, kind, searchKey: createSearchKey(listSearchSegments(row)) });
      }
    }
  }
  return entries;
}

/** Builds the index once per release. A failed build is tried again by the next call. */
function loadSearchIndex(release: ContentRelease): Promise<SearchEntry[]> {
  const index = indexByRelease.get(release) ?? buildIndex(release);
  indexByRelease.set(release, index);
  index.catch(() => indexByRelease.delete(release));
  return index;
}

/** Lists the entries that match every term, the earliest match first. */
export async function searchContent(
  release: ContentRelease,
  terms: string[],
): Promise<SearchEntry[]> {
  const index = await loadSearchIndex(release);
  const [firstTerm] = terms;
  if (!firstTerm) return [];

  const matches = [];
  for (const slice of chunk(index, ENTRIES_PER_SLICE)) {
    await yieldToEventLoop();
    for (const entry of slice) {
      if (matchesTerms(entry.searchKey, terms)) {
        matches.push({ entry, offset: entry.searchKey.indexOf(firstTerm) });
      }
    }
  }
  return matches.sort((first, second) => first.offset - second.offset).map(({ entry }) => entry);
}
