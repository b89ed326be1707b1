import {
  type Question,
  questionSchema,
  subjectSchema,
  topicSchema,
} from '@konin-biyori/api-contract';

import type { CatalogSubject, CatalogTopic } from '../catalog';
import type { AttemptRecord } from '../progressRecords';
import { summarizeRecords } from '../progressSummary';

export function createSubject(overrides: Partial<CatalogSubject> = {}): CatalogSubject {
  const subject = subjectSchema.parse({
    id: 'subject',
    name: 'Subject',
    plan: 'exam',
    sortOrder: 1,
    isActive: true,
    icon: 'book',
    color: 'blue',
  });
  return { ...subject, topics: [], wordDays: [], wordIds: [], pageIds: [], ...overrides };
}

export function createTopic(overrides: Partial<CatalogTopic> = {}): CatalogTopic {
  const topic = topicSchema.parse({
    id: 'topic',
    subjectId: 'subject',
    name: 'Topic',
    level: 'exam',
    sortOrder: 1,
    isActive: true,
    examSections: [1],
  });
  return { ...topic, questionIds: [], ...overrides };
}

export function createQuestion(overrides: Partial<Question> = {}): Question {
  const question = questionSchema.parse({
    id: 'question',
    topicId: 'topic',
    sortOrder: 1,
    format: 'exam',
    stem: 'Stem',
    choices: ['Distractor A', 'Key', 'Distractor B', 'Distractor C'],
    correctIndex: 1,
    explanation: 'Explanation',
    updatedAt: '2027-01-01T00:00:00.000Z',
  });
  return { ...question, ...overrides };
}

export function createAttemptRecord(overrides: Partial<AttemptRecord> = {}): AttemptRecord {
  return {
    type: 'attempt',
    id: 'attempt',
    itemId: 'q1',
    itemType: 'question',
    isCorrect: true,
    chosenIndex: 0,
    localDate: '2027-01-08',
    time: 1,
    isLocal: true,
    ...overrides,
  };
}

/** The answer states after one Attempt on each item, on 2027-01-08. */
export function createAnswers(verdicts: Record<string, boolean>) {
  return summarizeRecords(
    Object.entries(verdicts).map(([itemId, isCorrect]) =>
      createAttemptRecord({ itemId, isCorrect }),
    ),
  ).answers;
}
