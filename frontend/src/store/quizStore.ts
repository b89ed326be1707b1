import type { Question } from '@konin-biyori/api-contract';

import {
  advanceSession,
  answerCurrent,
  createQuizSession,
  getSessionKey,
  gradeChoice,
  isCurrentAnswered,
  type QuizRequest,
  quizSessionSchema,
} from '@/domain/quizSession';
import { PersistedCollection } from '@/storage/PersistedCollection';
import type { SyncContext } from '@/sync/context';

import type { ProgressStore } from './progressStore';

export function createQuizStore({ writes, services }: SyncContext, progress: ProgressStore) {
  const sessions = new PersistedCollection(
    writes,
    'quiz/',
    quizSessionSchema,
    ({ state }) => state === 'active',
  );

  /** Ignores an answer unless `itemId` is the session's current, unanswered item. */
  function answerItem(
    sessionKey: string,
    itemId: string,
    choice: string | null,
    grade: ReturnType<typeof gradeChoice>,
  ): void {
    sessions.update(sessionKey, (session) => {
      if (session.itemIds[session.currentIndex] !== itemId || isCurrentAnswered(session)) {
        return session;
      }
      progress.recordAttempt({ itemId, itemType: session.itemType, ...grade });
      return answerCurrent(session, choice, grade.isCorrect);
    });
  }

  return {
    sessions,

    /** Replaces the session of the same source and scope, and returns its key. */
    startSession(request: QuizRequest): string {
      const sessionKey = getSessionKey(request);
      sessions.set(
        sessionKey,
        createQuizSession(request, services.createUuid(), progress.getTimestamp()),
      );
      return sessionKey;
    },

    answerQuestion(sessionKey: string, question: Question, choice: string | null): void {
      answerItem(sessionKey, question.id, choice, gradeChoice(question, choice));
    },

    markWord(sessionKey: string, wordId: string, isKnown: boolean): void {
      answerItem(sessionKey, wordId, null, { chosenIndex: null, isCorrect: isKnown });
      sessions.update(sessionKey, advanceSession);
    },

    advance: (sessionKey: string) => sessions.update(sessionKey, advanceSession),

    addActiveTime(sessionKey: string, durationMs: number): void {
      sessions.update(sessionKey, (session) => ({
        ...session,
        activeTimeMs: session.activeTimeMs + durationMs,
      }));
    },

    /** The session's Attempts stay. */
    abandonSession(sessionKey: string): void {
      sessions.update(sessionKey, (session) => ({ ...session, state: 'abandoned' }));
    },
  };
}
