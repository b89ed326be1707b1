import { groupBy } from 'es-toolkit';

import { type Bank, createFault, type Entry, type Fault } from '../load/types';
import { DRAFTS_DIRECTORY } from '../paths';
import { checkDistribution } from './checkDistribution';
import { checkFigure } from './checkFigure';
import { checkMarkup } from './checkMarkup';
import { checkNearDuplicates } from './checkNearDuplicates';
import { checkQuestion } from './checkQuestion';
import { checkReferences } from './checkReferences';
import { checkTextbookPage } from './checkTextbookPage';
import { checkWords } from './checkWords';
import { hasPassedReview, listReviewItems } from '../review/reviewItems';

function checkReviews(bank: Bank): Fault[] {
  return listReviewItems(bank)
    .filter((item) => !item.file.startsWith(DRAFTS_DIRECTORY) && !hasPassedReview(item))
    .map((item) => createFault(item, `no passed review record matches hash ${item.hash}`));
}

/** Returns the faults of the files that `isSelected` accepts, judged against the whole bank. */
export function checkBank(bank: Bank, isSelected: (file: string) => boolean = () => true): Fault[] {
  function checkRows<Row>(entries: Entry<Row>[], checkRow: (row: Row) => string[]): Fault[] {
    return entries
      .filter(({ file }) => isSelected(file))
      .flatMap((entry) => checkRow(entry.row).map((message) => createFault(entry, message)));
  }

  const selectedQuestions = bank.questions.filter(({ file }) => isSelected(file));
  // A subject's fault is reported at its first question.
  const distributionFaults = Object.values(
    groupBy(selectedQuestions, ({ subjectId }) => subjectId),
  ).flatMap((entries) =>
    checkRows(entries.slice(0, 1), () => checkDistribution(entries.map(({ row }) => row))),
  );
  const figureFaults = bank.figures.flatMap(({ file, ownerId, svg }) =>
    checkFigure(svg).map((message) => ({ file, line: 1, id: ownerId, message })),
  );

  return [
    ...bank.loadFaults,
    ...checkReferences(bank),
    ...checkRows(bank.questions, checkQuestion),
    ...checkRows(bank.passages, ({ body }) => checkMarkup(body)),
    ...checkRows(bank.textbookPages, checkTextbookPage),
    ...checkWords(bank.words),
    ...figureFaults,
    ...checkNearDuplicates(bank.questions),
    ...distributionFaults,
    ...checkReviews(bank),
  ].filter(({ file }) => isSelected(file));
}
