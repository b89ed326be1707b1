import { mkdirSync, renameSync } from 'node:fs';
import path from 'node:path';

import type { Bank } from '../load/types';
import { DATA_DIRECTORY, DRAFTS_DIRECTORY } from '../paths';
import { hasPassedReview, listReviewItems } from './reviewItems';

/** Lists the question, passage, word, page and figure files of a unit. */
export function listUnitFiles(bank: Bank, unitId: string): string[] {
  const sources = [
    ...bank.questions,
    ...bank.passages,
    ...bank.words,
    ...bank.textbookPages,
    ...bank.figures,
  ];
  return [...new Set(sources.filter((source) => source.unitId === unitId).map(({ file }) => file))];
}

/** Moves a unit from the drafts to the data directory if all of it passed. Returns the outcome. */
export function promoteUnit(bank: Bank, unitId: string): string {
  const items = listReviewItems(bank).filter((item) => item.unitId === unitId);
  const files = new Set([
    ...listUnitFiles(bank, unitId),
    ...items.map(({ recordFile }) => recordFile),
  ]);
  const openIds = [
    ...items.filter((item) => !hasPassedReview(item)),
    ...bank.loadFaults.filter(({ file }) => files.has(file)),
  ].map(({ id }) => id);
  if (openIds.length > 0) return `${unitId}: not promoted; open items: ${openIds.join(' ')}`;

  for (const file of files) {
    const destination = file.replace(DRAFTS_DIRECTORY, DATA_DIRECTORY);
    mkdirSync(path.dirname(destination), { recursive: true });
    renameSync(file, destination);
  }
  return `${unitId}: promoted`;
}
