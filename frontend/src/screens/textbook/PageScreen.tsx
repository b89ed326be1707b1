import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemGate, NotFoundState } from '@/components/AccessGate';
import { prepareFormulas } from '@/components/markup/formulaCache';
import { Markup } from '@/components/markup/Markup';
import { PendingContent } from '@/components/PendingContent';
import { PromptCard } from '@/components/PromptCard';
import { ReportButton } from '@/components/question/Explanation';
import {
  BarMeter,
  Button,
  Column,
  Heading,
  Row,
  Screen,
  ScrollBody,
  Tag,
  Text,
  TopBar,
} from '@/components/ui';
import type { CatalogSubject } from '@/domain/catalog';
import { calculatePercent } from '@/domain/scores';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useContentRows } from '@/hooks/useContent';
import { useStores } from '@/store/StoresContext';
import { getSubjectHue } from '@/theme';

function PageReader({ subject, pageId }: { subject: CatalogSubject; pageId: string }) {
  const { t } = useTranslation();
  const { preferences } = useStores();
  const query = useContentRows('textbookPages', subject.pageIds);
  const pageIndex = subject.pageIds.indexOf(pageId);
  const [previousPage, page, nextPage] = [-1, 0, 1].map(
    (offset) => query.data?.[pageIndex + offset],
  );

  useEffect(() => {
    preferences.update({ lastPageIds: { ...preferences.value.lastPageIds, [subject.id]: pageId } });
  }, [pageId, preferences, subject.id]);
  useEffect(() => prepareFormulas([nextPage?.body ?? '']), [nextPage]);
  useAnnouncement(page?.title);

  if (!query.data) return <PendingContent query={query} />;
  if (!page) return <NotFoundState />;

  const hue = getSubjectHue(subject);
  const { practiceTopicId } = page;
  return (
    <Screen
      header={
        <TopBar>
          <Column isFlexible>
            <BarMeter percent={calculatePercent(pageIndex + 1, query.data.length)} color={hue} />
          </Column>
          <Text
            variant="cell"
            color="tertiary"
            maxScale={1.3}
            isBold
          >{`${pageIndex + 1} / ${query.data.length}`}</Text>
        </TopBar>
      }
      footer={
        <Row gap="md">
          <Button
            variant="secondary"
            label={t('common.previous')}
            isFlexible
            isDisabled={!previousPage}
            onPress={() => router.setParams({ pageId: previousPage?.id })}
          />
          <Button
            label={t('common.next')}
            isFlexible
            isDisabled={!nextPage}
            onPress={() => router.setParams({ pageId: nextPage?.id })}
          />
        </Row>
      }
    >
      <ScrollBody key={pageId}>
        <Row>
          <Tag label={page.chapter} hue={hue} />
        </Row>
        <Heading variant="headline">{page.title}</Heading>
        <Markup source={page.body} variant="reading" />
        {practiceTopicId !== null && (
          <PromptCard
            title={t('textbook.chapterDone')}
            detail={t('textbook.practicePrompt')}
            action={{
              label: t('textbook.practice'),
              onPress: () => router.push(`/topic/${practiceTopicId}`),
            }}
          />
        )}
        <ReportButton itemId={pageId} />
      </ScrollBody>
    </Screen>
  );
}

export function PageScreen() {
  const { pageId } = useLocalSearchParams<{ pageId: string }>();
  return (
    <ItemGate id={pageId}>
      {({ subject }) => <PageReader subject={subject} pageId={pageId} />}
    </ItemGate>
  );
}
