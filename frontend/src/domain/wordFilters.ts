import type { Word } from '@konin-biyori/api-contract';

import type { ProgressSummary } from './progressSummary';
import { createSearchKey, matchesTerms, parseSearchTerms } from './search';

const FILTERS = {
  all: () => true,
  unknown: (id, { answers }) => answers.get(id)?.lastCorrect === false,
  known: (id, { answers }) => answers.get(id)?.lastCorrect === true,
  unmarked: (id, { answers }) => !answers.has(id),
  bookmarked: (id, { bookmarks }) => bookmarks.get(id)?.bookmarked === true,
} satisfies Record<string, (wordId: string, summary: ProgressSummary) => boolean>;

export type WordFilterName = keyof typeof FILTERS;
export const WORD_FILTER_NAMES = Object.keys(FILTERS) as WordFilterName[];

export function indexWords(words: Word[]) {
  return words.map((word) => ({
    word,
    searchKey: createSearchKey([{ text: `${word.headword} ${word.meaning}` }]),
  }));
}

export function filterWords(
  index: ReturnType<typeof indexWords>,
  query: string,
  filterName: WordFilterName,
  summary: ProgressSummary,
): Word[] {
  const terms = parseSearchTerms(query);
  return index
    .filter(
      ({ word, searchKey }) =>
        matchesTerms(searchKey, terms) && FILTERS[filterName](word.id, summary),
    )
    .map(({ word }) => word);
}
