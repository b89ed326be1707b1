import type { Word } from '@konin-biyori/api-contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/components/StateMessage';
import { Button, Row, Screen } from '@/components/ui';
import { getSessionKey, type QuizSession } from '@/domain/quizSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHaptics } from '@/hooks/useHaptics';
import { navigateBack } from '@/lib/navigation';
import { useStores } from '@/store/StoresContext';

import { QuizTopBar } from './QuizTopBar';
import { useActiveTime } from './useActiveTime';
import { WordCard } from './WordCard';

const WORDS_PER_BREAK = 10;

/** A run of word cards. It is always saved, so closing it asks nothing. */
export function WordRun({ session, word }: { session: QuizSession; word: Word }) {
  const { t } = useTranslation();
  const { quizzes } = useStores();
  const playHaptic = useHaptics();
  const { currentIndex, itemIds } = session;
  const [revealedId, setRevealedId] = useState<string | null>(null);
  const [resumedIndex, setResumedIndex] = useState(currentIndex);
  const header = <QuizTopBar session={session} />;
  useActiveTime(session);

  const isRevealed = revealedId === word.id;
  const revealWord = () => setRevealedId(word.id);
  useAnnouncement(isRevealed ? word.meaning : word.headword);

  function markWord(isKnown: boolean) {
    playHaptic('selection');
    quizzes.markWord(getSessionKey(session), word.id, isKnown);
  }

  if (currentIndex % WORDS_PER_BREAK === 0 && currentIndex !== resumedIndex) {
    return (
      <Screen
        header={header}
        footer={
          <>
            <Button variant="secondary" label={t('words.takeBreak')} onPress={navigateBack} />
            <Button label={t('common.keepGoing')} onPress={() => setResumedIndex(currentIndex)} />
          </>
        }
      >
        <StateMessage
          drawing="cloud"
          title={t('words.breakTitle', { count: currentIndex })}
          message={t('words.breakMessage', { count: itemIds.length - currentIndex })}
        />
      </Screen>
    );
  }

  const footer = isRevealed ? (
    <Row gap="md">
      <Button
        variant="secondary"
        label={t('words.dontKnow')}
        isFlexible
        onPress={() => markWord(false)}
      />
      <Button label={t('words.know')} isFlexible onPress={() => markWord(true)} />
    </Row>
  ) : (
    <Button variant="secondary" label={t('words.reveal')} onPress={revealWord} />
  );

  return (
    <Screen header={header} footer={footer}>
      <WordCard
        key={word.id}
        word={word}
        caption={t('daily.titleWithDay', { day: word.dayIndex })}
        isRevealed={isRevealed}
        onReveal={revealWord}
        onMark={markWord}
      />
    </Screen>
  );
}
