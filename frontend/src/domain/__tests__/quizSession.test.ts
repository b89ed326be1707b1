import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { listMatchingIds } from '../quizOptions';
import {
  createQuizSession,
  gradeChoice,
  orderChoices,
  pruneSession,
  type QuizSession,
} from '../quizSession';
import { createAnswers, createQuestion } from './factories';

function createSession(overrides: Partial<QuizSession>): QuizSession {
  const session = createQuizSession(
    {
      source: 'topic',
      scopeId: 'topic',
      itemType: 'question',
      itemIds: ['q1', 'q2', 'q3'],
      isShuffled: false,
    },
    'id',
    0,
  );
  return { ...session, ...overrides };
}

test('shuffles the key into every position', () => {
  const positions = range(40).map((seed) =>
    orderChoices(createQuestion(), String(seed)).indexOf('Key'),
  );

  expect(new Set(positions)).toEqual(new Set([0, 1, 2, 3]));
});

test('keeps the order of fixed choices in a shuffled quiz', () => {
  expect(
    orderChoices(
      createQuestion({ choices: ['ア', 'イ', 'ウ', 'エ'], hasFixedOrder: true }),
      'seed',
    ),
  ).toEqual(['ア', 'イ', 'ウ', 'エ']);
});

test.each([
  ['Key', { chosenIndex: 1, isCorrect: true }],
  ['Distractor C', { chosenIndex: 3, isCorrect: false }],
  [null, { chosenIndex: null, isCorrect: false }],
])('grades the choice %s by its unshuffled index', (choice, expected) => {
  expect(gradeChoice(createQuestion(), choice)).toEqual(expected);
});

test('stays on the same item when an earlier one is removed', () => {
  const session = createSession({ currentIndex: 2, verdicts: [true, false] });

  expect(pruneSession(session, (id) => id !== 'q1')).toMatchObject({
    itemIds: ['q2', 'q3'],
    currentIndex: 1,
    verdicts: [false],
  });
});

test('finishes when every remaining item is removed', () => {
  expect(
    pruneSession(createSession({ currentIndex: 1, verdicts: [true] }), (id) => id === 'q1').state,
  ).toBe('finished');
});

test('matches only the unanswered and wrong questions when asked to', () => {
  const options = { length: 'all', order: 'sequential', isUnsolvedOnly: true } as const;

  expect(
    listMatchingIds(['q1', 'q2', 'q3'], options, createAnswers({ q1: true, q2: false })),
  ).toEqual(['q2', 'q3']);
});
