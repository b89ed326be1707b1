import { range } from 'es-toolkit';

import { fromDayNumber, toDayNumber } from './calendar';
import type { ProgressSummary } from './progressSummary';

type DailyCounts = ProgressSummary['dailyCounts'];

/** A streak that reached yesterday still stands until today ends. */
export function calculateStreak(dailyCounts: DailyCounts, today: string) {
  const yesterday = toDayNumber(today) - 1;
  const days = [...dailyCounts.keys()].sort((first, second) => first - second);
  let currentDays = 0;
  let longestDays = 0;
  let runLength = 0;
  for (const day of days) {
    runLength = dailyCounts.has(day - 1) ? runLength + 1 : 1;
    longestDays = Math.max(longestDays, runLength);
    // After a move to an earlier time zone, the current run can end later than today.
    const runStart = day - runLength + 1;
    if (day >= yesterday && runStart <= yesterday + 2) {
      currentDays = Math.max(currentDays, runLength);
    }
  }
  return { currentDays, longestDays, totalDays: days.length };
}

type DailyCount = { date: string; count: number };

/** The answer counts of the `dayCount` days that end today, oldest first. */
export function listRecentCounts(
  dailyCounts: DailyCounts,
  today: string,
  dayCount: number,
): DailyCount[] {
  const endDay = toDayNumber(today) + 1;
  return range(endDay - dayCount, endDay).map((day) => ({
    date: fromDayNumber(day),
    count: dailyCounts.get(day) ?? 0,
  }));
}
