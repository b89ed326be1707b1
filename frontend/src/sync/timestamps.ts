import type { SyncState } from '@/storage/journalHeader';

/** A record made while a response is in flight is later than its `serverTime`, but not by this much. */
const FUTURE_TOLERANCE_MS = 60_000;

/** The device clock plus its offset, and always after the previous timestamp and the last reset. */
export function getNextTimestamp(
  { clockOffsetMs, lastTimestamp, resetAt }: SyncState,
  deviceTime: number,
): number {
  return Math.max(deviceTime + clockOffsetMs, lastTimestamp + 1, resetAt + 1);
}

export function alignWithServerClock(
  { lastTimestamp }: SyncState,
  serverTime: number,
  deviceTime: number,
) {
  const isInFuture = lastTimestamp > serverTime + FUTURE_TOLERANCE_MS;
  return {
    clockOffsetMs: serverTime - deviceTime,
    lastTimestamp: isInFuture ? serverTime : Math.max(lastTimestamp, serverTime),
  };
}

export function formatTimestamp(time: number): string {
  return new Date(time).toISOString();
}

/** A missing time is 0, which precedes every record. */
export function parseTimestamp(timestamp: string | null): number {
  return timestamp === null ? 0 : Date.parse(timestamp);
}
