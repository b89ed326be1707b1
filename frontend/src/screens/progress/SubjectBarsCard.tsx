import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ChartBar } from '@/components/charts/ChartBar';
import { Card, Column, Heading, Touchable } from '@/components/ui';
import type { CatalogSubject } from '@/domain/catalog';
import { calculateSubjectScore } from '@/domain/scores';
import { useProgressSummary } from '@/hooks/useFocusedStore';
import { getSubjectHue } from '@/theme';

export function SubjectBarsCard({ subjects }: { subjects: CatalogSubject[] }) {
  const { t } = useTranslation();
  const { answers } = useProgressSummary();
  return (
    <Card gap="xs">
      <Heading variant="label">{t('progress.subjectsTitle')}</Heading>
      <Column>
        {subjects.map((subject) => {
          const { percent } = calculateSubjectScore(subject, answers);
          return (
            <Touchable
              key={subject.id}
              label={t('progress.subjectBar', { name: subject.name, percent })}
              onPress={() => router.push(`/subject/${subject.id}`)}
            >
              <ChartBar
                name={subject.name}
                percent={percent}
                valueLabel={`${percent}%`}
                color={getSubjectHue(subject)}
              />
            </Touchable>
          );
        })}
      </Column>
    </Card>
  );
}
