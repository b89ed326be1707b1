import type { Attempt } from '@konin-biyori/api-contract';

export function clampTimestamp(timestamp: string, now: Date): string {
  return Date.parse(timestamp) > now.getTime() ? now.toISOString() : timestamp;
}

/** Moves future Attempts to `now`, one millisecond apart, so that the last answer stays last. */
export function clampAttempts(attempts: Attempt[], now: Date): Attempt[] {
  const nowTimestamp = now.toISOString();
  const futureTimestamps = attempts
    .map(({ answeredAt }) => answeredAt)
    .filter((answeredAt) => answeredAt > nowTimestamp)
    .sort();
  return attempts.map((attempt) => {
    const rank = futureTimestamps.indexOf(attempt.answeredAt);
    return rank === -1
      ? attempt
      : { ...attempt, answeredAt: new Date(now.getTime() + rank).toISOString() };
  });
}
