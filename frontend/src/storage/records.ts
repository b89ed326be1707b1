import { formatIssues } from '@konin-biyori/api-contract';
import { range } from 'es-toolkit';
import * as z from 'zod';

import type { KeyValueStorage } from '@/services/types';

const FORMAT_VERSION = 1;
/** At up to 3 bytes a character this stays under 256 KiB. Android cannot read a value over 2 MB. */
const MAX_PART_LENGTH = 80_000;

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), data: z.unknown() });

export type StorageReader = Pick<KeyValueStorage, 'getItem'>;

function wrapJson(json: string): string {
  return `{"formatVersion":${FORMAT_VERSION},"data":${json}}`;
}

export function encodeRecord(data: unknown): string {
  return wrapJson(JSON.stringify(data));
}

/** Encodes `rows` as values of bounded size, to be stored under `getPartKey`. */
export function encodeList(rows: readonly unknown[]): string[] {
  const parts: string[][] = [];
  let partLength = Infinity;
  for (const row of rows) {
    const json = JSON.stringify(row);
    if (partLength + json.length > MAX_PART_LENGTH) {
      parts.push([]);
      partLength = 0;
    }
    parts.at(-1)?.push(json);
    partLength += json.length + 1;
  }
  return parts.map((part) => wrapJson(`[${part.join(',')}]`));
}

export function getPartKey(listKey: string, partIndex: number): string {
  return `${listKey}/${partIndex}`;
}

function validateValue<Data>(key: string, value: unknown, schema: z.ZodType<Data>): Data {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new Error(`stored value is invalid (key=${key}): ${formatIssues(result.error)}`);
  }
  return result.data;
}

/** Resolves to null only when `key` is absent. A failed read or an invalid value rejects. */
export async function readRecord<Data>(
  storage: StorageReader,
  key: string,
  schema: z.ZodType<Data>,
): Promise<Data | null> {
  const value = await storage.getItem(key);
  if (value === null) return null;
  return validateValue(key, validateValue(key, JSON.parse(value), envelopeSchema).data, schema);
}

type PartRange = { key: string; partCount: number; firstPart?: number };

export async function readList<Row>(
  storage: StorageReader,
  { key, partCount, firstPart = 0 }: PartRange,
  rowSchema: z.ZodType<Row>,
): Promise<Row[]> {
  const partSchema = z.array(rowSchema);
  const parts = await Promise.all(
    range(firstPart, partCount).map(async (partIndex) => {
      const partKey = getPartKey(key, partIndex);
      const rows = await readRecord(storage, partKey, partSchema);
      if (rows === null) throw new Error(`stored value is missing (key=${partKey})`);
      return rows;
    }),
  );
  return parts.flat();
}
