import { useTranslation } from 'react-i18next';

import { SubjectGate } from '@/components/AccessGate';
import { ResumeCard } from '@/components/PromptCard';
import { ScoreCard } from '@/components/ScoreCard';
import { Column, Notice, Screen, TopBar } from '@/components/ui';
import type { CatalogSubject } from '@/domain/catalog';
import { calculateSubjectScore } from '@/domain/scores';
import { useProgressSummary } from '@/hooks/useFocusedStore';
import { useSavedQuizzes } from '@/hooks/useQuizLauncher';
import { getSubjectHue } from '@/theme';

import { SubjectMenu } from './SubjectMenu';
import { TopicList } from './TopicList';

function SubjectOverview({ subject }: { subject: CatalogSubject }) {
  const { t } = useTranslation();
  const { name, scopeName, topics, wordIds } = subject;
  const score = calculateSubjectScore(subject, useProgressSummary().answers);
  const topicNames = new Map(topics.map((topic) => [topic.id, topic.name]));
  const savedQuiz = useSavedQuizzes('topic').find(({ scopeId }) => topicNames.has(scopeId));

  return (
    <Screen header={<TopBar />}>
      <TopicList
        topics={wordIds.length > 0 ? [] : topics}
        hue={getSubjectHue(subject)}
        header={
          <Column gap="md">
            <ScoreCard
              subject={subject}
              title={name}
              detail={scopeName ?? t('subject.topicCount', { count: topics.length })}
              score={score}
            />
            {savedQuiz && (
              <ResumeCard title={topicNames.get(savedQuiz.scopeId) ?? name} session={savedQuiz} />
            )}
            <SubjectMenu subject={subject} />
            {topics.length + wordIds.length === 0 && <Notice message={t('subject.comingSoon')} />}
          </Column>
        }
      />
    </Screen>
  );
}

export function SubjectScreen() {
  return <SubjectGate>{(subject) => <SubjectOverview subject={subject} />}</SubjectGate>;
}
