import { useTranslation } from 'react-i18next';

import { BarMeter, Column, Text, TopBar } from '@/components/ui';
import type { QuizSession } from '@/domain/quizSession';
import { calculatePercent } from '@/domain/scores';

export function QuizTopBar({
  session: { currentIndex, itemIds, verdicts },
}: {
  session: QuizSession;
}) {
  const { t } = useTranslation();
  return (
    <TopBar icon="close">
      <Column isFlexible>
        <BarMeter
          percent={calculatePercent(verdicts.length, itemIds.length)}
          label={t('quiz.progress')}
          isThick
        />
      </Column>
      <Text
        variant="cell"
        color="tertiary"
        maxScale={1.3}
        isBold
      >{`${currentIndex + 1} / ${itemIds.length}`}</Text>
    </TopBar>
  );
}
