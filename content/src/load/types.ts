import path from 'node:path';

import type { ContentKind, ContentRowByKind } from '@konin-biyori/api-contract';

export type SourceLocation = { file: string; line: number; id: string };

export type Fault = SourceLocation & { message: string };

/** A validated row and where it was written. */
export type Entry<Row> = SourceLocation & {
  row: Row;
  subjectId: string;
  /** What is reviewed and promoted together: a topic, a day of words or a textbook. */
  unitId: string;
};

/** An SVG source. Its `imageName` ends in a hash of `svg`, so an image never changes under a name. */
export type Figure = {
  imageName: string;
  file: string;
  svg: string;
  unitId: string;
  ownerId: string;
};

export type BankEntries = { [Kind in ContentKind]: Entry<ContentRowByKind[Kind]>[] };

export type Bank = BankEntries & {
  /** The directories that were loaded. */
  rootDirectories: string[];
  figures: Figure[];
  /** Rows that failed to load, and are missing from the lists. */
  loadFaults: Fault[];
};

export function createFault({ file, line, id }: SourceLocation, message: string): Fault {
  return { file, line, id, message };
}

export function formatFault({ file, line, id, message }: Fault): string {
  return `${path.relative(process.cwd(), file)}:${line}: ${id}: ${message}`;
}
