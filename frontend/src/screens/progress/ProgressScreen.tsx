import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Illustration } from '@/components/illustrations/Illustration';
import { NumberHeadline } from '@/components/NumberHeadline';
import { Button, Card, Column, Heading, Row, Screen, ScrollBody, Text } from '@/components/ui';
import { useSubjectAccess } from '@/hooks/useContent';
import { useOrderedSubjects } from '@/hooks/useOrderedSubjects';
import { useStreak } from '@/hooks/useStreak';
import { useTheme } from '@/theme';

import { DailyCountCard } from './DailyCountCard';
import { SubjectBarsCard } from './SubjectBarsCard';
import { SubjectInsights } from './SubjectInsights';

function FirstDayCard() {
  const { t } = useTranslation();
  return (
    <Card color="accentTint" gap="sm" isCentered>
      <Illustration name="sunrise" width={120} />
      <Heading variant="subhead" isCentered>
        {t('progress.firstDayTitle')}
      </Heading>
      <Text variant="cell" color="secondary" isCentered>
        {t('progress.firstDayMessage')}
      </Text>
      <Button label={t('common.goStudy')} isCompact onPress={() => router.navigate('/')} />
    </Card>
  );
}

function StreakCard() {
  const { t } = useTranslation();
  const { currentDays, longestDays, totalDays } = useStreak();
  const hasRoomForDrawing = useWindowDimensions().width / useTheme().fontScale >= 350;
  if (totalDays === 0) return <FirstDayCard />;
  return (
    <Card color="accentTint">
      <Row>
        <Column isFlexible>
          <NumberHeadline
            variant="subhead"
            numberVariant="display"
            text={t('progress.streak', { count: currentDays })}
          />
          <Text variant="detail" color="secondary">
            {t('progress.streakDetail', { longestDays, totalDays })}
          </Text>
        </Column>
        {hasRoomForDrawing && <Illustration name="sunrise" width={92} />}
      </Row>
    </Card>
  );
}

export function ProgressScreen() {
  const { t } = useTranslation();
  const subjects = Object.values(useOrderedSubjects()).flat().filter(useSubjectAccess());
  return (
    <Screen isTab header={<Heading variant="headline">{t('tabs.progress')}</Heading>}>
      <ScrollBody>
        <StreakCard />
        <DailyCountCard />
        <SubjectBarsCard subjects={subjects} />
        <SubjectInsights subjects={subjects} />
      </ScrollBody>
    </Screen>
  );
}
