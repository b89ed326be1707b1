import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Percent } from '@/components/ScoreCard';
import {
  BarMeter,
  Card,
  Column,
  getSubjectIcon,
  Icon,
  IconTile,
  Row,
  Text,
  Touchable,
} from '@/components/ui';
import type { CatalogSubject } from '@/domain/catalog';
import { calculateSubjectScore } from '@/domain/scores';
import { useSubjectAccess } from '@/hooks/useContent';
import { useProgressSummary } from '@/hooks/useFocusedStore';
import { getSubjectHue, space } from '@/theme';

export function SubjectCard({ subject }: { subject: CatalogSubject }) {
  const { t } = useTranslation();
  const isUnlocked = useSubjectAccess()(subject);
  const summary = useProgressSummary();
  const { correctCount, itemCount, percent } = useMemo(
    () => calculateSubjectScore(subject, summary.answers),
    [subject, summary],
  );
  const hue = getSubjectHue(subject);

  function openSubject() {
    router.push(
      isUnlocked
        ? `/subject/${subject.id}`
        : { pathname: '/paywall', params: { subjectId: subject.id } },
    );
  }

  return (
    <Touchable
      label={`${subject.name}, ${isUnlocked ? `${percent}%` : t('plan.locked')}`}
      onPress={openSubject}
    >
      <Card style={styles.card}>
        <IconTile name={getSubjectIcon(subject)} color={hue} size="medium" />
        <Column gap="sm" isFlexible>
          <Row>
            <Row isFlexible isWrapping style={styles.name}>
              <Text variant="section">{subject.name}</Text>
              <Text variant="detail" color="tertiary">
                {t('score.fraction', { correct: correctCount, total: itemCount })}
              </Text>
            </Row>
            {isUnlocked ? (
              <Percent value={percent} maxScale={1.3} />
            ) : (
              <Icon name="lock" color="tertiary" />
            )}
          </Row>
          <BarMeter percent={percent} color={hue} />
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md + 2 },
  name: { alignItems: 'baseline', rowGap: 0 },
});
