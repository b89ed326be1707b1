import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Illustration } from '@/components/illustrations/Illustration';
import { Card, Column, Heading, type IconName, IconTile, Row, Text } from '@/components/ui';
import { listQuestionIds } from '@/domain/catalog';
import { useOrderedSubjects } from '@/hooks/useOrderedSubjects';
import { space } from '@/theme';

function Benefit({ icon, title, detail }: { icon: IconName; title: string; detail: string }) {
  return (
    <Row accessible gap="md">
      <IconTile name={icon} />
      <Column isFlexible>
        <Text isBold>{title}</Text>
        <Text variant="detail" color="secondary">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

/** The counts are those of the downloaded content. */
export function PlanBenefits() {
  const { t } = useTranslation();
  const subjects = useOrderedSubjects().foundationSubjects;
  const hasRoomForDrawing = useWindowDimensions().height >= 700;
  const questionCount = sumBy(subjects, (subject) => listQuestionIds(subject).length);
  const pageCount = sumBy(subjects, ({ pageIds }) => pageIds.length);
  return (
    <Card color="accentTint" style={styles.card}>
      <Column gap="sm" isCentered>
        {hasRoomForDrawing && <Illustration name="sunrise" width={132} />}
        <Heading variant="headline" maxScale={1.1} isCentered>
          {t('plan.headline')}
          {'\n'}
          <Text variant="headline" maxScale={1.1} color="indigo">
            {t('plan.headlineAccent')}
          </Text>
        </Heading>
      </Column>
      <Benefit
        icon="layers"
        title={t('plan.questionsBenefit', { subjectCount: subjects.length, questionCount })}
        detail={t('plan.questionsDetail')}
      />
      <Benefit
        icon="book"
        title={t('plan.textbookBenefit')}
        detail={t('plan.textbookDetail', { count: pageCount })}
      />
      <Benefit icon="offline" title={t('plan.offlineBenefit')} detail={t('plan.offlineDetail')} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.xl } });
