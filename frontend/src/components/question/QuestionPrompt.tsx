import { getImageName } from '@konin-biyori/api-contract';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Figure } from '@/components/markup/Figure';
import { Markup } from '@/components/markup/Markup';
import { Card, Column, Icon, Row, Text, Touchable } from '@/components/ui';
import type { QuestionWithPassage } from '@/hooks/useContent';
import { MIN_TARGET_SIZE, space } from '@/theme';

function Passage({ body }: { body: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(true);
  return (
    <Card gap="xs" style={[styles.passage, !isExpanded && styles.collapsed]}>
      <Touchable
        label={t('quiz.passage')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row style={styles.toggle}>
          <Icon name="document" color="indigo" size={18} />
          <Column isFlexible>
            <Text variant="cell" color="indigo" isBold>
              {t('quiz.passage')}
            </Text>
          </Column>
          <Text variant="detail" color="tertiary">
            {t(isExpanded ? 'quiz.collapse' : 'quiz.expand')}
          </Text>
          <Icon name={isExpanded ? 'collapse' : 'expand'} color="tertiary" size={18} />
        </Row>
      </Touchable>
      {isExpanded && <Markup source={body} variant="reading" />}
    </Card>
  );
}

/** The passage, stem and figure of a question. */
export const QuestionPrompt = memo(function QuestionPrompt({
  question,
}: {
  question: QuestionWithPassage;
}) {
  const { passageBody, stem, imageUrl, imageAlt } = question;
  return (
    <>
      {passageBody !== undefined && <Passage body={passageBody} />}
      <Markup source={stem} variant="stem" />
      {imageUrl !== null && (
        <Figure key={imageUrl} name={getImageName(imageUrl)} alt={imageAlt ?? ''} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  passage: { paddingTop: space.xs },
  collapsed: { paddingBottom: space.xs },
  toggle: { minHeight: MIN_TARGET_SIZE },
});
