import type { Word } from '@konin-biyori/api-contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Column, Divided, Icon, Row, Tag, Touchable } from './ui';
import { WordSummary } from './WordDetails';

/** `isKnown` is undefined where the mark is absent or not worth showing. */
export function WordRow({ word, isKnown }: { word: Word; isKnown?: boolean }) {
  const { t } = useTranslation();
  const mark =
    isKnown === undefined ? null : t(isKnown ? 'words.filters.known' : 'words.filters.unknown');
  return (
    <Touchable
      label={[word.headword, word.meaning, mark].filter(Boolean).join(', ')}
      onPress={() => router.push(`/word/${word.id}`)}
    >
      <Divided>
        <Row>
          <Column isFlexible>
            <WordSummary word={word} />
          </Column>
          {mark !== null && <Tag label={mark} hue={isKnown ? 'green' : 'amber'} />}
          <Icon name="forward" color="tertiary" size={18} />
        </Row>
      </Divided>
    </Touchable>
  );
}
