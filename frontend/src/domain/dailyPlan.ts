import * as z from 'zod';

import { addDays } from './calendar';
import type { WordDay } from './catalog';
import type { ProgressSummary } from './progressSummary';

export const dailyPlanSchema = z.object({
  startDate: z.string(),
  currentDay: z.number(),
  completedDays: z.array(z.number()),
  /** The date on which `currentDay` opened. */
  openedDate: z.string(),
  lastCompletedDate: z.string().nullable(),
  /** Only marks made after this time count. It is 0 until the plan is restarted. */
  restartedAt: z.number(),
});
export type DailyPlan = z.infer<typeof dailyPlanSchema>;

export type PlanContext = { days: WordDay[]; answers: ProgressSummary['answers']; today: string };

export function listUnmarkedIds(
  { wordIds }: WordDay,
  answers: PlanContext['answers'],
  restartedAt: number,
): string[] {
  return wordIds.filter((id) => (answers.get(id)?.answeredAt ?? 0) <= restartedAt);
}

/** Starts at the first day with an unmarked word. */
export function createDailyPlan({ days, answers, today }: PlanContext, restartedAt = 0): DailyPlan {
  const openDay = days.find((day) => listUnmarkedIds(day, answers, restartedAt).length > 0);
  const completedDays = days
    .map(({ dayIndex }) => dayIndex)
    .filter((dayIndex) => dayIndex < (openDay?.dayIndex ?? Infinity));
  const currentDay = openDay?.dayIndex ?? completedDays.at(-1) ?? 1;
  return {
    startDate: today,
    openedDate: today,
    currentDay,
    completedDays,
    lastCompletedDate: null,
    restartedAt,
  };
}

/** Opens the next day on a date after the last completion. A day that lost all its words is skipped. */
function openNextDay(plan: DailyPlan, { days, today }: PlanContext): DailyPlan {
  const nextDay = days.find(({ dayIndex }) => !plan.completedDays.includes(dayIndex));
  if (!nextDay || nextDay.dayIndex === plan.currentDay || today <= (plan.lastCompletedDate ?? ''))
    return plan;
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
  return completeCurrentDay(openNextDay(plan, context), context);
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
