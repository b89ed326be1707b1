import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, Heading, RingMeter, Row, Text } from '@/components/ui';
import { toDayNumber } from '@/domain/calendar';
import { recommendQuiz } from '@/domain/recommendedQuiz';
import { calculatePercent } from '@/domain/scores';
import { useSubjectAccess } from '@/hooks/useContent';
import { useProgressSummary } from '@/hooks/useFocusedStore';
import { useOrderedSubjects } from '@/hooks/useOrderedSubjects';
import { openQuiz, useQuizLauncher, useSavedQuizzes } from '@/hooks/useQuizLauncher';
import { useTargetSitting } from '@/hooks/useTargetSitting';
import { usePreference, useToday } from '@/store/StoresContext';
import { space } from '@/theme';

function GoalRing({ answerCount }: { answerCount: number }) {
  const { t } = useTranslation();
  const goal = usePreference('dailyGoal');
  return (
    <Column accessible role="img" aria-label={t('study.goalLabel', { done: answerCount, goal })}>
      <RingMeter
        percent={calculatePercent(answerCount, goal)}
        size={72}
        color="sun"
        trackColor="brandTrack"
      >
        <Text variant="label" color="onBrand" maxScale={1} style={styles.answerCount}>
          {answerCount}
        </Text>
        <Text variant="tab" color="onBrand" maxScale={1}>
          {t('study.goal', { goal })}
        </Text>
      </RingMeter>
    </Column>
  );
}

function useRecommendation(today: number) {
  const summary = useProgressSummary();
  const { chosenSubjects, foundationSubjects } = useOrderedSubjects();
  const canOpen = useSubjectAccess();
  const sitting = useTargetSitting();
  return useMemo(
    () =>
      recommendQuiz({
        subjects: [...chosenSubjects, ...foundationSubjects.filter(canOpen)],
        answers: summary.answers,
        today,
        examDay: sitting ? toDayNumber(sitting.date) : null,
      }),
    [canOpen, chosenSubjects, foundationSubjects, sitting, summary, today],
  );
}

/** Today's ten, and the daily goal. */
export function RecommendedQuizCard() {
  const { t } = useTranslation();
  const { dailyCounts } = useProgressSummary();
  const startQuiz = useQuizLauncher();
  const [savedQuiz] = useSavedQuizzes('recommended');

  const today = toDayNumber(useToday());
  const { dueIds, newIds } = useRecommendation(today);
  const itemIds = [...dueIds, ...newIds];

  function describeQuiz(): string {
    if (savedQuiz) {
      return t('quiz.resumeFrom.question', {
        position: savedQuiz.currentIndex + 1,
        total: savedQuiz.itemIds.length,
      });
    }
    if (itemIds.length === 0) return t('study.nothingDue');
    return t('study.todayMix', { dueCount: dueIds.length, newCount: newIds.length });
  }

  function openRecommendedQuiz() {
    if (savedQuiz) openQuiz(savedQuiz);
    else {
      startQuiz({
        source: 'recommended',
        scopeId: 'today',
        itemType: 'question',
        itemIds,
        isShuffled: true,
      });
    }
  }

  return (
    <Card color="brand" style={styles.card}>
      <Row>
        <Column gap="xs" isFlexible>
          <Heading variant="subhead" color="onBrand">
            {t('study.todayTitle')}
          </Heading>
          <Text variant="detail" color="onBrand">
            {describeQuiz()}
          </Text>
        </Column>
        <GoalRing answerCount={dailyCounts.get(today) ?? 0} />
      </Row>
      {(savedQuiz || itemIds.length > 0) && (
        <Button
          variant="onBrand"
          label={t(savedQuiz ? 'quiz.resume' : 'common.start')}
          onPress={openRecommendedQuiz}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xl },
  answerCount: { marginBottom: -space.xs },
});
