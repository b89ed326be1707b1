import { expect, test } from 'vitest';

import {
  createBankDirectory,
  createQuestionSource,
  QUESTION_FILE,
  writeBankFile,
} from './bankDirectory';
import { checkBank } from '../checks/checkBank';
import { loadBank } from '../load/loadBank';
import { hasPassedReview, listReviewItems } from '../review/reviewItems';
import {
  confirmStatements,
  formatBlindQuestions,
  formatStatements,
  recordAnswers,
} from '../review/reviewSteps';

function startReview() {
  const directory = createBankDirectory({ [QUESTION_FILE]: [createQuestionSource()] });
  const listItems = () => listReviewItems(loadBank([directory]));
  const blindText = formatBlindQuestions(loadBank([directory]), listItems());
  const answerWith = (choice: string) =>
    recordAnswers(
      listItems(),
      `algebra-001 ${new RegExp(`\\((\\w)\\) ${choice}`).exec(blindText)?.[1]}`,
    );
  return { directory, listItems, blindText, answerWith };
}

test('prints a question without its explanation', () => {
  expect(startReview().blindText).not.toContain('数えます');
});

test('reveals nothing before the question is answered', () => {
  expect(formatStatements(startReview().listItems())).toBe('');
});

test('passes the check after a matching answer and a confirmation', () => {
  const { directory, listItems, answerWith } = startReview();

  answerWith('2');
  confirmStatements(listItems(), '');

  expect(checkBank(loadBank([directory]))).toEqual([]);
});

test('records a different answer as a mismatch', () => {
  expect(startReview().answerWith('3')).toEqual(['algebra-001: mismatch']);
});

test('refuses a second answer to an unchanged question', () => {
  const { answerWith } = startReview();
  answerWith('3');

  expect(() => answerWith('2')).toThrow('id must name an unanswered question');
});

test('does not pass a flagged explanation', () => {
  const { listItems, answerWith } = startReview();

  answerWith('2');
  confirmStatements(listItems(), 'algebra-001 the second sentence is false');

  expect(listItems().map(hasPassedReview)).toEqual([false]);
});

test('voids the record of an edited question', () => {
  const { directory, listItems, answerWith } = startReview();
  answerWith('2');
  confirmStatements(listItems(), '');

  writeBankFile(directory, QUESTION_FILE, [createQuestionSource({ stem: '$3-1$ はどれか。' })]);

  expect(listItems().map(hasPassedReview)).toEqual([false]);
});
