import { convertMarkupToText } from '@konin-biyori/markup';
import type { ReactNode } from 'react';

import { MarkupPreview } from '@/components/markup/MarkupPreview';
import { Column, Divided, Icon, Row, Touchable } from '@/components/ui';
import type { QuestionWithPassage } from '@/hooks/useContent';

import { ChoiceList } from './ChoiceList';
import { Explanation } from './Explanation';
import { QuestionPrompt } from './QuestionPrompt';

type SolvedQuestionProps = { question: QuestionWithPassage; chosenChoice?: string };

/** A whole question with its key and explanation. */
export function SolvedQuestion({ question, chosenChoice }: SolvedQuestionProps) {
  return (
    <>
      <QuestionPrompt question={question} />
      <ChoiceList
        choices={question.choices}
        chosenChoice={chosenChoice ?? null}
        correctChoice={question.choices[question.correctIndex]}
      />
      <Explanation question={question} />
    </>
  );
}

type SolvedQuestionRowProps = SolvedQuestionProps & {
  isExpanded: boolean;
  onToggle: () => void;
  /** A line under the stem, and its text for screen readers. */
  summary: ReactNode;
  summaryLabel: string;
};

/** A row of a result list that opens to the whole question. */
export function SolvedQuestionRow({
  isExpanded,
  onToggle,
  summary,
  summaryLabel,
  ...props
}: SolvedQuestionRowProps) {
  const { stem } = props.question;
  return (
    <Divided gap="md">
      <Touchable
        label={`${convertMarkupToText(stem)}, ${summaryLabel}`}
        aria-expanded={isExpanded}
        hitSlop={10}
        onPress={onToggle}
      >
        <Row>
          <Column gap="xs" isFlexible>
            {!isExpanded && <MarkupPreview source={stem} />}
            {summary}
          </Column>
          <Icon name={isExpanded ? 'collapse' : 'expand'} color="tertiary" size={18} />
        </Row>
      </Touchable>
      {isExpanded && <SolvedQuestion {...props} />}
    </Divided>
  );
}
