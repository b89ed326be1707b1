import {
  CONTENT_KINDS,
  type ContentKind,
  type ContentRowByKind,
  getImageName,
} from '@konin-biyori/api-contract';
import { listImageNames } from '@konin-biyori/markup';
import * as z from 'zod';

export type ContentRow = ContentRowByKind[ContentKind];

// Start-up reads every id of the bank, so a list of ids is checked once and not id by id.
const stringListSchema = z.custom<string[]>(Array.isArray);

/** Rows that are stored and read together, such as one topic's questions. */
export const bucketSchema = z.object({
  name: z.string(),
  kind: z.enum(CONTENT_KINDS),
  key: z.string(),
  partCount: z.number(),
  /** In display order. */
  ids: stringListSchema,
  imageNames: stringListSchema,
});
export type Bucket = z.infer<typeof bucketSchema>;

export function formatBucketName(kind: ContentKind, ...groupIds: (string | number)[]): string {
  return [kind, ...groupIds].join('/');
}

export function getBucketName(kind: ContentKind, row: ContentRow): string {
  if ('topicId' in row) return formatBucketName(kind, row.topicId);
  if ('dayIndex' in row) return formatBucketName(kind, row.subjectId, row.dayIndex);
  if ('chapter' in row) return formatBucketName(kind, row.subjectId);
  if (kind === 'passages') return formatBucketName(kind, row.id.replace(/\d+$/, ''));
  return formatBucketName(kind);
}

export function getRowOrder(row: ContentRow): number {
  if ('sortOrder' in row) return row.sortOrder;
  if ('orderInDay' in row) return row.orderInDay;
  return 'order' in row ? row.order : 0;
}

export function listRowImageNames(row: ContentRow): string[] {
  if ('body' in row) return listImageNames(row.body);
  if (!('stem' in row)) return [];
  const inlineNames = [row.stem, row.explanation].flatMap(listImageNames);
  return row.imageUrl ? [getImageName(row.imageUrl), ...inlineNames] : inlineNames;
}
