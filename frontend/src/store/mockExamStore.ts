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

import type { ContentStore } from './contentStore';
import type { ProgressStore } from './progressStore';

/** Keeps each subject's latest paper. A paper is submitted once a mock result has its id. */
export function createMockExamStore(
  { writes, services }: SyncContext,
  content: ContentStore,
  progress: ProgressStore,
) {
  const exams = new PersistedCollection(writes, 'mock-exam/', mockExamSchema);
  const isSubmitted = ({ id }: MockExam) => progress.getSummary().mockResults.has(id);

  /** Records an Attempt for each answered question, and the score. A repeat changes nothing. */
  function submitExam(exam: MockExam, questions: Question[]): void {
    const { id, subjectId, isHalfLength, localDate } = exam;
    if (isSubmitted(exam) || exams.get(subjectId)?.id !== id) return;
    const items = gradeItems(exam, questions);
    for (const { questionId: itemId, chosenIndex, isCorrect } of items) {
      if (chosenIndex === null) continue;
      progress.recordAttempt({ itemId, itemType: 'question', chosenIndex, isCorrect }, localDate);
    }
    progress.recordMockResult({
      id,
      subjectId,
      isHalfLength,
      localDate,
      score: sumPoints(items).score,
    });
  }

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
        localDate: services.clock.getToday(),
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

    submitExam,

    /** A paper is submitted at its deadline, whether or not its screen is open. */
    async submitExpiredExams(): Promise<void> {
      const release = content.state.getState().content?.release;
      for (const exam of Object.values(exams.state.getState())) {
        if (!release || isSubmitted(exam) || services.clock.getNow() < exam.deadline) continue;
        submitExam(
          exam,
          await release.readRows(
            'questions',
            exam.items.map(({ questionId }) => questionId),
          ),
        );
      }
    },
  };
}
