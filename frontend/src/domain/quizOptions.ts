import * as z from 'zod';

import type { ProgressSummary } from './progressSummary';
import { type RandomSource, shuffleItems } from './random';

export const quizOptionsSchema = z.object({
  length: z.enum(['10', '20', 'all']),
  order: z.enum(['sequential', 'shuffled']),
  isUnsolvedOnly: z.boolean(),
});
export type QuizOptions = z.infer<typeof quizOptionsSchema>;

export function listMatchingIds(
  questionIds: string[],
  { isUnsolvedOnly }: QuizOptions,
  answers: ProgressSummary['answers'],
): string[] {
  return questionIds.filter((id) => !isUnsolvedOnly || !answers.get(id)?.lastCorrect);
}

export function getQuizLength(matchingCount: number, { length }: QuizOptions): number {
  return length === 'all' ? matchingCount : Math.min(matchingCount, Number(length));
}

export function selectQuizIds(
  matchingIds: string[],
  options: QuizOptions,
  getRandom: RandomSource,
): string[] {
  const orderedIds =
    options.order === 'shuffled' ? shuffleItems(matchingIds, getRandom) : matchingIds;
  return orderedIds.slice(0, getQuizLength(matchingIds.length, options));
}
