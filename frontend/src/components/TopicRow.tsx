import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CatalogTopic } from '@/domain/catalog';
import type { Score } from '@/domain/scores';
import type { Hue } from '@/theme';

import { LevelTag } from './Tags';
import { BarMeter, Column, Divided, Icon, Row, Text, Touchable } from './ui';

export function TopicRow({ topic, score, hue }: { topic: CatalogTopic; score: Score; hue: Hue }) {
  const { t } = useTranslation();
  const counts = t('score.correctOfTotal', { correct: score.correctCount, total: score.itemCount });
  return (
    <Touchable
      label={`${topic.name}, ${t(`level.${topic.level}`)}, ${counts}, ${score.percent}%`}
      onPress={() => router.push(`/topic/${topic.id}`)}
    >
      <Divided gap="sm">
        <Row>
          <Row isFlexible isWrapping>
            <Text variant="label">{topic.name}</Text>
            <LevelTag level={topic.level} />
          </Row>
          <Icon name="forward" color="tertiary" size={18} />
        </Row>
        <Row isWrapping>
          <Column style={styles.bar}>
            <BarMeter percent={score.percent} color={hue} />
          </Column>
          <Text variant="detail" color="tertiary" style={styles.counts}>
            {counts} ·{' '}
            <Text variant="detail" isBold>
              {score.percent}%
            </Text>
          </Text>
        </Row>
      </Divided>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, flexBasis: 80 },
  counts: { minWidth: 150, textAlign: 'right' },
});
