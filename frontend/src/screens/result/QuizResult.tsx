import { convertMarkupToText } from '@konin-biyori/markup';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Illustration } from '@/components/illustrations/Illustration';
import { Markup } from '@/components/markup/Markup';
import { SolvedQuestionRow } from '@/components/question/SolvedQuestion';
import { Button, Column, Heading, Icon, Row, Screen } from '@/components/ui';
import { ListBody } from '@/components/ui/ListBody';
import { WordRow } from '@/components/WordRow';
import type { QuizSession } from '@/domain/quizSession';
import { navigateBack } from '@/lib/navigation';
import type { QuizItems } from '@/screens/quiz/useQuizItems';
import { useStores } from '@/store/StoresContext';

import { ResultSummary } from './ResultSummary';

export function QuizResult({ session, items }: { session: QuizSession; items: QuizItems }) {
  const { t } = useTranslation();
  const { quizzes } = useStores();
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const { itemIds, itemType, verdicts, source } = session;
  const wrongIds = itemIds.filter((_, index) => !verdicts[index]);
  const hasWrongItems = wrongIds.length > 0;

  function renderWrongItem({ item: id }: { item: string }) {
    const word = items.words[id];
    const question = items.questions[id];
    if (!question) return word ? <WordRow word={word} /> : null;

    const correctChoice = question.choices[question.correctIndex] ?? '';
    return (
      <SolvedQuestionRow
        question={question}
        isExpanded={expandedIds.includes(id)}
        onToggle={() => setExpandedIds(xor(expandedIds, [id]))}
        summaryLabel={`${t('quiz.correctAnswer')} ${convertMarkupToText(correctChoice)}`}
        summary={
          <Row>
            <Icon name="circle" color="green" size={15} isHeavy />
            <Column isFlexible>
              <Markup source={correctChoice} variant="cell" />
            </Column>
          </Row>
        }
      />
    );
  }

  return (
    <Screen
      footer={
        <>
          {hasWrongItems && (
            <Button
              label={t(`result.retry.${itemType}`, { count: wrongIds.length })}
              onPress={() => quizzes.startSession({ ...session, itemIds: wrongIds })}
            />
          )}
          <Button
            variant={hasWrongItems ? 'secondary' : 'primary'}
            label={t(source === 'topic' ? 'result.backToTopic' : 'common.done')}
            onPress={navigateBack}
          />
        </>
      }
    >
      <ListBody
        data={wrongIds}
        keyExtractor={(id) => id}
        renderItem={renderWrongItem}
        ListHeaderComponent={
          <Column gap="xl">
            <ResultSummary session={session} catalog={items.catalog} />
            {hasWrongItems ? (
              <Heading>{t(`result.wrongItems.${itemType}`)}</Heading>
            ) : (
              <Column isCentered>
                <Illustration name="summit" width={200} />
              </Column>
            )}
          </Column>
        }
      />
    </Screen>
  );
}
