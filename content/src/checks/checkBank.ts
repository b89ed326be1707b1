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
import { groupBy } from './groupBy';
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
  const distributionFaults = [...groupBy(selectedQuestions, ({ subjectId }) => subjectId)].flatMap(
    ([subjectId, entries]) =>
      checkDistribution(entries.map(({ row }) => row)).map((message) =>
        createFault({ ...entries[0], id: subjectId }, message),
      ),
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
