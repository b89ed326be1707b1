import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '@/components/ui';
import { getRemainingSeconds, type MockExam } from '@/domain/mockExam';
import { useStores } from '@/store/StoresContext';

const TICK_INTERVAL_MS = 500;
const WARNING_SECONDS = 5 * 60;

export function ExamTimer({ exam }: { exam: MockExam }) {
  const { t } = useTranslation();
  const { clock } = useStores().services;
  const [now, setNow] = useState(clock.getNow);
  const seconds = getRemainingSeconds(exam, now);

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  const color = seconds <= WARNING_SECONDS ? 'red' : 'text';
  const minutes = Math.floor(seconds / 60);
  return (
    <Row accessible role="timer" aria-label={t('mock.minutesLeft', { count: minutes })} gap="xs">
      <Icon name="timer" color={color} />
      <Text
        variant="section"
        color={color}
        maxScale={1.3}
      >{`${minutes}:${String(seconds % 60).padStart(2, '0')}`}</Text>
    </Row>
  );
}
