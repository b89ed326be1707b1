import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod';

import { readTextFile } from '../load/files';
import type { Bank, Entry } from '../load/types';

const COLUMNS = ['id', 'hash', 'chosenIndex', 'status', 'note'] as const;

/** The verdict on one version of an item. `answered` awaits the check of the explanation. */
const reviewRecordSchema = z.object({
  id: z.string(),
  hash: z.string(),
  /** The reviewer's blind answer; `-` for a word or a textbook page. */
  chosenIndex: z.string(),
  status: z.enum(['answered', 'mismatch', 'flagged', 'passed']),
  note: z.string().default(''),
});
export type ReviewRecord = z.infer<typeof reviewRecordSchema>;

export function getRecordFile(bank: Bank, { file, subjectId, unitId }: Entry<unknown>): string {
  const root = bank.rootDirectories.find((directory) => file.startsWith(directory + path.sep));
  return path.join(root ?? '', 'reviews', subjectId, `${unitId}.tsv`);
}

export function readRecords(file: string): ReviewRecord[] {
  if (!existsSync(file)) return [];
  const lines = readTextFile(file)
    .split('\n')
    .filter((line) => line.trim() !== '');
  return lines.slice(1).map((line) => {
    const cells = line.split('\t');
    return reviewRecordSchema.parse(
      Object.fromEntries(COLUMNS.map((column, index) => [column, cells[index]])),
    );
  });
}

/** Saves `record`, keeping the records of the item's other versions. */
export function saveRecord(file: string, record: ReviewRecord): void {
  const otherRecords = readRecords(file).filter(
    ({ id, hash }) => id !== record.id || hash !== record.hash,
  );
  const lines = [...otherRecords, record].map((row) =>
    COLUMNS.map((column) => row[column].replace(/\s+/g, ' '))
      .join('\t')
      .trimEnd(),
  );
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, `${[COLUMNS.join('\t'), ...lines].join('\n')}\n`);
}
