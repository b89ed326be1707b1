import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SkeletonBlock } from '@/components/PendingContent';
import { StateMessage } from '@/components/StateMessage';
import { Button, Screen, ScrollBody, SearchField, Text, TopBar } from '@/components/ui';
import { CardSeparator, ListBody } from '@/components/ui/ListBody';
import { parseSearchTerms } from '@/domain/search';
import { useContent, useItemAccess } from '@/hooks/useContent';
import { searchContent } from '@/store/searchIndex';

import { SearchResultRow } from './SearchResultRow';

const SearchResults = memo(function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const { catalog, release } = useContent();
  const canOpenItem = useItemAccess(catalog);
  const terms = parseSearchTerms(query);
  // The search also runs for an empty query, which builds the index while the learner types.
  const { data, isError, refetch } = useQuery({
    queryKey: ['search', release.releaseId, terms],
    queryFn: async () => ({ term: terms[0], entries: await searchContent(release, terms) }),
    placeholderData: keepPreviousData,
  });

  if (isError) {
    return (
      <StateMessage
        drawing="signpost"
        title={t('launch.readFailedTitle')}
        message={t('launch.readFailedMessage')}
      >
        <Button label={t('common.retry')} onPress={() => void refetch()} />
      </StateMessage>
    );
  }
  if (terms.length === 0) {
    return (
      <StateMessage
        drawing="search"
        title={t('search.introTitle')}
        message={t('search.introMessage')}
      />
    );
  }
  if (!data?.term) {
    return (
      <ScrollBody>
        {[1, 2, 3].map((row) => (
          <SkeletonBlock key={row} height={112} />
        ))}
      </ScrollBody>
    );
  }

  const { term } = data;
  const entries = data.entries.filter(({ id }) => canOpenItem(id));
  if (entries.length === 0) {
    return (
      <StateMessage
        drawing="signpost"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
      />
    );
  }
  return (
    <ListBody
      key={`${term}/${entries.length}`}
      data={entries}
      keyExtractor={({ id }) => id}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponent={
        <>
          <Text variant="detail" color="tertiary" accessibilityLiveRegion="polite">
            {t('search.resultCount', { count: entries.length })}
          </Text>
          <CardSeparator />
        </>
      }
      renderItem={({ item }) => <SearchResultRow entry={item} term={term} />}
    />
  );
});

export function SearchScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <Screen
      header={
        <TopBar>
          <SearchField label={t('search.title')} autoFocus onChangeText={setQuery} />
        </TopBar>
      }
    >
      <SearchResults query={useDeferredValue(query)} />
    </Screen>
  );
}
