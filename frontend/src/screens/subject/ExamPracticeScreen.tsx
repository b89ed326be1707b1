import { useTranslation } from 'react-i18next';

import { SubjectGate } from '@/components/AccessGate';
import { Screen, TopBar } from '@/components/ui';
import { getSubjectHue } from '@/theme';

import { TopicList } from './TopicList';

/** The topics of a subject whose own screen is about its words. */
export function ExamPracticeScreen() {
  const { t } = useTranslation();
  return (
    <SubjectGate>
      {(subject) => (
        <Screen header={<TopBar title={t('subject.examPractice')} />}>
          <TopicList topics={subject.topics} hue={getSubjectHue(subject)} />
        </Screen>
      )}
    </SubjectGate>
  );
}
