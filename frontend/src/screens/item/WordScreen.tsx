import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ItemGate, NotFoundState } from '@/components/AccessGate';
import { BookmarkButton } from '@/components/BookmarkButton';
import { PendingContent } from '@/components/PendingContent';
import { ReportButton } from '@/components/question/Explanation';
import { Column, Screen, ScrollBody, Tag, TopBar } from '@/components/ui';
import { Headword, PronunciationButton, WordMeaning } from '@/components/WordDetails';
import { useContentRows } from '@/hooks/useContent';

function WordDetail({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useContentRows('words', [id]);
  if (!query.data) return <PendingContent query={query} />;
  const [word] = query.data;
  if (!word) return <NotFoundState />;

  return (
    <Screen
      header={
        <TopBar title={t('words.word')}>
          <BookmarkButton itemId={id} />
        </TopBar>
      }
      footer={<ReportButton itemId={id} />}
    >
      <ScrollBody>
        <Column gap="xl" isCentered style={styles.content}>
          <Tag label={t('daily.titleWithDay', { day: word.dayIndex })} />
          <Headword word={word} />
          <PronunciationButton word={word} />
          <WordMeaning word={word} />
        </Column>
      </ScrollBody>
    </Screen>
  );
}

export function WordScreen() {
  const { wordId } = useLocalSearchParams<{ wordId: string }>();
  return <ItemGate id={wordId}>{() => <WordDetail id={wordId} />}</ItemGate>;
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
