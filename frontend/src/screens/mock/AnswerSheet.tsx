import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfirmSheet, Icon, Row, Text, Touchable } from '@/components/ui';
import type { MockExam, MockItem } from '@/domain/mockExam';
import { radius, useTheme } from '@/theme';

type AnswerSheetProps = {
  isOpen: boolean;
  exam: MockExam;
  items: MockItem[];
  onSelect: (index: number) => void;
  onSubmit: () => void;
  onClose: () => void;
};

export function AnswerSheet({
  isOpen,
  exam,
  items,
  onSelect,
  onSubmit,
  onClose,
}: AnswerSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const blankCount = items.filter(({ questionId }) => !(questionId in exam.choices)).length;

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('mock.answerSheet')}
      message={t('mock.sheetSummary', { blankCount, flaggedCount: exam.flaggedIds.length })}
      actions={[{ label: t('mock.submit'), onPress: onSubmit }]}
      cancelLabel={t('common.keepGoing')}
      onClose={onClose}
    >
      <Row isWrapping>
        {items.map(({ questionId }, index) => {
          const isAnswered = questionId in exam.choices;
          const isFlagged = exam.flaggedIds.includes(questionId);
          const labels = [
            t('mock.questionNumber', { number: index + 1 }),
            t(isAnswered ? 'mock.answered' : 'score.unanswered'),
            isFlagged && t('mock.flag'),
          ];
          return (
            <Touchable
              key={questionId}
              label={labels.filter(Boolean).join(', ')}
              onPress={() => onSelect(index)}
              style={[
                styles.cell,
                { borderColor: isAnswered ? colors.accent : colors.track },
                isAnswered && { backgroundColor: colors.accent },
              ]}
            >
              <Text variant="label" color={isAnswered ? 'onAccent' : 'secondary'} maxScale={1.3}>
                {index + 1}
              </Text>
              {isFlagged && (
                <View style={[styles.flag, { backgroundColor: colors.sunTint }]}>
                  <Icon name="flag" color="amber" size={13} isFilled />
                </View>
              )}
            </Touchable>
          );
        })}
      </Row>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: '17.6%',
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.tile,
  },
  flag: { position: 'absolute', top: -7, right: -6, padding: 4, borderRadius: radius.pill },
});
