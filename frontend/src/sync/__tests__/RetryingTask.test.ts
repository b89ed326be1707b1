import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { ApiError } from '@/api/client';

import { getRetryDelayMs, RetryingTask } from '../RetryingTask';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each([
  [1, 0, 2000],
  [1, 1, 4000],
  [3, 1, 16_000],
  [30, 1, 300_000],
])('after failure %i with jitter %i waits %i ms', (failureCount, jitter, expected) => {
  expect(getRetryDelayMs(failureCount, jitter)).toBe(expected);
});

test('shares one run among simultaneous calls', async () => {
  const work = vi.fn(() => Promise.resolve());
  const task = new RetryingTask(work, vi.fn());

  await Promise.all([task.run(), task.run()]);

  expect(work).toHaveBeenCalledTimes(1);
});

test.each([
  [59_000, 1],
  [65_000, 2],
])('%i ms after a Retry-After of 60 s the task has run %i time(s)', async (elapsedMs, expected) => {
  const work = vi.fn(() => Promise.reject(new ApiError('rate_limited', 'rate limited', 60_000)));
  const task = new RetryingTask(work, vi.fn());
  task.start();

  await task.run();
  await vi.advanceTimersByTimeAsync(elapsedMs);

  expect(work).toHaveBeenCalledTimes(expected);
});
