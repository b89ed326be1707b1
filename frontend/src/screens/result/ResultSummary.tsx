import { useTranslation } from 'react-i18next';

import { ResultHeading } from '@/components/ResultHeading';
import { type Metric, Metrics } from '@/components/ui';
import type { Catalog } from '@/domain/catalog';
import type { QuizSession } from '@/domain/quizSession';
import { calculatePercent, calculateScore } from '@/domain/scores';
import { useProgressSummary } from '@/hooks/useFocusedStore';
import { useStreak } from '@/hooks/useStreak';

function getTitleKey(percent: number) {
  if (percent === 100) return 'result.perfect';
  if (percent >= 70) return 'result.good';
  return percent >= 40 ? 'result.fair' : 'result.low';
}

export function ResultSummary({ session, catalog }: { session: QuizSession; catalog: Catalog }) {
  const { t } = useTranslation();
  const { answers } = useProgressSummary();
  const { currentDays } = useStreak();
  const { verdicts, initialPercent, itemType, source } = session;
  const correctCount = verdicts.filter(Boolean).length;
  const percent = calculatePercent(correctCount, verdicts.length);
  const { subject, topic } = catalog.locate(session.scopeId) ?? {};

  const seconds = Math.round(session.activeTimeMs / 1000);
  const time =
    seconds < 60
      ? t('result.seconds', { seconds })
      : t('result.minutes', { minutes: Math.floor(seconds / 60), seconds: seconds % 60 });
  const gain: Metric = topic
    ? {
        label: t('result.topic'),
        value: `${initialPercent ?? 0}→${calculateScore(topic.questionIds, answers).percent}%`,
      }
    : { label: t('result.accuracy'), value: `${percent}%` };

  return (
    <>
      <ResultHeading
        score={correctCount}
        maxScore={verdicts.length}
        unit={t(itemType === 'word' ? 'words.filters.known' : 'score.correct')}
        title={t(getTitleKey(percent))}
        detail={subject && topic ? `${subject.name}・${topic.name}` : t(`result.sources.${source}`)}
      />
      <Metrics
        metrics={[
          { icon: 'timer', label: t('result.time'), value: time },
          { icon: 'trend', ...gain },
          {
            icon: 'flame',
            label: t('result.streak'),
            value: t('progress.days', { count: currentDays }),
          },
        ]}
      />
    </>
  );
}
