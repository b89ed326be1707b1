import { findHeadwordRange, type Word } from '@konin-biyori/api-contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { useStores } from '@/store/StoresContext';
import { radius } from '@/theme';

import { Card, Column, Heading, IconButton, Text } from './ui';

/** A longer headword would not fit a 320 pt card in the display size. */
const MAX_DISPLAY_LENGTH = 9;

export function Headword({ word }: { word: Word }) {
  return (
    <Heading
      variant={word.headword.length > MAX_DISPLAY_LENGTH ? 'headline' : 'display'}
      accessibilityLanguage="en"
      maxScale={1.1}
      isCentered
    >
      {word.headword}
    </Heading>
  );
}

export function PronunciationButton({ word }: { word: Word }) {
  const { t } = useTranslation();
  const { speakEnglish } = useStores().services;
  const [hasSpoken, setHasSpoken] = useState(false);

  function pronounceWord() {
    speakEnglish(word.headword);
    setHasSpoken(true);
  }

  return (
    <Column gap="xs" isCentered>
      <IconButton
        icon="speaker"
        color="indigo"
        label={t('words.pronounce')}
        onPress={pronounceWord}
      />
      {hasSpoken && Platform.OS === 'ios' && (
        <Text variant="detail" color="tertiary" isCentered>
          {t('words.silentModeHint')}
        </Text>
      )}
    </Column>
  );
}

export function WordMeaning({ word }: { word: Word }) {
  const { example } = word;
  const { start, end } = findHeadwordRange(word) ?? { start: 0, end: 0 };
  return (
    <Column gap="xxl" style={styles.meaning}>
      <Text variant="meaning" isCentered>
        {word.meaning}
      </Text>
      <Card gap="xs" style={styles.example}>
        <Text variant="choice" accessibilityLanguage="en">
          {example.slice(0, start)}
          <Text variant="choice" color="indigo" isBold>
            {example.slice(start, end)}
          </Text>
          {example.slice(end)}
        </Text>
        <Text variant="cell" color="secondary">
          {word.exampleTranslation}
        </Text>
      </Card>
    </Column>
  );
}

/** A word and its meaning, as a list shows them. */
export function WordSummary({ word }: { word: Word }) {
  return (
    <Column>
      <Text variant="label" accessibilityLanguage="en">
        {word.headword}
      </Text>
      <Text variant="cell" color="secondary">
        {word.meaning}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  meaning: { alignSelf: 'stretch' },
  example: { borderRadius: radius.control },
});
