import { getImageName } from '@konin-biyori/api-contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { BookmarkButton } from '@/components/BookmarkButton';
import { prepareFormulas } from '@/components/markup/formulaCache';
import { Button, ConfirmSheet, Row, Screen } from '@/components/ui';
import {
  getSessionKey,
  gradeChoice,
  isCurrentAnswered,
  type QuizSession,
} from '@/domain/quizSession';
import type { QuestionWithPassage } from '@/hooks/useContent';
import { useFigure } from '@/hooks/useFigure';
import { useHaptics } from '@/hooks/useHaptics';
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';
import { useStores } from '@/store/StoresContext';

import { QuizQuestion } from './QuizQuestion';
import { QuizTopBar } from './QuizTopBar';
import { useActiveTime } from './useActiveTime';
import type { QuizItems } from './useQuizItems';

function SaveSheet({ sessionKey }: { sessionKey: string }) {
  const { t } = useTranslation();
  const { quizzes } = useStores();
  const { isConfirming, confirmLeave, cancelLeave } = useLeaveConfirmation(true);

  function discardQuiz() {
    quizzes.abandonSession(sessionKey);
    confirmLeave();
  }

  return (
    <ConfirmSheet
      isOpen={isConfirming}
      title={t('quiz.leaveTitle')}
      message={t('quiz.leaveMessage')}
      actions={[
        { label: t('quiz.save'), onPress: confirmLeave },
        { label: t('quiz.discard'), variant: 'secondary', onPress: discardQuiz },
      ]}
      cancelLabel={t('common.keepGoing')}
      onClose={cancelLeave}
    />
  );
}

type QuestionRunProps = { session: QuizSession; question: QuestionWithPassage; items: QuizItems };

export function QuestionRun({ session, question, items }: QuestionRunProps) {
  const { t } = useTranslation();
  const { quizzes } = useStores();
  const playHaptic = useHaptics();
  const sessionKey = getSessionKey(session);
  const nextQuestion = items.questions[session.itemIds[session.currentIndex + 1] ?? ''];

  useActiveTime(session);
  // Loaded ahead, so that the next question's choices do not move when its figure appears.
  useFigure(nextQuestion?.imageUrl ? getImageName(nextQuestion.imageUrl) : null);
  useEffect(
    () =>
      prepareFormulas([
        question.explanation,
        nextQuestion?.stem ?? '',
        ...(nextQuestion?.choices ?? []),
      ]),
    [question, nextQuestion],
  );

  function answerQuestion(choice: string | null) {
    const { isCorrect } = gradeChoice(question, choice);
    quizzes.answerQuestion(sessionKey, question, choice);
    playHaptic(isCorrect ? 'success' : 'error');
  }

  const footer = isCurrentAnswered(session) ? (
    <Row gap="md">
      <BookmarkButton itemId={question.id} isLarge />
      <Button label={t('common.next')} isFlexible onPress={() => quizzes.advance(sessionKey)} />
    </Row>
  ) : (
    <Button variant="quiet" label={t('quiz.dontKnow')} onPress={() => answerQuestion(null)} />
  );

  return (
    <Screen header={<QuizTopBar session={session} />} footer={footer}>
      <QuizQuestion
        key={question.id}
        session={session}
        question={question}
        location={items.catalog.locate(question.id)}
        onChoose={answerQuestion}
      />
      <SaveSheet sessionKey={sessionKey} />
    </Screen>
  );
}
