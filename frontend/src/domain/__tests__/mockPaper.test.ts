import type { ExamSection, Question } from '@konin-biyori/api-contract';
import { expect, test } from 'vitest';

import { createMockPaper, halveSections, selectSections } from '../mockPaper';
import { createSeededRandom } from '../random';
import { createQuestion, createTopic } from './factories';

function createSection(overrides: Partial<ExamSection>): ExamSection {
  return {
    number: 1,
    name: 'Section',
    questionCount: 1,
    points: 100,
    choiceGroup: null,
    ...overrides,
  };
}

function drawPaper(questionCount: number, questions: Partial<Question>[]) {
  return createMockPaper({
    sections: [createSection({ questionCount })],
    topics: [createTopic()],
    questions: questions.map(createQuestion),
    isAnswered: (id) => id === 'answered',
    getRandom: createSeededRandom('seed'),
  });
}

test("spreads a section's points over its questions", () => {
  expect(drawPaper(3, [{ id: 'a' }, { id: 'b' }, { id: 'c' }]).map(({ points }) => points)).toEqual(
    [33, 33, 34],
  );
});

test('prefers an unseen question', () => {
  expect(drawPaper(1, [{ id: 'answered' }, { id: 'unseen', format: 'quick' }])).toMatchObject([
    { questionId: 'unseen' },
  ]);
});

test("prefers the paper's own formats", () => {
  expect(drawPaper(1, [{ id: 'quick', format: 'quick' }, { id: 'exam' }])).toMatchObject([
    { questionId: 'exam' },
  ]);
});

test("keeps a passage's questions together and in order", () => {
  const paper = drawPaper(4, [
    { id: 'p1', passageId: 'passage' },
    { id: 'a' },
    { id: 'b' },
    { id: 'p2', passageId: 'passage' },
  ]);

  expect(paper.map(({ questionId }) => questionId).join()).toContain('p1,p2');
});

test('keeps the chosen section of each pair', () => {
  const sections = [1, 2, 3, 4].map((number) =>
    createSection({ number, choiceGroup: Math.ceil(number / 2) }),
  );

  expect(selectSections(sections, [2]).map(({ number }) => number)).toEqual([2, 3]);
});

test('halves the whole paper, not each section', () => {
  const sections = [3, 3, 3, 3].map((questionCount) => createSection({ questionCount }));

  expect(halveSections(sections).map(({ questionCount }) => questionCount)).toEqual([2, 1, 2, 1]);
});
