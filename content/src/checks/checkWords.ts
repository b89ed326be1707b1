import { findHeadwordRange, type Word } from '@konin-biyori/api-contract';
import { groupBy } from 'es-toolkit';

import { checkGlyphs } from './checkMarkup';
import { createFault, type Entry, type Fault } from '../load/types';

const MAX_SHARED_OPENING_COUNT = 6;

function getSentenceFrame(word: Word): string {
  const range = findHeadwordRange(word);
  return range
    ? `${word.example.slice(0, range.start)}_${word.example.slice(range.end)}`
    : word.example;
}

function getOpening({ example }: Word): string {
  return example.toLowerCase().split(' ').slice(0, 3).join(' ');
}

const REPETITION_LIMITS = [
  { name: 'headword', getKey: ({ headword }: Word) => headword.toLowerCase(), maxCount: 1 },
  { name: 'sentence frame', getKey: getSentenceFrame, maxCount: 1 },
  { name: 'example opening', getKey: getOpening, maxCount: MAX_SHARED_OPENING_COUNT },
];

function checkWord(word: Word): string[] {
  const messages = checkGlyphs(
    word.headword + word.meaning + word.example + word.exampleTranslation,
  );
  if (!findHeadwordRange(word)) {
    messages.push(`example must contain the headword "${word.headword}"`);
  }
  return messages;
}

export function checkWords(words: Entry<Word>[]): Fault[] {
  const faults = words.flatMap((entry) =>
    checkWord(entry.row).map((message) => createFault(entry, message)),
  );
  for (const { name, getKey, maxCount } of REPETITION_LIMITS) {
    for (const [key, group] of Object.entries(groupBy(words, ({ row }) => getKey(row)))) {
      const message = `${name} "${key}" may occur ${maxCount} time(s), found ${group.length}`;
      faults.push(...group.slice(maxCount).map((entry) => createFault(entry, message)));
    }
  }
  return faults;
}
