import type { Question } from '@konin-biyori/api-contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewProps } from 'react-native';

import { Markup } from '@/components/markup/Markup';
import { Button, Card, Heading, Icon, Row } from '@/components/ui';
import { space } from '@/theme';

const HEADINGS = {
  correct: { icon: 'circle', color: 'green' },
  wrong: { icon: 'close', color: 'red' },
  explanation: { icon: 'lightbulb', color: 'indigo' },
} as const;

export function ReportButton({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="quiet"
      icon="flag"
      label={t('quiz.report')}
      isCompact
      onPress={() => router.push({ pathname: '/contact', params: { itemId } })}
    />
  );
}

type ExplanationProps = Pick<ViewProps, 'onLayout'> & {
  question: Question;
  heading?: keyof typeof HEADINGS;
};

export function Explanation({ question, heading = 'explanation', onLayout }: ExplanationProps) {
  const { t } = useTranslation();
  const { icon, color } = HEADINGS[heading];
  return (
    <Card gap="xs" onLayout={onLayout} style={styles.card}>
      <Row isSpread>
        <Row>
          <Icon name={icon} color={color} isHeavy={heading !== 'explanation'} />
          <Heading color={color}>{t(`quiz.${heading}`)}</Heading>
        </Row>
        <ReportButton itemId={question.id} />
      </Row>
      <Markup source={question.explanation} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.sm } });
