import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MockScoreCard } from '@/components/charts/MockScoreCard';
import { TopicRow } from '@/components/TopicRow';
import { Chips, Column, Heading } from '@/components/ui';
import type { CatalogSubject } from '@/domain/catalog';
import { listWeakTopics } from '@/domain/scores';
import { useProgressSummary } from '@/hooks/useFocusedStore';
import { getSubjectHue } from '@/theme';

const WEAK_TOPIC_COUNT = 3;

/** One subject's mock scores and weakest topics, among the subjects that have either. */
export function SubjectInsights({ subjects }: { subjects: CatalogSubject[] }) {
  const { t } = useTranslation();
  const { answers, mockResults } = useProgressSummary();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const mockSubjectIds = new Set([...mockResults.values()].map(({ subjectId }) => subjectId));
  const insights = subjects
    .map((subject) => ({
      subject,
      weakTopics: listWeakTopics(subject.topics, answers).slice(0, WEAK_TOPIC_COUNT),
    }))
    .filter(({ subject, weakTopics }) => weakTopics.length > 0 || mockSubjectIds.has(subject.id));
  const insight = insights.find(({ subject }) => subject.id === chosenId) ?? insights[0];
  if (!insight) return null;

  const { subject, weakTopics } = insight;
  return (
    <>
      <Heading>{t('progress.insightsTitle')}</Heading>
      <Chips
        isScrolling
        label={t('review.subjectFilter')}
        options={insights.map(({ subject: { id, name } }) => ({ value: id, label: name }))}
        value={subject.id}
        onChange={setChosenId}
      />
      <MockScoreCard key={subject.id} subject={subject} />
      {weakTopics.length > 0 && (
        <Column>
          <Heading variant="cell" color="tertiary" isBold>
            {t('progress.weakTopics')}
          </Heading>
          {weakTopics.map(({ topic, ...score }) => (
            <TopicRow key={topic.id} topic={topic} score={score} hue={getSubjectHue(subject)} />
          ))}
        </Column>
      )}
    </>
  );
}
