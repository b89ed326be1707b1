import dayjs from 'dayjs';
import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Heading, Row, Text } from '@/components/ui';
import type { CatalogSubject } from '@/domain/catalog';
import { UNOFFICIAL_PASS_SCORE } from '@/domain/mockExam';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useProgressSummary } from '@/hooks/useFocusedStore';
import { getSubjectHue } from '@/theme';

import { LineChart } from './LineChart';

/** A subject's mock exam scores over time. It renders nothing before the first. */
export function MockScoreCard({ subject }: { subject: CatalogSubject }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormat();
  const { mockResults } = useProgressSummary();
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const results = sortBy(
    [...mockResults.values()].filter(({ subjectId }) => subjectId === subject.id),
    ['time'],
  );
  const selectedIndex = touchedIndex ?? results.length - 1;
  const selected = results[selectedIndex];
  if (!selected) return null;

  const hue = getSubjectHue(subject);
  const selectionLabel = t(selected.isHalfLength ? 'mock.halfScoreOn' : 'mock.scoreOn', {
    date: formatRelativeDate(selected.localDate),
    score: selected.score,
  });
  return (
    <Card gap="xs">
      <Row isSpread>
        <Heading variant="label">{t('mock.history')}</Heading>
        <Text variant="detail" color="tertiary">
          {t('mock.passLineShort', { score: UNOFFICIAL_PASS_SCORE })}
        </Text>
      </Row>
      <Text variant="cell" color={hue} isBold>
        {selectionLabel}
      </Text>
      <LineChart
        label={t('mock.history')}
        selectionLabel={selectionLabel}
        points={results.map(({ localDate, score }) => ({
          value: score,
          axisLabel: dayjs(localDate).format('M/D'),
        }))}
        gridValues={[0, UNOFFICIAL_PASS_SCORE, 100]}
        selectedIndex={selectedIndex}
        onSelect={setTouchedIndex}
        color={hue}
      />
    </Card>
  );
}
