import type { Question } from '@konin-biyori/api-contract';
import { sumBy } from 'es-toolkit';
import * as z from 'zod';

import { gradeChoice } from './quizSession';
import { calculatePercent } from './scores';

/** The commonly quoted pass line. MEXT publishes none. */
export const UNOFFICIAL_PASS_SCORE = 40;

const mockItemSchema = z.object({
  questionId: z.string(),
  sectionNumber: z.number(),
  points: z.number(),
});
export type MockItem = z.infer<typeof mockItemSchema>;

export const mockExamSchema = z.object({
  id: z.string(),
  subjectId: z.string(),
  isHalfLength: z.boolean(),
  items: z.array(mockItemSchema),
  /** The text of the chosen choice, by question id. */
  choices: z.record(z.string(), z.string()),
  flaggedIds: z.array(z.string()),
  currentIndex: z.number(),
  startedAt: z.number(),
  /** The date on which the paper was started, which its Attempts and score count towards. */
  localDate: z.string(),
  /** The device time at which the paper is submitted, whether or not the app stayed open. */
  deadline: z.number(),
});
export type MockExam = z.infer<typeof mockExamSchema>;

export type GradedItem<Row = Question> = MockItem &
  ReturnType<typeof gradeChoice> & { question: Row };

export function getDurationMinutes(isHalfLength: boolean): number {
  return isHalfLength ? 25 : 50;
}

/** Never more than the full duration, even if the clock moves back. */
export function getRemainingSeconds({ deadline, isHalfLength }: MockExam, now: number): number {
  return Math.min(
    getDurationMinutes(isHalfLength) * 60,
    Math.max(0, Math.ceil((deadline - now) / 1000)),
  );
}

/** Leaves out the items whose question was removed. */
export function gradeItems<Row extends Question>(
  { items, choices }: MockExam,
  questions: Row[],
): GradedItem<Row>[] {
  return items.flatMap((item) => {
    const question = questions.find(({ id }) => id === item.questionId);
    return question
      ? { ...item, question, ...gradeChoice(question, choices[question.id] ?? null) }
      : [];
  });
}

export function sumPoints(items: GradedItem[]) {
  const earnedPoints = sumBy(items, ({ isCorrect, points }) => (isCorrect ? points : 0));
  const totalPoints = sumBy(items, ({ points }) => points);
  return { earnedPoints, totalPoints, score: calculatePercent(earnedPoints, totalPoints) };
}
