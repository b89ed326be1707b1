import { expect, test } from 'vitest';

import { toDayNumber } from '../calendar';
import { calculateStreak, listRecentCounts } from '../streak';

function createDailyCounts(...dates: string[]) {
  return new Map(dates.map((date) => [toDayNumber(date), 1]));
}

test.each([
  ['2027-01-09', 2],
  ['2027-01-10', 2],
  ['2027-01-11', 0],
])('regression 2: after answers on 01-08 and 01-09 the streak on %s is %i', (today, expected) => {
  expect(calculateStreak(createDailyCounts('2027-01-08', '2027-01-09'), today).currentDays).toBe(
    expected,
  );
});

test('keeps the streak when the date moves back', () => {
  expect(
    calculateStreak(createDailyCounts('2027-01-08', '2027-01-09', '2027-01-10'), '2027-01-09')
      .currentDays,
  ).toBe(3);
});

test('does not count answers from a clock that was set far ahead', () => {
  expect(calculateStreak(createDailyCounts('2028-01-08'), '2027-01-08').currentDays).toBe(0);
});

test('reports the longest run and the total days', () => {
  expect(
    calculateStreak(createDailyCounts('2026-12-31', '2027-01-01', '2027-01-08'), '2027-01-08'),
  ).toEqual({ currentDays: 1, longestDays: 2, totalDays: 3 });
});

test('fills the days without answers with zero', () => {
  expect(listRecentCounts(createDailyCounts('2027-02-28'), '2027-03-01', 2)).toEqual([
    { date: '2027-02-28', count: 1 },
    { date: '2027-03-01', count: 0 },
  ]);
});
