import {
  type ContentKind,
  type ContentRowByKind,
  contentRowSchemas,
  WORD_DAY_COUNT,
} from '@konin-biyori/api-contract';
import { range } from 'es-toolkit';

import { type Catalog, createCatalog } from '@/domain/catalog';

import { type Bucket, formatBucketName } from './contentBuckets';
import { readList, type StorageReader } from './records';

/** One stored version of the content. Its values never change; an update makes a new release. */
export class ContentRelease {
  readonly buckets: Map<string, Bucket>;

  constructor(
    private readonly storage: StorageReader,
    readonly version: number,
    readonly releaseId: string,
    buckets: Bucket[],
  ) {
    this.buckets = new Map(buckets.map((bucket) => [bucket.name, bucket]));
  }

  async readBucket<Kind extends ContentKind>(
    kind: Kind,
    name = formatBucketName(kind),
  ): Promise<ContentRowByKind[Kind][]> {
    const bucket = this.buckets.get(name);
    return bucket ? readList(this.storage, bucket, contentRowSchemas[kind]) : [];
  }

  /** Reads only the buckets that hold `ids`. Returns the rows that exist, in the order of `ids`. */
  async readRows<Kind extends ContentKind>(
    kind: Kind,
    ids: string[],
  ): Promise<ContentRowByKind[Kind][]> {
    const requestedIds = new Set(ids);
    const buckets = [...this.buckets.values()].filter(
      (bucket) => bucket.kind === kind && bucket.ids.some((id) => requestedIds.has(id)),
    );
    const rowsById = new Map<string, ContentRowByKind[Kind]>();
    for (const rows of await Promise.all(buckets.map(({ name }) => this.readBucket(kind, name)))) {
      for (const row of rows) rowsById.set(row.id, row);
    }
    return ids.map((id) => rowsById.get(id)).filter((row) => row !== undefined);
  }

  /** Reads no question, word or page text. */
  async readCatalog(): Promise<Catalog> {
    const [subjects, topics, examSittings] = await Promise.all([
      this.readBucket('subjects'),
      this.readBucket('topics'),
      this.readBucket('examSittings'),
    ]);
    const getIds = (...nameParts: Parameters<typeof formatBucketName>) =>
      this.buckets.get(formatBucketName(...nameParts))?.ids ?? [];
    return createCatalog({
      version: this.version,
      releaseId: this.releaseId,
      subjects,
      topics,
      examSittings,
      getQuestionIds: (topicId) => getIds('questions', topicId),
      getPageIds: (subjectId) => getIds('textbookPages', subjectId),
      getWordDays: (subjectId) =>
        range(1, WORD_DAY_COUNT + 1).map((dayIndex) => ({
          dayIndex,
          wordIds: getIds('words', subjectId, dayIndex),
        })),
    });
  }

  listImageNames(): string[] {
    return [...this.buckets.values()].flatMap(({ imageNames }) => imageNames);
  }
}
