import dayjs from 'dayjs';
import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LineChart } from '@/components/charts/LineChart';
import { Card, Heading, Row, Text } from '@/components/ui';
import { listRecentCounts } from '@/domain/streak';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useProgressSummary } from '@/hooks/useFocusedStore';
import { useToday } from '@/store/StoresContext';

const DAY_COUNT = 30;
const GRID_STEP = 20;

export function DailyCountCard() {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormat();
  const today = useToday();
  const days = listRecentCounts(useProgressSummary().dailyCounts, today, DAY_COUNT);
  const [selectedIndex, setSelectedIndex] = useState(DAY_COUNT - 1);
  const selectedDay = days[selectedIndex] ?? { date: today, count: 0 };
  const selectionLabel = t('progress.dayCount', {
    date: formatRelativeDate(selectedDay.date),
    count: selectedDay.count,
  });
  const topValue =
    Math.ceil(Math.max(1, ...days.map(({ count }) => count)) / GRID_STEP) * GRID_STEP;

  return (
    <Card gap="xs">
      <Row isSpread>
        <Heading variant="label">{t('progress.dailyTitle')}</Heading>
        <Text variant="detail" color="tertiary">
          {t('progress.total', { count: sumBy(days, ({ count }) => count) })}
        </Text>
      </Row>
      <Text variant="cell" color="indigo" isBold>
        {selectionLabel}
      </Text>
      <LineChart
        label={t('progress.dailyTitle')}
        selectionLabel={selectionLabel}
        points={days.map(({ date, count }) => ({
          value: count,
          axisLabel: date === today ? t('date.today') : dayjs(date).format('M/D'),
        }))}
        gridValues={[0, topValue / 2, topValue]}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </Card>
  );
}
