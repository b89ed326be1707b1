import { randomUUID } from 'node:crypto';

import { addDays } from '@/domain/calendar';
import type { AttemptRecord } from '@/domain/progressRecords';
import { createSeededRandom } from '@/domain/random';
import type { Clock } from '@/services/types';

const DAY_MS = 86_400_000;
const CORRECT_RATE = 0.8;

type HistoryOptions = {
  itemIds: string[];
  attemptCount: number;
  dayCount: number;
  isLocal?: boolean;
};

/** Seeded Attempts on random items, spread unevenly over the days that end now. */
export function createHistory(
  clock: Clock,
  { itemIds, attemptCount, dayCount, isLocal = false }: HistoryOptions,
): AttemptRecord[] {
  const getRandom = createSeededRandom('history');
  const now = clock.getNow();
  const today = clock.getToday();
  const agesMs = Array.from({ length: attemptCount }, () =>
    Math.floor(getRandom() * dayCount * DAY_MS),
  );
  return agesMs
    .sort((first, second) => second - first)
    .map((ageMs) => ({
      type: 'attempt',
      id: randomUUID(),
      itemId: itemIds[Math.floor(getRandom() * itemIds.length)] ?? '',
      itemType: 'question',
      isCorrect: getRandom() < CORRECT_RATE,
      chosenIndex: 0,
      time: now - ageMs,
      localDate: addDays(today, -Math.floor(ageMs / DAY_MS)),
      isLocal,
    }));
}
