import { useTranslation } from 'react-i18next';

import { SubjectGate } from '@/components/AccessGate';
import { Illustration } from '@/components/illustrations/Illustration';
import {
  BarMeter,
  Button,
  Card,
  Column,
  Heading,
  Row,
  Screen,
  ScrollBody,
  Text,
  TopBar,
} from '@/components/ui';
import type { CatalogSubject, WordDay } from '@/domain/catalog';
import {
  type DailyPlan,
  getDayStatus,
  getNextOpeningDate,
  isPlanFinished,
  listUnmarkedIds,
} from '@/domain/dailyPlan';
import { calculatePercent } from '@/domain/scores';
import { useDailyPlan } from '@/hooks/useDailyPlan';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useProgressSummary } from '@/hooks/useFocusedStore';
import { openQuiz, useQuizLauncher, useSavedQuizzes } from '@/hooks/useQuizLauncher';
import { useStores } from '@/store/StoresContext';

import { DayTile } from './DayTile';

type PlanCardProps = {
  plan: DailyPlan;
  isFinished: boolean;
  markedCount: number;
  wordCount: number;
};

function PlanCard({ plan, isFinished, markedCount, wordCount }: PlanCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();

  function describePlan() {
    const day = plan.currentDay;
    const openingDate = getNextOpeningDate(plan);
    if (isFinished) return [t('daily.finishedTitle'), t('daily.finishedMessage')];
    if (openingDate) {
      return [t('daily.dayDone', { day }), t('daily.nextOpens', { date: formatDate(openingDate) })];
    }
    return [t('daily.day', { day }), t('daily.marked', { markedCount, wordCount })];
  }

  const [title, message] = describePlan();
  return (
    <Card color="accentTint">
      <Row>
        <Column gap="xs" isFlexible>
          <Heading variant="subhead">{title}</Heading>
          <Text variant="cell" color="secondary">
            {message}
          </Text>
        </Column>
        <Illustration name={markedCount === wordCount ? 'summit' : 'sunrise'} width={88} />
      </Row>
      <BarMeter percent={calculatePercent(markedCount, wordCount)} isThick />
    </Card>
  );
}

function DailyPlanOverview({ subject }: { subject: CatalogSubject }) {
  const { t } = useTranslation();
  const { dailyPlans } = useStores();
  const { answers } = useProgressSummary();
  const plan = useDailyPlan(subject);
  const startQuiz = useQuizLauncher();
  const savedRuns = useSavedQuizzes('daily').filter(
    ({ startedAt }) => startedAt > plan.restartedAt,
  );
  const isFinished = isPlanFinished(plan, subject.wordDays);
  const currentDay = subject.wordDays.find(({ dayIndex }) => dayIndex === plan.currentDay);
  const wordCount = currentDay?.wordIds.length ?? 0;
  const markedCount = currentDay
    ? wordCount - listUnmarkedIds(currentDay, answers, plan.restartedAt).length
    : 0;

  /** Resumes the day's run, or starts its unmarked words, or practises a finished day whole. */
  function openDay(day: WordDay) {
    const scopeId = `${subject.id}-${day.dayIndex}`;
    const savedRun = savedRuns.find((session) => session.scopeId === scopeId);
    const unmarkedIds = listUnmarkedIds(day, answers, plan.restartedAt);
    const itemIds = getDayStatus(plan, day.dayIndex) === 'done' ? day.wordIds : unmarkedIds;
    dailyPlans.beginPlan(subject);
    if (savedRun) openQuiz(savedRun);
    else startQuiz({ source: 'daily', scopeId, itemType: 'word', itemIds, isShuffled: false });
  }

  function renderAction() {
    if (isFinished) {
      return <Button label={t('daily.restart')} onPress={() => dailyPlans.restartPlan(subject)} />;
    }
    if (!currentDay) return null;
    const isDone = markedCount === wordCount;
    const unfinishedKey = markedCount > 0 ? 'daily.resumeDay' : 'daily.startDay';
    return (
      <Button
        variant={isDone ? 'secondary' : 'primary'}
        label={t(isDone ? 'daily.practiseDay' : unfinishedKey, { day: plan.currentDay })}
        onPress={() => openDay(currentDay)}
      />
    );
  }

  return (
    <Screen header={<TopBar title={t('daily.title')} />} footer={renderAction()}>
      <ScrollBody>
        <PlanCard
          plan={plan}
          isFinished={isFinished}
          markedCount={markedCount}
          wordCount={wordCount}
        />
        <Row isWrapping>
          {subject.wordDays.map((day) => (
            <DayTile
              key={day.dayIndex}
              dayIndex={day.dayIndex}
              status={getDayStatus(plan, day.dayIndex)}
              onPress={() => openDay(day)}
            />
          ))}
        </Row>
      </ScrollBody>
    </Screen>
  );
}

export function DailyScreen() {
  return <SubjectGate>{(subject) => <DailyPlanOverview subject={subject} />}</SubjectGate>;
}
