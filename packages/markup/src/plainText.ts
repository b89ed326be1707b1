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

/** Which part of a ruby annotation stands in plain text. */
type RubyPart = 'text' | 'reading';

export function convertInlinesToText(inlines: Inline[], rubyPart: RubyPart = 'text'): string {
  return inlines
    .map((inline) => {
      if (inline.type === 'ruby') return inline[rubyPart];
      if (inline.type === 'formula') return convertTexToText(inline.text);
      if (inline.type === 'blank') return `［${inline.text || '　'}］`;
      return inline.text;
    })
    .join('');
}

function convertBlockToText(block: LeafBlock, rubyPart: RubyPart): string {
  if (block.type === 'formula') return convertTexToText(block.text);
  if (block.type === 'code') return block.text;
  if (block.type === 'image') return block.alt;
  return listInlineRuns(block)
    .map((inlines) => convertInlinesToText(inlines, rubyPart))
    .join(' ');
}

export function convertMarkupToText(source: string, rubyPart: RubyPart = 'text'): string {
  return listLeafBlocks(source)
    .map((block) => convertBlockToText(block, rubyPart))
    .join(' ');
}
