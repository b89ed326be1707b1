import { router } from 'expo-router';

import {
  getSessionKey,
  pruneSession,
  type QuizRequest,
  type QuizSession,
} from '@/domain/quizSession';
import { useStores } from '@/store/StoresContext';

import { useContent, useItemAccess } from './useContent';
import { useFocusedStore } from './useFocusedStore';

export function openQuiz(session: Pick<QuizSession, 'source' | 'scopeId'>): void {
  router.navigate(`/quiz/${getSessionKey(session)}`);
}

export function useQuizLauncher() {
  const { quizzes } = useStores();
  return function startQuiz(request: QuizRequest): void {
    quizzes.startSession(request);
    openQuiz(request);
  };
}

/** The sessions of `source` that can be resumed, as they will resume, newest first. */
export function useSavedQuizzes(source: QuizSession['source']): QuizSession[] {
  const sessions = useFocusedStore(useStores().quizzes.sessions.state, (state) => state);
  const canOpenItem = useItemAccess(useContent().catalog);
  return Object.values(sessions)
    .filter((session) => session.source === source)
    .map((session) => pruneSession(session, canOpenItem))
    .filter(({ state }) => state === 'active')
    .sort((first, second) => second.startedAt - first.startedAt);
}
