import { countBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ResumeCard } from '@/components/PromptCard';
import { StateMessage } from '@/components/StateMessage';
import { Button, Chips, Column, Heading, Screen } from '@/components/ui';
import { CardSeparator, ListBody } from '@/components/ui/ListBody';
import { listReviewEntries, type ReviewListName } from '@/domain/reviewList';
import { useContent, useSubjectAccess } from '@/hooks/useContent';
import { useProgressSummary } from '@/hooks/useFocusedStore';
import { useSavedQuizzes } from '@/hooks/useQuizLauncher';

import { ReviewActions } from './ReviewActions';
import { ReviewRow } from './ReviewRow';
import { ReviewTabs } from './ReviewTabs';

const LIST_NAMES: ReviewListName[] = ['wrong', 'bookmarks'];

function SavedReviews() {
  const { t } = useTranslation();
  return useSavedQuizzes('review').map((session) => (
    <Column key={session.id}>
      <ResumeCard title={t('review.savedReview')} session={session} />
      <CardSeparator />
    </Column>
  ));
}

export function ReviewScreen() {
  const { t } = useTranslation();
  const { catalog } = useContent();
  const summary = useProgressSummary();
  const canOpen = useSubjectAccess();
  const [listName, setListName] = useState<ReviewListName>('wrong');
  const [chosenSubjectId, setChosenSubjectId] = useState<string | null>(null);
  const lists = useMemo(
    () => ({
      wrong: listReviewEntries('wrong', summary, catalog, canOpen),
      bookmarks: listReviewEntries('bookmarks', summary, catalog, canOpen),
    }),
    [summary, catalog, canOpen],
  );

  const counts = countBy(lists[listName], ({ subject }) => subject.id);
  const subjectId = chosenSubjectId && counts[chosenSubjectId] ? chosenSubjectId : null;
  const entries = lists[listName].filter(
    ({ subject }) => subjectId === null || subject.id === subjectId,
  );
  const subjectOptions = catalog.subjects
    .filter(({ id }) => counts[id])
    .map(({ id, name }) => ({ value: id, label: `${name} ${counts[id]}` }));
  const isEmpty = entries.length === 0;

  const header = (
    <>
      <Column>
        <Heading variant="headline">{t('tabs.review')}</Heading>
        <ReviewTabs
          label={t('tabs.review')}
          options={LIST_NAMES.map((value) => ({
            value,
            label: `${t(`review.${value}.name`)} ${lists[value].length}`,
          }))}
          value={listName}
          onChange={setListName}
        />
      </Column>
      {isEmpty ? (
        <SavedReviews />
      ) : (
        <Chips
          isScrolling
          label={t('review.subjectFilter')}
          options={[{ value: null, label: t('common.all') }, ...subjectOptions]}
          value={subjectId}
          onChange={setChosenSubjectId}
        />
      )}
    </>
  );

  return (
    <Screen
      isTab
      header={header}
      footer={
        isEmpty ? (
          <Button
            variant="secondary"
            label={t('common.goStudy')}
            onPress={() => router.navigate('/')}
          />
        ) : (
          <ReviewActions entries={entries} />
        )
      }
    >
      {isEmpty ? (
        <StateMessage
          drawing={listName === 'wrong' ? 'summit' : 'bookmark'}
          title={t(`review.${listName}.emptyTitle`)}
          message={t(`review.${listName}.emptyMessage`)}
        />
      ) : (
        <ListBody
          key={`${listName}/${subjectId}`}
          data={entries}
          keyExtractor={({ itemId }) => itemId}
          ItemSeparatorComponent={CardSeparator}
          ListHeaderComponent={SavedReviews}
          renderItem={({ item }) => (
            <ReviewRow
              entry={item}
              wrongCount={summary.answers.get(item.itemId)?.wrongCount ?? 0}
            />
          )}
        />
      )}
    </Screen>
  );
}
