import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { QuizSession } from '@/domain/quizSession';
import { openQuiz } from '@/hooks/useQuizLauncher';
import { space, useTheme } from '@/theme';

import { Button, type ButtonProps, Card, Column, Row, Text } from './ui';

const MIN_TEXT_WIDTH = 130;

/** A tinted card that offers one action. */
export function PromptCard({
  title,
  detail,
  action,
}: {
  title: string;
  detail: string;
  action: ButtonProps;
}) {
  const flexBasis = MIN_TEXT_WIDTH * useTheme().fontScale;
  return (
    <Card color="accentTint" style={styles.card}>
      <Row isWrapping>
        <Column style={[styles.text, { flexBasis }]}>
          <Text variant="label">{title}</Text>
          <Text variant="detail" color="secondary">
            {detail}
          </Text>
        </Column>
        <Button isCompact {...action} />
      </Row>
    </Card>
  );
}

export function ResumeCard({ title, session }: { title: string; session: QuizSession }) {
  const { t } = useTranslation();
  const position = { position: session.currentIndex + 1, total: session.itemIds.length };
  return (
    <PromptCard
      title={title}
      detail={t(`quiz.resumeFrom.${session.itemType}`, position)}
      action={{ label: t('quiz.resume'), onPress: () => openQuiz(session) }}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  text: { flexGrow: 1, flexShrink: 1 },
});
