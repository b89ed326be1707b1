import type { Question } from '@konin-biyori/api-contract';
import { xor } from 'es-toolkit';

import {
  getDurationMinutes,
  gradeItems,
  type MockExam,
  mockExamSchema,
  sumPoints,
} from '@/domain/mockExam';
import { PersistedCollection } from '@/storage/PersistedCollection';
import type { SyncContext } from '@/sync/context';

import type { ProgressStore } from './progressStore';

/** Keeps each subject's latest paper. A paper is submitted once a mock result has its id. */
export function createMockExamStore({ writes, services }: SyncContext, progress: ProgressStore) {
  const exams = new PersistedCollection(writes, 'mock-exam/', mockExamSchema);

  return {
    exams,

    startExam(paper: Pick<MockExam, 'subjectId' | 'isHalfLength' | 'items'>): void {
      exams.set(paper.subjectId, {
        ...paper,
        id: services.createUuid(),
        choices: {},
        flaggedIds: [],
        currentIndex: 0,
        startedAt: progress.getTimestamp(),
        deadline: services.clock.getNow() + getDurationMinutes(paper.isHalfLength) * 60_000,
      });
    },

    selectChoice(subjectId: string, questionId: string, choice: string): void {
      exams.update(subjectId, (exam) => ({
        ...exam,
        choices: { ...exam.choices, [questionId]: choice },
      }));
    },

    toggleFlag(subjectId: string, questionId: string): void {
      exams.update(subjectId, (exam) => ({
        ...exam,
        flaggedIds: xor(exam.flaggedIds, [questionId]),
      }));
    },

    showQuestion(subjectId: string, currentIndex: number): void {
      exams.update(subjectId, (exam) => ({ ...exam, currentIndex }));
    },

    /** Records an Attempt for each answered question, and the score. A repeat changes nothing. */
    submitExam(exam: MockExam, questions: Question[]): void {
      const { id, subjectId, isHalfLength } = exam;
      if (progress.getSummary().mockResults.has(id)) return;
      const items = gradeItems(exam, questions);
      for (const { questionId, chosenIndex, isCorrect } of items) {
        if (chosenIndex !== null)
          progress.recordAttempt({
            itemId: questionId,
            itemType: 'question',
            chosenIndex,
            isCorrect,
          });
      }
      progress.recordMockResult({ id, subjectId, isHalfLength, score: sumPoints(items).score });
    },
  };
}
