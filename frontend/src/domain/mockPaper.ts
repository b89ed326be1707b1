import type { ExamSection, Question } from '@konin-biyori/api-contract';
import { groupBy, meanBy, minBy, sumBy } from 'es-toolkit';

import type { CatalogTopic } from './catalog';
import type { MockItem } from './mockExam';
import { type RandomSource, shuffleItems } from './random';

/** What makes a group of questions a worse pick. A larger penalty outweighs the smaller ones. */
const PENALTY = { splitPassage: 1000, answered: 100, quickFormat: 10, repeatedTopic: 4 };

type PaperSource = {
  sections: ExamSection[];
  topics: CatalogTopic[];
  questions: Question[];
  isAnswered: (questionId: string) => boolean;
  getRandom: RandomSource;
};

/** Keeps one section of each choice group: the one in `chosenNumbers`, or else the group's first. */
export function selectSections(sections: ExamSection[], chosenNumbers: number[]): ExamSection[] {
  return sections.filter((section) => {
    if (section.choiceGroup === null) return true;
    const group = sections.filter(({ choiceGroup }) => choiceGroup === section.choiceGroup);
    return section === (group.find(({ number }) => chosenNumbers.includes(number)) ?? group[0]);
  });
}

/** Halves the paper's question count, rounding across sections, and keeps the points. */
export function halveSections(sections: ExamSection[]): ExamSection[] {
  const countHalf = (endIndex: number) =>
    Math.ceil(sumBy(sections.slice(0, endIndex), ({ questionCount }) => questionCount) / 2);
  return sections.map((section, index) => ({
    ...section,
    questionCount: Math.max(1, countHalf(index + 1) - countHalf(index)),
  }));
}

/** Draws `count` questions. A passage's questions are drawn as one group, and stay adjacent. */
function drawQuestions(
  pool: Question[],
  count: number,
  { isAnswered, getRandom }: PaperSource,
): Question[] {
  const groups = new Set(
    shuffleItems(Object.values(groupBy(pool, ({ id, passageId }) => passageId ?? id)), getRandom),
  );
  const drawn: Question[] = [];
  const getPenalty = (group: Question[]) =>
    PENALTY.splitPassage * Number(drawn.length + group.length > count) +
    meanBy(
      group,
      ({ id, format, topicId }) =>
        PENALTY.answered * Number(isAnswered(id)) +
        PENALTY.quickFormat * Number(format === 'quick') +
        PENALTY.repeatedTopic * drawn.filter((question) => question.topicId === topicId).length,
    );

  while (drawn.length < count) {
    const group = minBy([...groups], getPenalty);
    if (!group) break;
    groups.delete(group);
    drawn.push(...group.slice(0, count - drawn.length));
  }
  return drawn;
}

export function createMockPaper(source: PaperSource): MockItem[] {
  const items: MockItem[] = [];
  for (const { number, questionCount, points } of source.sections) {
    const topicIds = new Set(
      source.topics
        .filter(({ level, examSections }) => level === 'exam' && examSections.includes(number))
        .map(({ id }) => id),
    );
    const usedIds = new Set(items.map(({ questionId }) => questionId));
    const pool = source.questions.filter(
      ({ id, topicId }) => topicIds.has(topicId) && !usedIds.has(id),
    );
    const questions = drawQuestions(pool, questionCount, source);
    questions.forEach(({ id }, index) => {
      // The section's points are spread evenly; the last questions carry the remainder.
      items.push({
        questionId: id,
        sectionNumber: number,
        points: Math.floor((points + index) / questions.length),
      });
    });
  }
  return items;
}
