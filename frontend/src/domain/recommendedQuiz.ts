import type { CatalogSubject } from './catalog';
import type { AnswerState, ProgressSummary } from './progressSummary';
import { getDueDay } from './reviewSchedule';
import { calculateScore } from './scores';

const QUIZ_LENGTH = 10;

/** `today` and `examDay` are day numbers. */
type RecommendationContext = {
  subjects: CatalogSubject[];
  answers: ProgressSummary['answers'];
  today: number;
  examDay: number | null;
};

/** Wrong answers come first, and then the longest overdue. */
function compareUrgency(first: AnswerState, second: AnswerState): number {
  return Number(first.lastCorrect) - Number(second.lastCorrect) || first.dueDay - second.dueDay;
}

/** Keeps only the most urgent ten while scanning, since a long history has thousands due. */
function listDueIds({ subjects, answers, today, examDay }: RecommendationContext): string[] {
  const mostUrgent: { id: string; answer: AnswerState }[] = [];
  for (const { questionIds } of subjects.flatMap(({ topics }) => topics)) {
    for (const id of questionIds) {
      const answer = answers.get(id);
      if (!answer || getDueDay(answer, examDay) > today) continue;
      const leastUrgent = mostUrgent[QUIZ_LENGTH - 1];
      if (leastUrgent && compareUrgency(answer, leastUrgent.answer) >= 0) continue;
      mostUrgent.splice(QUIZ_LENGTH - 1, 1, { id, answer });
      mostUrgent.sort((first, second) => compareUrgency(first.answer, second.answer));
    }
  }
  return mostUrgent.map(({ id }) => id);
}

/** Takes one unanswered question at a time from each exam topic, weakest topic first. */
function listNewIds({ subjects, answers }: RecommendationContext, count: number): string[] {
  if (count === 0) return [];
  const queues = subjects
    .flatMap(({ topics }) =>
      topics
        .filter(({ level }) => level === 'exam')
        .map(({ questionIds }, position) => ({
          questionIds,
          position,
          ...calculateScore(questionIds, answers),
        })),
    )
    .filter(({ itemCount, correctCount, wrongCount }) => correctCount + wrongCount < itemCount)
    // Of two topics at 0%, the untouched one comes first. `position` alternates the subjects.
    .sort(
      (first, second) =>
        first.percent - second.percent ||
        first.wrongCount - second.wrongCount ||
        first.position - second.position,
    )
    .slice(0, count)
    .map(({ questionIds }) => questionIds.filter((id) => !answers.has(id)));

  return Array.from({ length: count }, (_, round) => queues.flatMap((ids) => ids[round] ?? []))
    .flat()
    .slice(0, count);
}

/** Today's ten: the questions due for review, and then new ones. */
export function recommendQuiz(context: RecommendationContext) {
  const dueIds = listDueIds(context);
  return { dueIds, newIds: listNewIds(context, QUIZ_LENGTH - dueIds.length) };
}
