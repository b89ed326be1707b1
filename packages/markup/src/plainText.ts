import { listInlineRuns, listLeafBlocks } from './traversal';
import type { Inline, LeafBlock } from './types';

const TEX_SYMBOLS = new Map(
  Object.entries({
    alpha: 'α',
    angle: '∠',
    beta: 'β',
    cap: '∩',
    cdot: '・',
    cdots: '…',
    circ: '°',
    cos: 'cos',
    cup: '∪',
    div: '÷',
    equiv: '≡',
    fallingdotseq: '≒',
    geqq: '≧',
    in: '∈',
    lambda: 'λ',
    leqq: '≦',
    Longrightarrow: '⇒',
    mu: 'μ',
    ne: '≠',
    neq: '≠',
    parallel: '∥',
    perp: '⊥',
    pi: 'π',
    pm: '±',
    rho: 'ρ',
    Rightarrow: '⇒',
    sin: 'sin',
    sqrt: '√',
    subset: '⊂',
    tan: 'tan',
    theta: 'θ',
    times: '×',
    triangle: '△',
  }),
);

const TEX_ARGUMENT = /(\{(?:[^{}]|\{[^{}]{0,80}\}){0,80}\}|\w)/.source;
const FRACTION_PATTERN = new RegExp(`\\\\[dt]?frac ?${TEX_ARGUMENT}${TEX_ARGUMENT}`, 'g');

function groupOperand(operand: string): string {
  return /[+-]/.test(operand) ? `(${operand})` : operand;
}

/** Approximates TeX as linear text, for search and screen readers. Layout commands are dropped. */
export function convertTexToText(tex: string): string {
  return tex
    .replace(
      FRACTION_PATTERN,
      (_, numerator: string, denominator: string) =>
        `{${groupOperand(numerator)}/${groupOperand(denominator)}}`,
    )
    .replace(/\\(begin|end)\{\w+\}|\\[\\,;! ]/g, ' ')
    .replace(/\\([a-zA-Z]+)/g, (_, command: string) => TEX_SYMBOLS.get(command) ?? '')
    .replace(/\^(2|\{2\})/g, '²')
    .replace(/\^(3|\{3\})/g, '³')
    .replace(/\\(.)|[{}&]/g, '$1')
    .replaceAll('^°', '°');
}

/** A run of plain text. Only a ruby annotation has a `reading`. */
export type TextSegment = { text: string; reading?: string };

const SEPARATOR: TextSegment = { text: ' ' };

function convertInlineToSegment(inline: Inline): TextSegment {
  if (inline.type === 'formula') return { text: convertTexToText(inline.text) };
  if (inline.type === 'blank') return { text: `［${inline.text || '　'}］` };
  return inline;
}

function convertBlockToSegments(block: LeafBlock): TextSegment[] {
  if (block.type === 'formula') return [SEPARATOR, { text: convertTexToText(block.text) }];
  if (block.type === 'code') return [SEPARATOR, { text: block.text }];
  if (block.type === 'image') return [SEPARATOR, { text: block.alt }];
  return listInlineRuns(block).flatMap((inlines) => [
    SEPARATOR,
    ...inlines.map(convertInlineToSegment),
  ]);
}

export function listTextSegments(source: string): TextSegment[] {
  return listLeafBlocks(source).flatMap(convertBlockToSegments).slice(1);
}

export function convertInlinesToText(inlines: Inline[]): string {
  return inlines.map((inline) => convertInlineToSegment(inline).text).join('');
}

export function convertMarkupToText(source: string): string {
  return listTextSegments(source)
    .map(({ text }) => text)
    .join('');
}
