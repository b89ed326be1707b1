import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NumberHeadline } from '@/components/NumberHeadline';
import { Column, Heading, Icon, IconButton, Notice, Row, Text, Touchable } from '@/components/ui';
import { toDayNumber } from '@/domain/calendar';
import { isApplicationOpen } from '@/domain/subjectSelection';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useStreak } from '@/hooks/useStreak';
import { useTargetSitting } from '@/hooks/useTargetSitting';
import { useToday } from '@/store/StoresContext';
import { MIN_TARGET_SIZE, radius, space, useTheme } from '@/theme';

function StreakPill() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const count = useStreak().currentDays;
  const color = count > 0 ? 'amber' : 'tertiary';
  return (
    <Touchable label={t('progress.streak', { count })} onPress={() => router.navigate('/progress')}>
      <Row
        gap="xs"
        style={[styles.pill, { backgroundColor: count > 0 ? colors.sunTint : colors.card }]}
      >
        <Icon name="flame" color={color} size={18} />
        <Text variant="cell" color={color} maxScale={1.3} isBold>
          {t('progress.streakShort', { count })}
        </Text>
      </Row>
    </Touchable>
  );
}

function Countdown() {
  const { t } = useTranslation();
  const today = useToday();
  const sitting = useTargetSitting();
  if (!sitting) return <Heading variant="headline">{t('common.appName')}</Heading>;

  const count = toDayNumber(sitting.date) - toDayNumber(today);
  return (
    <>
      <Text variant="detail" color="tertiary">
        {t(sitting.isConfirmed ? 'study.untilExam' : 'study.untilPlannedExam', {
          name: sitting.name,
        })}
      </Text>
      <NumberHeadline
        variant="headline"
        text={count === 0 ? t('study.examDay') : t('study.daysLeft', { count })}
      />
    </>
  );
}

export function StudyHeader() {
  const { t } = useTranslation();
  const flexBasis = 120 * useTheme().fontScale;
  return (
    <Row isWrapping style={styles.header}>
      <Column style={[styles.countdown, { flexBasis }]}>
        <Countdown />
      </Column>
      <Row>
        <StreakPill />
        <IconButton
          icon="search"
          label={t('search.title')}
          onPress={() => router.push('/search')}
        />
      </Row>
    </Row>
  );
}

export function ApplicationNotice() {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const today = useToday();
  const sitting = useTargetSitting();
  if (!sitting || !isApplicationOpen(sitting, today)) return null;
  return (
    <Notice
      icon="calendar"
      hue="amber"
      title={t(sitting.isConfirmed ? 'study.applicationOpen' : 'study.applicationPlanned')}
      message={t('study.applicationMessage', { date: formatDate(sitting.applicationEndDate) })}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.md, flexShrink: 0 },
  countdown: { flexGrow: 1, flexShrink: 1 },
  pill: { height: MIN_TARGET_SIZE, paddingHorizontal: space.md, borderRadius: radius.pill },
});
