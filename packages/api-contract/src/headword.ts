import type { Word } from './content';

/** Locates the headword, or its regular plural, in the word's example sentence. */
export function findHeadwordRange({ headword, example }: Pick<Word, 'headword' | 'example'>) {
  const escaped = headword.replace(/[^\w ]/g, '\\$&');
  const forms = [`${escaped}(?:e?s)?`, escaped.replace(/y$/, 'ies').replace(/fe?$/, 'ves')];
  const match = new RegExp(`\\b(?:${forms.join('|')})(?!\\w)`, 'i').exec(example);
  return match && { start: match.index, end: match.index + match[0].length };
}
