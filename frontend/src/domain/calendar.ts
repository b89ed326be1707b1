import dayjs from 'dayjs';

const MILLISECONDS_PER_DAY = 86_400_000;

/** The device's calendar date at `time`, as `YYYY-MM-DD`. */
export function formatLocalDate(time: number): string {
  return dayjs(time).format('YYYY-MM-DD');
}

/** Days since 1970-01-01. Day numbers subtract exactly, whatever the time zone. */
export function toDayNumber(date: string): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): string {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return fromDayNumber(toDayNumber(date) + dayCount);
}
