import { expect, test } from 'vitest';

import { createTapGuard } from '../tapGuard';

test.each([
  ['at the same position after 300 ms', { time: 1300, x: 105, y: 100 }, true],
  ['at the same position after 400 ms', { time: 1400, x: 100, y: 100 }, false],
  ['elsewhere after 80 ms', { time: 1080, x: 100, y: 500 }, true],
  ['elsewhere after 200 ms', { time: 1200, x: 100, y: 500 }, false],
  ['after the clock moved back', { time: 0, x: 100, y: 100 }, false],
])('classifies a tap %s', (_, tap, expected) => {
  const guard = createTapGuard();
  guard.recordTap({ time: 1000, x: 100, y: 100 });

  expect(guard.isSecondTap(tap)).toBe(expected);
});
