import type { Question, TextbookPage, Word } from '@konin-biyori/api-contract';
import { listTextSegments, type TextSegment } from '@konin-biyori/markup';

type SearchableRow = Question | Word | TextbookPage;

/** The text of a row that search looks through. */
export function listSearchSegments(row: SearchableRow): TextSegment[] {
  if ('headword' in row) {
    return [{ text: [row.headword, row.meaning, row.example, row.exampleTranslation].join('　') }];
  }
  const markups =
    'stem' in row ? [row.stem, row.explanation, ...row.choices] : [row.title, row.body];
  return listTextSegments(markups.join('\n\n'));
}
