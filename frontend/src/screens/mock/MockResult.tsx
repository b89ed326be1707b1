import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SolvedQuestionRow } from '@/components/question/SolvedQuestion';
import { Button, Icon, Row, Screen, Text } from '@/components/ui';
import { ListBody } from '@/components/ui/ListBody';
import { gradeItems } from '@/domain/mockExam';
import { navigateBack } from '@/lib/navigation';

import type { MockPaperProps } from './MockPaper';
import { MockResultSummary } from './MockResultSummary';

export function MockResult({
  subject,
  exam,
  questions,
  score,
}: MockPaperProps & { score: number }) {
  const { t } = useTranslation();
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const items = gradeItems(exam, questions);

  return (
    <Screen footer={<Button label={t('common.done')} onPress={navigateBack} />}>
      <ListBody
        data={items}
        keyExtractor={({ questionId }) => questionId}
        ListHeaderComponent={<MockResultSummary subject={subject} items={items} score={score} />}
        renderItem={({ item: { question, isCorrect, chosenIndex }, index }) => {
          const missKey = chosenIndex === null ? 'score.unanswered' : 'quiz.wrong';
          const label = `${t('mock.questionNumber', { number: index + 1 })} · ${t(isCorrect ? 'quiz.correct' : missKey)}`;
          const color = isCorrect ? 'green' : 'red';
          return (
            <SolvedQuestionRow
              question={question}
              chosenChoice={exam.choices[question.id]}
              isExpanded={expandedIds.includes(question.id)}
              onToggle={() => setExpandedIds(xor(expandedIds, [question.id]))}
              summaryLabel={label}
              summary={
                <Row>
                  <Icon name={isCorrect ? 'circle' : 'close'} color={color} size={15} isHeavy />
                  <Text variant="cell" color={color} isBold>
                    {label}
                  </Text>
                </Row>
              }
            />
          );
        }}
      />
    </Screen>
  );
}
