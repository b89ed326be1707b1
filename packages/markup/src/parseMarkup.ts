import { parseInlines, splitTableCells } from './parseInlines';
import type { Block, LeafBlock } from './types';

const CODE_FENCE = '```';
const FORMULA_FENCE = '$$';
const HEADING_PATTERN = /^(#{1,3}) (.*)$/;
const LIST_ITEM_PATTERN = /^(-|\d{1,2}\.) (.*)$/;
const IMAGE_PATTERN = /^!\[([^\]]*)\]\(([^()]+)\)$/;
const BOX_PREFIX_PATTERN = /^>( |$)/;
const SEPARATOR_CELL_PATTERN = /^:?-+:?$/;

/** A block and the index of the first line after it. */
type ParsedBlock = { block: LeafBlock; endIndex: number };

function findRunEnd(lines: string[], startIndex: number, isInRun: (line: string) => boolean) {
  let index = startIndex;
  while (index < lines.length && isInRun(lines[index] ?? '')) index += 1;
  return index;
}

function startsFormulaBlock(line: string): boolean {
  if (!line.startsWith(FORMULA_FENCE)) return false;
  const closingIndex = line.indexOf(FORMULA_FENCE, FORMULA_FENCE.length);
  return closingIndex === -1 || closingIndex === line.length - FORMULA_FENCE.length;
}

function classifyLine(line: string): Block['type'] | 'empty' {
  if (line === '') return 'empty';
  if (line.startsWith(CODE_FENCE)) return 'code';
  if (startsFormulaBlock(line)) return 'formula';
  if (line.startsWith('|')) return 'table';
  if (BOX_PREFIX_PATTERN.test(line)) return 'box';
  if (HEADING_PATTERN.test(line)) return 'heading';
  if (LIST_ITEM_PATTERN.test(line)) return 'list';
  if (IMAGE_PATTERN.test(line)) return 'image';
  return 'paragraph';
}

function parseCode(lines: string[], startIndex: number): ParsedBlock {
  const closingIndex = findRunEnd(lines, startIndex + 1, (line) => line !== CODE_FENCE);
  const text = lines.slice(startIndex + 1, closingIndex).join('\n');
  return { block: { type: 'code', text }, endIndex: closingIndex + 1 };
}

function parseFormula(lines: string[], startIndex: number): ParsedBlock {
  const isSingleLine = lines[startIndex]?.includes(FORMULA_FENCE, FORMULA_FENCE.length);
  const closingIndex = isSingleLine
    ? startIndex
    : findRunEnd(lines, startIndex + 1, (line) => !line.endsWith(FORMULA_FENCE));
  const source = lines.slice(startIndex, closingIndex + 1).join(' ');
  const text = source.replace(/^\$\$|\$\$$/g, '').trim();
  return { block: { type: 'formula', text }, endIndex: closingIndex + 1 };
}

function parseTable(lines: string[]): LeafBlock {
  const rows = lines.map(splitTableCells);
  const hasHeader = rows[1]?.every((cell) => SEPARATOR_CELL_PATTERN.test(cell)) ?? false;
  if (hasHeader) rows.splice(1, 1);
  return { type: 'table', hasHeader, rows: rows.map((cells) => cells.map(parseInlines)) };
}

function parseList(lines: string[]): LeafBlock {
  const items = lines.map((line) => {
    const [, marker = '', text = ''] = LIST_ITEM_PATTERN.exec(line) ?? [];
    return { marker: marker === '-' ? '・' : marker, inlines: parseInlines(text) };
  });
  return { type: 'list', items };
}

function parseLeafBlock(lines: string[], startIndex: number): ParsedBlock {
  const firstLine = lines[startIndex] ?? '';
  const type = classifyLine(firstLine);
  if (type === 'code') return parseCode(lines, startIndex);
  if (type === 'formula') return parseFormula(lines, startIndex);
  if (type === 'heading') {
    const [, hashes = '', text = ''] = HEADING_PATTERN.exec(firstLine) ?? [];
    const block = { type, level: hashes.length, inlines: parseInlines(text) };
    return { block, endIndex: startIndex + 1 };
  }
  if (type === 'image') {
    const [, alt = '', name = ''] = IMAGE_PATTERN.exec(firstLine) ?? [];
    return { block: { type, alt, name }, endIndex: startIndex + 1 };
  }

  const endIndex = findRunEnd(lines, startIndex, (line) => classifyLine(line) === type);
  const run = lines.slice(startIndex, endIndex);
  if (type === 'table') return { block: parseTable(run), endIndex };
  if (type === 'list') return { block: parseList(run), endIndex };
  return { block: { type: 'paragraph', lines: run.map(parseInlines) }, endIndex };
}

function skipEmptyLines(lines: string[], startIndex: number): number {
  return findRunEnd(lines, startIndex, (line) => line === '');
}

/** Boxes do not nest: a second `> ` prefix is plain text. */
function parseBox(lines: string[], startIndex: number): { block: Block; endIndex: number } {
  const endIndex = findRunEnd(lines, startIndex, (line) => classifyLine(line) === 'box');
  const innerLines = lines.slice(startIndex, endIndex).map((line) => line.slice(2));
  const blocks: LeafBlock[] = [];
  for (let index = skipEmptyLines(innerLines, 0); index < innerLines.length;) {
    const parsed = parseLeafBlock(innerLines, index);
    blocks.push(parsed.block);
    index = skipEmptyLines(innerLines, parsed.endIndex);
  }
  return { block: { type: 'box', blocks }, endIndex };
}

/** Parses question and textbook text. It never throws: unknown syntax is plain text. */
export function parseMarkup(source: string): Block[] {
  const lines = source.split('\n').map((line) => line.trimEnd());
  const blocks: Block[] = [];
  for (let index = skipEmptyLines(lines, 0); index < lines.length;) {
    const isBox = classifyLine(lines[index] ?? '') === 'box';
    const parsed = isBox ? parseBox(lines, index) : parseLeafBlock(lines, index);
    blocks.push(parsed.block);
    index = skipEmptyLines(lines, parsed.endIndex);
  }
  return blocks;
}
