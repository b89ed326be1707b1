import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/ui';
import type { ItemType } from '@/domain/catalog';
import type { ReviewEntry } from '@/domain/reviewList';
import { useQuizLauncher } from '@/hooks/useQuizLauncher';

/** A session is saved after every answer, so its length bounds the bytes that an answer writes. */
const MAX_QUIZ_LENGTH = 500;

/** Starts a quiz on the listed questions, or a card run on the listed words. */
export function ReviewActions({ entries }: { entries: ReviewEntry[] }) {
  const { t } = useTranslation();
  const startQuiz = useQuizLauncher();
  const [questionEntries, wordEntries] = partition(entries, ({ topic }) => topic !== null);

  function renderButton(itemType: ItemType, typeEntries: ReviewEntry[]) {
    const itemIds = typeEntries.slice(0, MAX_QUIZ_LENGTH).map(({ itemId }) => itemId);
    if (itemIds.length === 0) return null;
    return (
      <Button
        variant={itemType === 'word' && questionEntries.length > 0 ? 'secondary' : 'primary'}
        label={t(`review.start.${itemType}`, { count: itemIds.length })}
        isFlexible
        onPress={() =>
          startQuiz({ source: 'review', scopeId: itemType, itemType, itemIds, isShuffled: true })
        }
      />
    );
  }

  return (
    <Row>
      {renderButton('question', questionEntries)}
      {renderButton('word', wordEntries)}
    </Row>
  );
}
