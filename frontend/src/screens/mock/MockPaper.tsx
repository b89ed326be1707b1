import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '@/components/AccessGate';
import { ChoiceList } from '@/components/question/ChoiceList';
import { QuestionPrompt } from '@/components/question/QuestionPrompt';
import {
  Button,
  Column,
  ConfirmSheet,
  IconButton,
  Row,
  Screen,
  ScrollBody,
  Tag,
  Text,
  TopBar,
} from '@/components/ui';
import type { CatalogSubject } from '@/domain/catalog';
import { gradeItems, type MockExam } from '@/domain/mockExam';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { QuestionWithPassage } from '@/hooks/useContent';
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';
import { useStores } from '@/store/StoresContext';
import { getSubjectHue } from '@/theme';

import { AnswerSheet } from './AnswerSheet';
import { ExamTimer } from './ExamTimer';

function LeaveSheet({ exam }: { exam: MockExam }) {
  const { t } = useTranslation();
  const { exams } = useStores().mockExams;
  const { isConfirming, confirmLeave, cancelLeave } = useLeaveConfirmation(true);

  function discardExam() {
    confirmLeave();
    exams.removeWhere(({ id }) => id === exam.id);
  }

  return (
    <ConfirmSheet
      isOpen={isConfirming}
      title={t('mock.leaveTitle')}
      message={t('mock.leaveMessage')}
      actions={[
        { label: t('mock.leave'), onPress: confirmLeave },
        { label: t('mock.discard'), variant: 'secondary', onPress: discardExam },
      ]}
      cancelLabel={t('common.keepGoing')}
      onClose={cancelLeave}
    />
  );
}

export type MockPaperProps = {
  subject: CatalogSubject;
  exam: MockExam;
  questions: QuestionWithPassage[];
};

export function MockPaper({ subject, exam, questions }: MockPaperProps) {
  const { t } = useTranslation();
  const { mockExams } = useStores();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const items = gradeItems(exam, questions);
  const index = Math.min(exam.currentIndex, items.length - 1);
  const item = items[index];
  useAnnouncement(t('mock.questionNumber', { number: index + 1 }));
  if (!item) return <NotFoundState />;

  const { question, sectionNumber, points } = item;
  const isFlagged = exam.flaggedIds.includes(question.id);
  const isLast = index === items.length - 1;
  const submitExam = () => mockExams.submitExam(exam, questions);

  function showQuestion(questionIndex: number) {
    mockExams.showQuestion(subject.id, questionIndex);
    setIsSheetOpen(false);
  }

  return (
    <Screen
      header={
        <TopBar icon="close">
          <Column isFlexible isCentered>
            <ExamTimer exam={exam} />
          </Column>
          <IconButton
            icon="grid"
            label={t('mock.answerSheet')}
            onPress={() => setIsSheetOpen(true)}
          />
        </TopBar>
      }
      footer={
        <Row>
          <IconButton
            role="checkbox"
            aria-checked={isFlagged}
            icon="flag"
            label={t('mock.flag')}
            color={isFlagged ? 'amber' : 'secondary'}
            isFilled={isFlagged}
            isLarge
            onPress={() => mockExams.toggleFlag(subject.id, question.id)}
          />
          <IconButton
            icon="back"
            label={t('common.previous')}
            disabled={index === 0}
            isLarge
            onPress={() => showQuestion(index - 1)}
          />
          <Button
            label={t(isLast ? 'mock.finish' : 'common.next')}
            isFlexible
            onPress={() => (isLast ? setIsSheetOpen(true) : showQuestion(index + 1))}
          />
        </Row>
      }
    >
      <ScrollBody key={question.id}>
        <Row isSpread>
          <Tag
            label={`${sectionNumber}. ${subject.examSections.find(({ number }) => number === sectionNumber)?.name ?? ''}`}
            hue={getSubjectHue(subject)}
          />
          <Text variant="detail" color="tertiary" isBold>
            {t('mock.position', { position: index + 1, total: items.length, points })}
          </Text>
        </Row>
        <QuestionPrompt question={question} />
        <ChoiceList
          choices={question.choices}
          chosenChoice={exam.choices[question.id] ?? null}
          onChoose={(choice) => mockExams.selectChoice(subject.id, question.id, choice)}
        />
      </ScrollBody>
      <AnswerSheet
        isOpen={isSheetOpen}
        exam={exam}
        items={items}
        onSelect={showQuestion}
        onSubmit={submitExam}
        onClose={() => setIsSheetOpen(false)}
      />
      <LeaveSheet exam={exam} />
    </Screen>
  );
}
