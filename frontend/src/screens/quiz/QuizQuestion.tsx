import { convertMarkupToText } from '@konin-biyori/markup';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, type ScrollView } from 'react-native';

import { ChoiceList } from '@/components/question/ChoiceList';
import { Explanation } from '@/components/question/Explanation';
import { QuestionPrompt } from '@/components/question/QuestionPrompt';
import { LocationTag } from '@/components/Tags';
import { Row, ScrollBody } from '@/components/ui';
import type { ItemLocation } from '@/domain/catalog';
import { isCurrentAnswered, orderChoices, type QuizSession } from '@/domain/quizSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { QuestionWithPassage } from '@/hooks/useContent';
import { space, useTheme } from '@/theme';

/** A long explanation scrolls only this far into view, so that the marked choices stay visible. */
const MAX_EXPLANATION_VIEWPORT_SHARE = 0.55;
const EXPLANATION_DELAY_MS = 32;

type QuizQuestionProps = {
  session: QuizSession;
  question: QuestionWithPassage;
  location: ItemLocation | undefined;
  onChoose: (choice: string) => void;
};

export function QuizQuestion({ session, question, location, onChoose }: QuizQuestionProps) {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const viewportHeight = useRef(0);
  const animated = !useTheme().isMotionReduced;
  const isAnswered = isCurrentAnswered(session);
  // The marks on the choices are drawn first, without waiting for the explanation's layout.
  const [isExplained, setIsExplained] = useState(isAnswered);
  useEffect(() => {
    if (!isAnswered) return;
    const timer = setTimeout(() => setIsExplained(true), EXPLANATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAnswered]);

  const verdict = session.verdicts[session.currentIndex] ? 'correct' : 'wrong';
  useAnnouncement(
    isExplained
      ? `${t(`quiz.${verdict}`)}. ${convertMarkupToText(question.explanation)}`
      : convertMarkupToText(question.stem),
  );

  function scrollToExplanation({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const visibleHeight = Math.min(
      layout.height + space.md,
      viewportHeight.current * MAX_EXPLANATION_VIEWPORT_SHARE,
    );
    scrollView.current?.scrollTo({
      y: Math.max(0, layout.y + visibleHeight - viewportHeight.current),
      animated,
    });
  }

  return (
    <ScrollBody
      ref={scrollView}
      onLayout={({ nativeEvent }) => (viewportHeight.current = nativeEvent.layout.height)}
    >
      {location && (
        <Row>
          <LocationTag location={location} />
        </Row>
      )}
      <QuestionPrompt question={question} />
      <ChoiceList
        choices={orderChoices(question, session.isShuffled ? session.id : null)}
        chosenChoice={session.currentChoice}
        correctChoice={isAnswered ? question.choices[question.correctIndex] : undefined}
        onChoose={onChoose}
      />
      {isExplained && (
        <Explanation question={question} heading={verdict} onLayout={scrollToExplanation} />
      )}
    </ScrollBody>
  );
}
