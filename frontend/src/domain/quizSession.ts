import type { Question } from '@konin-biyori/api-contract';
import * as z from 'zod';

import { createSeededRandom, shuffleItems } from './random';

/** A run of questions or word cards, answered in order. */
export const quizSessionSchema = z.object({
  id: z.string(),
  source: z.enum(['topic', 'review', 'daily', 'words', 'recommended']),
  /** What the session is over, such as a topic id. One session is kept per source and scope. */
  scopeId: z.string(),
  itemType: z.enum(['question', 'word']),
  itemIds: z.array(z.string()),
  isShuffled: z.boolean(),
  /** The topic's percentage when a topic quiz started. */
  initialPercent: z.number().optional(),
  currentIndex: z.number(),
  /** Whether each answered item was right, in the order of `itemIds`. */
  verdicts: z.array(z.boolean()),
  /** The choice made on the current question. It is text, since an update can reorder choices. */
  currentChoice: z.string().nullable(),
  startedAt: z.number(),
  activeTimeMs: z.number(),
  state: z.enum(['active', 'finished', 'abandoned']),
});
export type QuizSession = z.infer<typeof quizSessionSchema>;

export type QuizRequest = Pick<
  QuizSession,
  'source' | 'scopeId' | 'itemType' | 'itemIds' | 'isShuffled' | 'initialPercent'
>;

export function getSessionKey({
  source,
  scopeId,
}: Pick<QuizSession, 'source' | 'scopeId'>): string {
  return `${source}~${scopeId}`;
}

export function createQuizSession(
  request: QuizRequest,
  id: string,
  startedAt: number,
): QuizSession {
  return {
    ...request,
    id,
    startedAt,
    currentIndex: 0,
    verdicts: [],
    currentChoice: null,
    activeTimeMs: 0,
    state: 'active',
  };
}

export function isCurrentAnswered({ verdicts, currentIndex }: QuizSession): boolean {
  return verdicts.length > currentIndex;
}

export function answerCurrent(
  session: QuizSession,
  choice: string | null,
  isCorrect: boolean,
): QuizSession {
  return { ...session, verdicts: [...session.verdicts, isCorrect], currentChoice: choice };
}

/** Moves to the first unanswered item, or finishes when there is none. */
export function advanceSession(session: QuizSession): QuizSession {
  const currentIndex = session.verdicts.length;
  const state = currentIndex < session.itemIds.length ? session.state : 'finished';
  return { ...session, currentIndex, currentChoice: null, state };
}

/** Drops the items that are no longer available, and stays on the same item if it remains. */
export function pruneSession(
  session: QuizSession,
  isAvailable: (itemId: string) => boolean,
): QuizSession {
  const availability = session.itemIds.map(isAvailable);
  if (availability.every(Boolean)) return session;
  const pruned = {
    ...session,
    itemIds: session.itemIds.filter((_, index) => availability[index]),
    verdicts: session.verdicts.filter((_, index) => availability[index]),
    currentIndex: availability.slice(0, session.currentIndex).filter(Boolean).length,
  };
  return availability[session.currentIndex] ? pruned : advanceSession(pruned);
}

/** The choices as displayed. The same `seed` gives the same order; null keeps the written order. */
export function orderChoices(
  { id, choices, hasFixedOrder }: Question,
  seed: string | null,
): string[] {
  return seed === null || hasFixedOrder
    ? choices
    : shuffleItems(choices, createSeededRandom(id + seed));
}

/** Maps a displayed choice back to its unshuffled index. A null `choice` is "I don't know". */
export function gradeChoice({ choices, correctIndex }: Question, choice: string | null) {
  const index = choice === null ? -1 : choices.indexOf(choice);
  return { chosenIndex: index === -1 ? null : index, isCorrect: index === correctIndex };
}
