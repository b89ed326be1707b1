import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TopicRow } from '@/components/TopicRow';
import { Heading } from '@/components/ui';
import { ListBody } from '@/components/ui/ListBody';
import type { CatalogTopic } from '@/domain/catalog';
import { calculateScore } from '@/domain/scores';
import { useProgressSummary } from '@/hooks/useFocusedStore';
import { type Hue, space } from '@/theme';

type TopicListProps = { topics: CatalogTopic[]; hue: Hue; header?: ReactElement };

export function TopicList({ topics, hue, header }: TopicListProps) {
  const { t } = useTranslation();
  const { answers } = useProgressSummary();
  const rows = topics.map((topic, index) => ({
    topic,
    score: calculateScore(topic.questionIds, answers),
    startsGroup: topic.groupName !== topics[index - 1]?.groupName,
  }));

  return (
    <ListBody
      data={rows}
      keyExtractor={({ topic }) => topic.id}
      ListHeaderComponent={header}
      renderItem={({ item: { topic, score, startsGroup } }) => (
        <>
          {startsGroup && (
            <Heading style={styles.group}>{topic.groupName ?? t('subject.topics')}</Heading>
          )}
          <TopicRow topic={topic} score={score} hue={hue} />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ group: { marginTop: space.xl } });
