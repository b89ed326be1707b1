import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { getSessionKey, type QuizSession } from '@/domain/quizSession';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useStores } from '@/store/StoresContext';

/** Adds the time spent on each item to the session. Time on another screen or app is left out. */
export function useActiveTime(session: QuizSession): void {
  const { quizzes, services } = useStores();
  const isFocused = useIsFocused();
  const isRunning = useIsForeground() && isFocused;
  const sessionKey = getSessionKey(session);

  useEffect(() => {
    if (!isRunning) return;
    const startTime = services.clock.getNow();
    return () =>
      quizzes.addActiveTime(sessionKey, Math.max(0, services.clock.getNow() - startTime));
  }, [isRunning, quizzes, services, session.currentIndex, sessionKey]);
}
