import type { Word } from '@konin-biyori/api-contract';
import { useQuery } from '@tanstack/react-query';
import { keyBy } from 'es-toolkit';
import { useLayoutEffect, useState } from 'react';

import type { Catalog } from '@/domain/catalog';
import { getSessionKey, pruneSession, type QuizSession } from '@/domain/quizSession';
import {
  type QuestionWithPassage,
  readQuestions,
  useContent,
  useItemAccess,
} from '@/hooks/useContent';
import type { Content } from '@/store/contentStore';
import { useStores } from '@/store/StoresContext';

export type QuizItems = {
  catalog: Catalog;
  questions: Record<string, QuestionWithPassage>;
  words: Record<string, Word>;
};

async function readItems(
  { catalog, release }: Content,
  { itemIds }: QuizSession,
): Promise<QuizItems> {
  return {
    catalog,
    questions: keyBy(await readQuestions(release, itemIds), ({ id }) => id),
    words: keyBy(await release.readRows('words', itemIds), ({ id }) => id),
  };
}

/** Reads a session's items once, so that a content update does not change an open quiz. */
export function useQuizItems(session: QuizSession) {
  const { sessions } = useStores().quizzes;
  const [content] = useState(useContent());
  const canOpenItem = useItemAccess(content.catalog);
  const sessionKey = getSessionKey(session);
  // A wholly locked session is kept as it is, for when the plan is active again.
  const isLocked =
    !session.itemIds.some(canOpenItem) && session.itemIds.some(content.catalog.locate);

  useLayoutEffect(() => {
    if (!isLocked) sessions.update(sessionKey, (current) => pruneSession(current, canOpenItem));
  }, [canOpenItem, isLocked, sessionKey, sessions]);

  return {
    isLocked,
    query: useQuery({
      queryKey: ['quiz', session.id, content.release.releaseId],
      queryFn: () => readItems(content, session),
    }),
  };
}
