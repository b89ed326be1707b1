import { convertMarkupToText } from '@konin-biyori/markup';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MarkupPreview } from '@/components/markup/MarkupPreview';
import { SkeletonBlock } from '@/components/PendingContent';
import { LocationTag } from '@/components/Tags';
import { Card, Row, Text, Touchable } from '@/components/ui';
import { WordSummary } from '@/components/WordDetails';
import { formatLocalDate } from '@/domain/calendar';
import type { ReviewEntry } from '@/domain/reviewList';
import { useContentRows } from '@/hooks/useContent';
import { useDateFormat } from '@/hooks/useDateFormat';

/** Each row reads its own text, so a long list reads only the topics on screen. */
export function ReviewRow({ entry, wrongCount }: { entry: ReviewEntry; wrongCount: number }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormat();
  const { itemId, topic, time } = entry;
  const [row] = useContentRows(topic ? 'questions' : 'words', [itemId]).data ?? [];
  const question = row && 'stem' in row ? row : null;
  const word = row && 'headword' in row ? row : null;
  const date = formatRelativeDate(formatLocalDate(time));

  const history =
    wrongCount > 0 ? `${date} · ${t('review.wrongCount', { count: wrongCount })}` : date;
  const text = question
    ? convertMarkupToText(question.stem)
    : word && `${word.headword}, ${word.meaning}`;

  return (
    <Touchable
      label={text ?? t('common.loading')}
      accessibilityHint={`${entry.subject.name}, ${history}`}
      onPress={() => router.push(topic ? `/question/${itemId}` : `/word/${itemId}`)}
    >
      <Card gap="sm">
        <Row isSpread>
          <LocationTag location={entry} />
          <Text variant="detail" color="tertiary">
            {history}
          </Text>
        </Row>
        {question && <MarkupPreview source={question.stem} />}
        {word && <WordSummary word={word} />}
        {!row && <SkeletonBlock height={52} />}
      </Card>
    </Touchable>
  );
}
