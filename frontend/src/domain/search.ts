import type { TextSegment } from '@konin-biyori/markup';

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

type TextMatch = { before: string; match: string; after: string };

/** Removes the differences of width, letter case, kana script and spacing. Never display the result. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (katakana) =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(/[‘’]/g, "'")
    .replace(/−/g, '-')
    .replace(/[・^]/g, '');
}

/** A result must match every term. */
export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** The text as written and, if it has ruby, as read. */
export function createSearchKey(segments: TextSegment[]): string {
  const written = segments.map(({ text }) => text).join('');
  const read = segments.map(({ text, reading }) => reading ?? text).join('');
  return normalizeSearchText(read === written ? written : `${written}\n${read}`);
}

export function matchesTerms(searchKey: string, terms: string[]): boolean {
  return terms.every((term) => searchKey.includes(term));
}

/** The smallest highlightable piece of text, and what it matches. */
type MatchUnit = { text: string; key: string };

function splitAtTerm(units: MatchUnit[], term: string): TextMatch | null {
  const start = units
    .map(({ key }) => key)
    .join('')
    .indexOf(term);
  if (start === -1) return null;
  const result = { before: '', match: '', after: '' };
  let offset = 0;
  for (const { text, key } of units) {
    if (offset + key.length <= start) result.before += text;
    else if (offset < start + term.length) result.match += text;
    else result.after += text;
    offset += key.length;
  }
  return result;
}

/** Splits the displayed text around the first match. A matched reading selects its kanji. */
export function findTextMatch(segments: TextSegment[], term: string): TextMatch | null {
  const splitCharacters = ({ text }: TextSegment) =>
    Array.from(text, (character) => ({ text: character, key: normalizeSearchText(character) }));
  const splitReading = (segment: TextSegment) =>
    segment.reading
      ? [{ text: segment.text, key: normalizeSearchText(segment.reading) }]
      : splitCharacters(segment);
  return (
    splitAtTerm(segments.flatMap(splitCharacters), term) ??
    splitAtTerm(segments.flatMap(splitReading), term)
  );
}
