import { sortBy } from 'es-toolkit';

import { type CatalogSubject, type CatalogTopic, listQuestionIds } from './catalog';
import type { ProgressSummary } from './progressSummary';

export type Score = {
  itemCount: number;
  correctCount: number;
  wrongCount: number;
  percent: number;
};

type Answers = ProgressSummary['answers'];

/** Rounds down, and multiplies first so that 29 of 100 is 29. */
export function calculatePercent(part: number, whole: number): number {
  return whole === 0 ? 0 : Math.floor((part * 100) / whole);
}

export function calculateScore(itemIds: string[], answers: Answers): Score {
  let correctCount = 0;
  let wrongCount = 0;
  for (const itemId of itemIds) {
    const lastCorrect = answers.get(itemId)?.lastCorrect;
    if (lastCorrect === true) correctCount += 1;
    if (lastCorrect === false) wrongCount += 1;
  }
  return {
    itemCount: itemIds.length,
    correctCount,
    wrongCount,
    percent: calculatePercent(correctCount, itemIds.length),
  };
}

/** Counts words and questions. An exam subject leaves out its extra topics. */
export function calculateSubjectScore(subject: CatalogSubject, answers: Answers): Score {
  const topics = subject.topics.filter(({ level }) => subject.plan !== 'exam' || level !== 'extra');
  return calculateScore([...listQuestionIds({ topics }), ...subject.wordIds], answers);
}

/** The topics that have wrong answers, most wrong answers first. */
export function listWeakTopics(topics: CatalogTopic[], answers: Answers) {
  const scoredTopics = topics
    .filter(({ level }) => level !== 'extra')
    .map((topic) => ({ topic, ...calculateScore(topic.questionIds, answers) }))
    .filter(({ wrongCount }) => wrongCount > 0);
  return sortBy(scoredTopics, [({ wrongCount }) => -wrongCount, 'percent']);
}
