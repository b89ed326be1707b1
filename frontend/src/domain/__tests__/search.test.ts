import { listTextSegments } from '@konin-biyori/markup';
import { expect, test } from 'vitest';

import { createSearchKey, findTextMatch, matchesTerms, parseSearchTerms } from '../search';

const SEGMENTS = listTextSegments('**{地租|ちそ}**改正とDNAとエネルギーとH₂O');

test.each([
  ['ｄｎａ', 'DNA'],
  ['えねるぎー', 'エネルギー'],
  ['ｴﾈﾙｷﾞｰ', 'エネルギー'],
  ['ちそ', '地租'],
  ['地租改正', '地租改正'],
  ['h2o', 'H₂O'],
])('highlights the query %s as %s', (query, expected) => {
  const [term = ''] = parseSearchTerms(query);

  expect(findTextMatch(SEGMENTS, term)?.match).toBe(expected);
});

test.each([
  ['チソ\u3000dna', true],
  ['ちそ rna', false],
  ['.*', false],
])('matches "%s" only if every term is in the text', (query, expected) => {
  expect(matchesTerms(createSearchKey(SEGMENTS), parseSearchTerms(query))).toBe(expected);
});
