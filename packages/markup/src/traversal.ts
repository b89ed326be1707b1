import { parseMarkup } from './parseMarkup';
import type { Inline, LeafBlock } from './types';

export function listLeafBlocks(source: string): LeafBlock[] {
  return parseMarkup(source).flatMap((block) => (block.type === 'box' ? block.blocks : [block]));
}

/** The lines, list items or table cells of a block. */
export function listInlineRuns(block: LeafBlock): Inline[][] {
  switch (block.type) {
    case 'paragraph':
      return block.lines;
    case 'heading':
      return [block.inlines];
    case 'list':
      return block.items.map((item) => item.inlines);
    case 'table':
      return block.rows.flat();
    default:
      return [];
  }
}

export function listImageNames(source: string): string[] {
  if (!source.includes('![')) return [];
  return listLeafBlocks(source).flatMap((block) => (block.type === 'image' ? [block.name] : []));
}
