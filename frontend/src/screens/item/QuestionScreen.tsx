import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ItemGate, NotFoundState } from '@/components/AccessGate';
import { BookmarkButton } from '@/components/BookmarkButton';
import { PendingContent } from '@/components/PendingContent';
import { SolvedQuestion } from '@/components/question/SolvedQuestion';
import { LocationTag } from '@/components/Tags';
import { Row, Screen, ScrollBody, TopBar } from '@/components/ui';
import type { ItemLocation } from '@/domain/catalog';
import { readQuestions, useContent } from '@/hooks/useContent';

function QuestionDetail({ id, location }: { id: string; location: ItemLocation }) {
  const { t } = useTranslation();
  const { release } = useContent();
  const query = useQuery({
    queryKey: ['question', release.releaseId, id],
    queryFn: () => readQuestions(release, [id]),
  });
  if (!query.data) return <PendingContent query={query} />;
  const [question] = query.data;
  if (!question) return <NotFoundState />;

  return (
    <Screen
      header={
        <TopBar title={t('review.questionTitle')}>
          <BookmarkButton itemId={id} />
        </TopBar>
      }
    >
      <ScrollBody>
        <Row>
          <LocationTag location={location} />
        </Row>
        <SolvedQuestion question={question} />
      </ScrollBody>
    </Screen>
  );
}

export function QuestionScreen() {
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  return (
    <ItemGate id={questionId}>
      {(location) => <QuestionDetail id={questionId} location={location} />}
    </ItemGate>
  );
}
