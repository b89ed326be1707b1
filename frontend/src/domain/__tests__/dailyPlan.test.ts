import { expect, test } from 'vitest';

import {
  createDailyPlan,
  type DailyPlan,
  isPlanFinished,
  type PlanContext,
  updateDailyPlan,
} from '../dailyPlan';
import { createAnswers } from './factories';

// Day 3 has no words.
const DAYS = [
  { dayIndex: 1, wordIds: ['a', 'b'] },
  { dayIndex: 2, wordIds: ['c'] },
  { dayIndex: 4, wordIds: ['d'] },
];

function createContext(today: string, markedIds: string): PlanContext {
  return {
    days: DAYS,
    today,
    now: 1000,
    answers: createAnswers(Object.fromEntries([...markedIds].map((id) => [id, false]))),
  };
}

/** Begins a plan on 01-08, and updates it with each date and the words marked by then. */
function followPlan(...steps: [today: string, markedIds: string][]): DailyPlan {
  return steps.reduce(
    (plan, step) => updateDailyPlan(plan, createContext(...step)),
    createDailyPlan(createContext('2027-01-08', '')),
  );
}

test('stays on a completed day until the date changes', () => {
  expect(followPlan(['2027-01-08', 'ab'], ['2027-01-08', 'ab'])).toMatchObject({
    currentDay: 1,
    completedDays: [1],
  });
});

test('opens the next day on the next date', () => {
  expect(followPlan(['2027-01-08', 'ab'], ['2027-01-09', 'ab']).currentDay).toBe(2);
});

test('stays on a day that has an unmarked word', () => {
  expect(followPlan(['2027-01-08', 'a'], ['2027-01-09', 'a'])).toMatchObject({
    currentDay: 1,
    completedDays: [],
  });
});

test('skips no day after missed dates', () => {
  expect(followPlan(['2027-01-08', 'ab'], ['2027-02-01', 'ab']).currentDay).toBe(2);
});

test('advances one day per date even if later words are marked', () => {
  expect(
    followPlan(['2027-01-08', 'abcd'], ['2027-01-09', 'abcd'], ['2027-01-09', 'abcd']).currentDay,
  ).toBe(2);
});

test('passes over a day without words', () => {
  expect(
    followPlan(['2027-01-08', 'ab'], ['2027-01-09', 'abc'], ['2027-01-10', 'abc']).currentDay,
  ).toBe(4);
});

test('opens nothing when the clock moves back', () => {
  expect(followPlan(['2027-01-08', 'ab'], ['2027-01-07', 'ab']).currentDay).toBe(1);
});

test('does not open two days on one date when the clock moves back and forth', () => {
  expect(
    followPlan(
      ['2027-01-08', 'ab'],
      ['2027-01-09', 'ab'],
      ['2027-01-08', 'abc'],
      ['2027-01-09', 'abc'],
    ).currentDay,
  ).toBe(2);
});

test('starts a new phone at the first day with an unmarked word', () => {
  expect(createDailyPlan(createContext('2027-01-08', 'abd'))).toMatchObject({
    currentDay: 2,
    completedDays: [1],
  });
});

test('is finished after the last day', () => {
  expect(
    isPlanFinished(
      followPlan(['2027-01-08', 'ab'], ['2027-01-09', 'abc'], ['2027-01-10', 'abcd']),
      DAYS,
    ),
  ).toBe(true);
});

test('ignores the earlier marks after a restart', () => {
  expect(createDailyPlan(createContext('2027-01-11', 'abcd'), 2)).toMatchObject({
    currentDay: 1,
    completedDays: [],
  });
});

test('does not wait for a completion date from a clock that was a year ahead', () => {
  expect(
    followPlan(['2028-01-08', 'ab'], ['2027-01-08', 'ab'], ['2027-01-09', 'ab']).currentDay,
  ).toBe(2);
});
