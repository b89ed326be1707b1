import axios from 'axios';

import { formatLocalDate } from '@/domain/calendar';
import type { Clock } from '@/services/types';

const POLL_INTERVAL_MS = 2000;

/** The real time plus the offset set on the control page. */
export function createShiftedClock(apiUrl: string): Clock {
  let offsetMs = 0;

  async function pollOffset(): Promise<void> {
    const response = await axios.get<{ offsetMs: number }>(`${apiUrl}/dev/clock`).catch(() => null);
    offsetMs = response?.data.offsetMs ?? offsetMs;
    setTimeout(() => void pollOffset(), POLL_INTERVAL_MS);
  }
  void pollOffset();

  const getNow = () => Date.now() + offsetMs;
  return { getNow, getToday: () => formatLocalDate(getNow()) };
}
