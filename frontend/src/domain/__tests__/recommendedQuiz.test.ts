import { expect, test } from 'vitest';

import { toDayNumber } from '../calendar';
import type { CatalogTopic } from '../catalog';
import { recommendQuiz } from '../recommendedQuiz';
import { createAnswers, createSubject, createTopic } from './factories';

const ANSWER_DAY = toDayNumber('2027-01-08');

function recommendAfter(
  dayCount: number,
  topics: CatalogTopic[],
  verdicts: Record<string, boolean>,
  examDay: number | null = null,
) {
  return recommendQuiz({
    subjects: [createSubject({ topics })],
    answers: createAnswers(verdicts),
    today: ANSWER_DAY + dayCount,
    examDay,
  });
}

test('brings a wrong answer back the next day, and a right one later', () => {
  expect(
    recommendAfter(1, [createTopic({ questionIds: ['q1', 'q2'] })], { q1: true, q2: false }).dueIds,
  ).toEqual(['q2']);
});

test('repeats nothing on the day of the answer', () => {
  expect(recommendAfter(0, [createTopic({ questionIds: ['q1'] })], { q1: false }).dueIds).toEqual(
    [],
  );
});

test('ends an interval on the day before the exam', () => {
  expect(
    recommendAfter(2, [createTopic({ questionIds: ['q1'] })], { q1: true }, ANSWER_DAY + 3).dueIds,
  ).toEqual(['q1']);
});

test('takes new questions from the weakest topic first', () => {
  const topics = [
    createTopic({ questionIds: ['strong1', 'strong2'] }),
    createTopic({ questionIds: ['weak1', 'weak2'] }),
  ];

  expect(recommendAfter(0, topics, { strong1: true, weak1: false }).newIds).toEqual([
    'weak2',
    'strong2',
  ]);
});

test('takes no new question from an extra topic', () => {
  expect(
    recommendAfter(0, [createTopic({ level: 'extra', questionIds: ['q1'] })], {}).newIds,
  ).toEqual([]);
});
