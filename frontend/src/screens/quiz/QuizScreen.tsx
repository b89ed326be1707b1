import { useLocalSearchParams } from 'expo-router';
import { useStore } from 'zustand';

import { LockedState, NotFoundState } from '@/components/AccessGate';
import { PendingContent } from '@/components/PendingContent';
import type { QuizSession } from '@/domain/quizSession';
import { QuizResult } from '@/screens/result/QuizResult';
import { useStores } from '@/store/StoresContext';

import { QuestionRun } from './QuestionRun';
import { useQuizItems } from './useQuizItems';
import { WordRun } from './WordRun';

function OpenQuiz({ session }: { session: QuizSession }) {
  const { isLocked, query } = useQuizItems(session);
  if (isLocked) return <LockedState />;
  if (!query.data) return <PendingContent query={query} />;

  const items = query.data;
  const itemId = session.itemIds[session.currentIndex] ?? '';
  const question = items.questions[itemId];
  const word = items.words[itemId];
  if (question) return <QuestionRun session={session} question={question} items={items} />;
  if (word) return <WordRun session={session} word={word} />;
  return session.verdicts.length > 0 ? (
    <QuizResult session={session} items={items} />
  ) : (
    <NotFoundState />
  );
}

/** A session from its first item to its result. */
export function QuizScreen() {
  const { sessionKey } = useLocalSearchParams<{ sessionKey: string }>();
  const session = useStore(useStores().quizzes.sessions.state, (sessions) => sessions[sessionKey]);
  return session ? <OpenQuiz key={session.id} session={session} /> : <NotFoundState />;
}
