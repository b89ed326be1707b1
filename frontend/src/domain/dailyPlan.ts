import { isEqual } from 'es-toolkit';
import * as z from 'zod';

import { addDays } from './calendar';
import type { WordDay } from './catalog';
import type { ProgressSummary } from './progressSummary';

/** A date further ahead than this came from a wrong clock, and is not waited for. */
const MAX_FUTURE_DAY_COUNT = 7;

export const dailyPlanSchema = z.object({
  startDate: z.string(),
  currentDay: z.number(),
  completedDays: z.array(z.number()),
  /** The date on which `currentDay` opened. */
  openedDate: z.string(),
  lastCompletedDate: z.string().nullable(),
  /** The time of the first card run or of the restart. */
  startedAt: z.number(),
  /** Only marks made after this time count. It is 0 until the plan is restarted. */
  restartedAt: z.number(),
});
export type DailyPlan = z.infer<typeof dailyPlanSchema>;

export type PlanContext = {
  days: WordDay[];
  answers: ProgressSummary['answers'];
  today: string;
  now: number;
};

export function listUnmarkedIds(
  { wordIds }: WordDay,
  answers: PlanContext['answers'],
  restartedAt: number,
): string[] {
  return wordIds.filter((id) => (answers.get(id)?.answeredAt ?? 0) <= restartedAt);
}

/** Starts at the first day with an unmarked word. */
export function createDailyPlan(
  { days, answers, today, now }: PlanContext,
  restartedAt = 0,
): DailyPlan {
  const openDay = days.find((day) => listUnmarkedIds(day, answers, restartedAt).length > 0);
  const completedDays = days
    .map(({ dayIndex }) => dayIndex)
    .filter((dayIndex) => dayIndex < (openDay?.dayIndex ?? Infinity));
  const currentDay = openDay?.dayIndex ?? completedDays.at(-1) ?? 1;
  return {
    startDate: today,
    startedAt: now,
    openedDate: today,
    currentDay,
    completedDays,
    lastCompletedDate: null,
    restartedAt,
  };
}

function correctFutureDates(plan: DailyPlan, { today, now }: PlanContext): DailyPlan {
  const latestDate = addDays(today, MAX_FUTURE_DAY_COUNT);
  const correctDate = (date: string) => (date > latestDate ? today : date);
  const corrected = {
    ...plan,
    openedDate: correctDate(plan.openedDate),
    lastCompletedDate: plan.lastCompletedDate && correctDate(plan.lastCompletedDate),
    restartedAt: Math.min(plan.restartedAt, now - 1),
  };
  return isEqual(corrected, plan) ? plan : corrected;
}

/** Opens the next day on a date after the last completion. A day that lost all its words is skipped. */
function openNextDay(plan: DailyPlan, { days, today }: PlanContext): DailyPlan {
  const nextDay = days.find(({ dayIndex }) => !plan.completedDays.includes(dayIndex));
  if (!nextDay || nextDay.dayIndex === plan.currentDay || today <= (plan.lastCompletedDate ?? '')) {
    return plan;
  }
  return { ...plan, currentDay: nextDay.dayIndex, openedDate: today };
}

function completeCurrentDay(plan: DailyPlan, { days, answers, today }: PlanContext): DailyPlan {
  const day = days.find(({ dayIndex }) => dayIndex === plan.currentDay);
  if (!day || plan.completedDays.includes(day.dayIndex)) return plan;
  if (listUnmarkedIds(day, answers, plan.restartedAt).length > 0) return plan;
  // A clock that moved back must not let a second day open on `openedDate`.
  const lastCompletedDate = today > plan.openedDate ? today : plan.openedDate;
  return { ...plan, completedDays: [...plan.completedDays, day.dayIndex], lastCompletedDate };
}

/** Applies the pacing rules. Returns `plan` itself when nothing changes. */
export function updateDailyPlan(plan: DailyPlan, context: PlanContext): DailyPlan {
  return completeCurrentDay(openNextDay(correctFutureDates(plan, context), context), context);
}

export function getDayStatus({ completedDays, currentDay }: DailyPlan, dayIndex: number) {
  if (completedDays.includes(dayIndex)) return 'done';
  return dayIndex === currentDay ? 'current' : 'locked';
}

export function isPlanFinished({ completedDays }: DailyPlan, days: WordDay[]): boolean {
  return days.every(({ dayIndex }) => completedDays.includes(dayIndex));
}

/** Null while the current day is unfinished. */
export function getNextOpeningDate(plan: DailyPlan): string | null {
  const isWaiting = getDayStatus(plan, plan.currentDay) === 'done';
  return isWaiting && plan.lastCompletedDate ? addDays(plan.lastCompletedDate, 1) : null;
}
