import { countBy, sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { ChartBar } from '@/components/charts/ChartBar';
import { ResultHeading } from '@/components/ResultHeading';
import { TopicRow } from '@/components/TopicRow';
import { Card, Column, Heading, Text } from '@/components/ui';
import type { CatalogSubject } from '@/domain/catalog';
import { type GradedItem, sumPoints, UNOFFICIAL_PASS_SCORE } from '@/domain/mockExam';
import { calculateScore } from '@/domain/scores';
import { useProgressSummary } from '@/hooks/useFocusedStore';
import { getSubjectHue } from '@/theme';

const NEXT_TOPIC_COUNT = 3;

type MockResultSummaryProps = { subject: CatalogSubject; items: GradedItem[]; score: number };

function NextTopics({ subject, items }: Omit<MockResultSummaryProps, 'score'>) {
  const { t } = useTranslation();
  const { answers } = useProgressSummary();
  const missCounts = countBy(
    items.filter(({ isCorrect }) => !isCorrect),
    ({ question }) => question.topicId,
  );
  const topics = sortBy(
    subject.topics.filter(({ id }) => missCounts[id]),
    [({ id }) => -(missCounts[id] ?? 0)],
  );
  if (topics.length === 0) return null;
  return (
    <Column>
      <Heading>{t('mock.studyNext')}</Heading>
      {topics.slice(0, NEXT_TOPIC_COUNT).map((topic) => (
        <TopicRow
          key={topic.id}
          topic={topic}
          score={calculateScore(topic.questionIds, answers)}
          hue={getSubjectHue(subject)}
        />
      ))}
    </Column>
  );
}

export function MockResultSummary({ subject, items, score }: MockResultSummaryProps) {
  const { t } = useTranslation();
  const hue = getSubjectHue(subject);
  return (
    <Column gap="lg">
      <ResultHeading
        score={score}
        maxScore={100}
        unit={t('mock.pointsUnit')}
        title={t(score >= UNOFFICIAL_PASS_SCORE ? 'result.good' : 'result.low')}
        detail={`${subject.name} ${t('mock.title')}`}
      />
      <Card gap="xs">
        <Column>
          <ChartBar
            name={t('mock.yourScore')}
            percent={score}
            valueLabel={String(score)}
            color="accent"
          />
          <ChartBar
            name={t('mock.passLine')}
            percent={UNOFFICIAL_PASS_SCORE}
            valueLabel={t('mock.about', { score: UNOFFICIAL_PASS_SCORE })}
            color="inputBorder"
          />
        </Column>
        <Text variant="detail" color="tertiary">
          {t('mock.passLineNote')}
        </Text>
      </Card>
      <Card gap="xs">
        <Heading variant="label">{t('mock.bySection')}</Heading>
        <Column>
          {subject.examSections.map(({ number, name }) => {
            const section = sumPoints(
              items.filter(({ sectionNumber }) => sectionNumber === number),
            );
            if (section.totalPoints === 0) return null;
            return (
              <ChartBar
                key={number}
                name={name}
                percent={section.score}
                valueLabel={`${section.earnedPoints}/${section.totalPoints}`}
                color={hue}
              />
            );
          })}
        </Column>
      </Card>
      <NextTopics subject={subject} items={items} />
      <Heading>{t('mock.explanations')}</Heading>
    </Column>
  );
}
