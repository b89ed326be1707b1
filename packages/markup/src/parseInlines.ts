import type { Inline, InlineContent } from './types';

type Token = InlineContent | { type: 'delimiter'; text: '**' | '__' };

// Each alternative stops at its own opening character or at a bound, so matching takes linear time.
const TOKEN_PATTERN = new RegExp(
  [
    /\\[!-/:-@[-`{-~]/,
    /`[^`]+`/,
    /\$\$(?:\\.|[^$\\]){1,1000}\$\$/,
    /\$(?:\\.|[^$\\]){1,1000}\$/,
    /\{[^{}|]+\|[^{}|]+\}/,
    /\[\[[^[\]]{0,12}\]\]/,
    /~[^~\s]{1,3}~/,
    /\*\*|__|\|/,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'g',
);

function createToken(source: string): Token {
  if (source === '**' || source === '__') return { type: 'delimiter', text: source };
  if (source.startsWith('$$')) return { type: 'formula', text: source.slice(2, -2) };
  const inner = source.slice(1, -1);
  switch (source[0]) {
    case '\\':
      return { type: 'text', text: source.slice(1) };
    case '`':
      return { type: 'code', text: inner };
    case '$':
      return { type: 'formula', text: inner };
    case '~':
      return { type: 'lowered', text: inner };
    case '[':
      return { type: 'blank', text: source.slice(2, -2).trim() };
    case '{': {
      const [text = '', reading = ''] = inner.split('|');
      return { type: 'ruby', text, reading };
    }
    default:
      return { type: 'text', text: source };
  }
}

function tokenizeLine(line: string): Token[] {
  const tokens: Token[] = [];
  let offset = 0;
  for (const match of line.matchAll(TOKEN_PATTERN)) {
    if (match.index > offset) tokens.push({ type: 'text', text: line.slice(offset, match.index) });
    tokens.push(createToken(match[0]));
    offset = match.index + match[0].length;
  }
  if (offset < line.length) tokens.push({ type: 'text', text: line.slice(offset) });
  return tokens;
}

/** Parses one line. A `**` or `__` without a closing delimiter is plain text. */
export function parseInlines(line: string): Inline[] {
  const tokens = tokenizeLine(line);
  const remainingCounts = { '**': 0, __: 0 };
  for (const token of tokens) if (token.type === 'delimiter') remainingCounts[token.text] += 1;

  const isOpen = { '**': false, __: false };
  const inlines: Inline[] = [];
  for (const token of tokens) {
    const style = { isBold: isOpen['**'], isUnderlined: isOpen.__ };
    if (token.type !== 'delimiter') {
      inlines.push({ ...token, ...style });
      continue;
    }
    remainingCounts[token.text] -= 1;
    const isPaired = isOpen[token.text] || remainingCounts[token.text] > 0;
    if (isPaired) isOpen[token.text] = !isOpen[token.text];
    else inlines.push({ type: 'text', text: token.text, ...style });
  }
  return inlines;
}

/** Splits a table row at each `|` that is not escaped or inside ruby, TeX or code. */
export function splitTableCells(row: string): string[] {
  const cells: string[] = [];
  let offset = 0;
  for (const match of row.matchAll(TOKEN_PATTERN)) {
    if (match[0] !== '|') continue;
    if (match.index > 0) cells.push(row.slice(offset, match.index).trim());
    offset = match.index + 1;
  }
  const lastCell = row.slice(offset).trim();
  return lastCell === '' ? cells : [...cells, lastCell];
}
