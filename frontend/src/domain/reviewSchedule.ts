import { fsrs, Rating } from 'ts-fsrs';

/** FSRS's memory model of one item. The two days are day numbers. */
export type ReviewSchedule = {
  stability: number;
  difficulty: number;
  answeredDay: number;
  dueDay: number;
};

// Ten questions a day cannot sustain FSRS's default retention of 0.9 and still reach new topics.
const scheduler = fsrs({ request_retention: 0.8 });

/** A wrong answer is rated Again and is due the next day. A right answer is rated Good. */
export function scheduleReview(
  previous: ReviewSchedule | null,
  isCorrect: boolean,
  answeredDay: number,
): ReviewSchedule {
  const elapsedDays = previous ? Math.max(0, answeredDay - previous.answeredDay) : 0;
  const { stability, difficulty } = scheduler.next_state(
    previous,
    elapsedDays,
    isCorrect ? Rating.Good : Rating.Again,
  );
  const intervalDays = isCorrect ? scheduler.next_interval(stability, elapsedDays) : 1;
  return { stability, difficulty, answeredDay, dueDay: answeredDay + intervalDays };
}

/** An interval that would pass the exam ends on the day before it. */
export function getDueDay({ answeredDay, dueDay }: ReviewSchedule, examDay: number | null): number {
  if (examDay === null || answeredDay >= examDay) return dueDay;
  return Math.min(dueDay, Math.max(examDay - 1, answeredDay + 1));
}
