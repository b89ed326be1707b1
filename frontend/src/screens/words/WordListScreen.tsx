import type { Word } from '@konin-biyori/api-contract';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { SubjectGate } from '@/components/AccessGate';
import { PendingContent } from '@/components/PendingContent';
import { ResumeCard } from '@/components/PromptCard';
import { StateMessage } from '@/components/StateMessage';
import { Button, Chips, Screen, SearchField, TopBar } from '@/components/ui';
import { ListBody } from '@/components/ui/ListBody';
import { WordRow } from '@/components/WordRow';
import type { CatalogSubject } from '@/domain/catalog';
import {
  filterWords,
  indexWords,
  WORD_FILTER_NAMES,
  type WordFilterName,
} from '@/domain/wordFilters';
import { useContentRows } from '@/hooks/useContent';
import { useProgressSummary } from '@/hooks/useFocusedStore';
import { useQuizLauncher, useSavedQuizzes } from '@/hooks/useQuizLauncher';
import { useStores } from '@/store/StoresContext';

function WordList({ subject, allWords }: { subject: CatalogSubject; allWords: Word[] }) {
  const { t } = useTranslation();
  const { dailyPlans } = useStores();
  const summary = useProgressSummary();
  const startQuiz = useQuizLauncher();
  const savedRun = useSavedQuizzes('words').find(({ scopeId }) => scopeId === subject.id);
  const searchField = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const [filterName, setFilterName] = useState<WordFilterName>('all');
  const deferredQuery = useDeferredValue(query);
  const index = useMemo(() => indexWords(allWords), [allWords]);
  const words = useMemo(
    () => filterWords(index, deferredQuery, filterName, summary),
    [index, deferredQuery, filterName, summary],
  );

  function startCardRun() {
    dailyPlans.beginPlan(subject);
    startQuiz({
      source: 'words',
      scopeId: subject.id,
      itemType: 'word',
      itemIds: words.map(({ id }) => id),
      isShuffled: false,
    });
  }

  function clearFilters() {
    searchField.current?.clear();
    setQuery('');
    setFilterName('all');
  }

  return (
    <Screen
      header={
        <>
          <TopBar>
            <SearchField ref={searchField} label={t('words.search')} onChangeText={setQuery} />
          </TopBar>
          <Chips
            isScrolling
            label={t('words.filter')}
            options={WORD_FILTER_NAMES.map((value) => ({
              value,
              label: t(`words.filters.${value}`),
            }))}
            value={filterName}
            onChange={setFilterName}
          />
        </>
      }
      footer={
        words.length > 0 ? (
          <Button label={t('words.startCards', { count: words.length })} onPress={startCardRun} />
        ) : (
          <Button variant="secondary" label={t('words.showAll')} onPress={clearFilters} />
        )
      }
    >
      {words.length > 0 ? (
        <ListBody
          key={`${filterName}/${deferredQuery}`}
          data={words}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={
            savedRun && <ResumeCard title={t('words.savedCards')} session={savedRun} />
          }
          renderItem={({ item }) => (
            <WordRow word={item} isKnown={summary.answers.get(item.id)?.lastCorrect} />
          )}
        />
      ) : (
        <StateMessage
          drawing="search"
          title={t('words.emptyTitle')}
          message={t('words.emptyMessage')}
        />
      )}
    </Screen>
  );
}

function WordListLoader({ subject }: { subject: CatalogSubject }) {
  const query = useContentRows('words', subject.wordIds);
  return query.data ? (
    <WordList subject={subject} allWords={query.data} />
  ) : (
    <PendingContent query={query} />
  );
}

export function WordListScreen() {
  return <SubjectGate>{(subject) => <WordListLoader subject={subject} />}</SubjectGate>;
}
