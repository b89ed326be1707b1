import type { TextbookPage } from '@konin-biyori/api-contract';
import { groupBy, uniq } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SubjectGate } from '@/components/AccessGate';
import { PendingContent } from '@/components/PendingContent';
import { PromptCard } from '@/components/PromptCard';
import {
  Button,
  Card,
  Column,
  Heading,
  Icon,
  Row,
  Screen,
  Tag,
  Text,
  TopBar,
  Touchable,
} from '@/components/ui';
import { CardSeparator, ListBody } from '@/components/ui/ListBody';
import type { CatalogSubject } from '@/domain/catalog';
import { useContentRows } from '@/hooks/useContent';
import { usePreference } from '@/store/StoresContext';
import { getSubjectHue, type Hue, MIN_TARGET_SIZE, space, useTheme } from '@/theme';

function ChapterCard({ number, pages, hue }: { number: number; pages: TextbookPage[]; hue: Hue }) {
  const { t } = useTranslation();
  const borderColor = useTheme().colors.track;
  const practiceTopicId = pages.find((page) => page.practiceTopicId)?.practiceTopicId;
  return (
    <Card style={styles.chapter}>
      <Row isSpread style={styles.row}>
        <Tag label={t('textbook.chapter', { number })} hue={hue} />
        {practiceTopicId && (
          <Button
            variant="link"
            icon="pencil"
            label={t('textbook.practice')}
            isCompact
            onPress={() => router.push(`/topic/${practiceTopicId}`)}
          />
        )}
      </Row>
      <Heading style={styles.title}>{pages[0]?.chapter}</Heading>
      {pages.map(({ id, title }) => (
        <Touchable key={id} label={title} onPress={() => router.push(`/page/${id}`)}>
          <Row style={[styles.row, styles.page, { borderColor }]}>
            <Column isFlexible>
              <Text>{title}</Text>
            </Column>
            <Icon name="forward" color="tertiary" size={18} />
          </Row>
        </Touchable>
      ))}
    </Card>
  );
}

function ChapterList({ subject }: { subject: CatalogSubject }) {
  const { t } = useTranslation();
  const lastPageId = usePreference('lastPageIds')[subject.id];
  const query = useContentRows('textbookPages', subject.pageIds);
  if (!query.data) return <PendingContent query={query} />;

  const pagesByChapter = groupBy(query.data, ({ chapter }) => chapter);
  const lastPage = query.data.find(({ id }) => id === lastPageId);
  return (
    <Screen header={<TopBar title={`${subject.name} ${t('textbook.title')}`} />}>
      <ListBody
        data={uniq(query.data.map(({ chapter }) => chapter))}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={
          lastPage && (
            <>
              <PromptCard
                title={lastPage.title}
                detail={t('textbook.lastRead')}
                action={{
                  label: t('quiz.resume'),
                  onPress: () => router.push(`/page/${lastPage.id}`),
                }}
              />
              <CardSeparator />
            </>
          )
        }
        renderItem={({ item, index }) => (
          <ChapterCard
            number={index + 1}
            pages={pagesByChapter[item] ?? []}
            hue={getSubjectHue(subject)}
          />
        )}
      />
    </Screen>
  );
}

export function ChapterListScreen() {
  return <SubjectGate>{(subject) => <ChapterList subject={subject} />}</SubjectGate>;
}

const styles = StyleSheet.create({
  chapter: { gap: 0, paddingVertical: space.sm },
  title: { marginBottom: space.sm },
  row: { minHeight: MIN_TARGET_SIZE, alignContent: 'center' },
  page: { borderTopWidth: StyleSheet.hairlineWidth },
});
