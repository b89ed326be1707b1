import {
  convertInlinesToText,
  type Inline,
  type LeafBlock,
  listInlineRuns,
  listLeafBlocks,
} from '@konin-biyori/markup';

import { InlineLine } from './InlineLine';

const MAX_PREVIEW_LENGTH = 72;
const PLAIN_STYLE = { isBold: false, isUnderlined: false };

function listPreviewInlines(block: LeafBlock): Inline[] {
  if (block.type === 'table') return [];
  const runs: Inline[][] =
    block.type === 'formula' ? [[{ ...block, ...PLAIN_STYLE }]] : listInlineRuns(block);
  return runs.flatMap((run): Inline[] => [...run, { type: 'text', text: ' ', ...PLAIN_STYLE }]);
}

/** The start of a stem as one short paragraph, with its formulas and without its ruby. */
export function MarkupPreview({ source }: { source: string }) {
  const inlines: Inline[] = [];
  let remainingLength = MAX_PREVIEW_LENGTH;
  for (const inline of listLeafBlocks(source).flatMap(listPreviewInlines).slice(0, -1)) {
    const isText = inline.type === 'text' || inline.type === 'ruby';
    inlines.push(
      isText ? { ...inline, type: 'text', text: inline.text.slice(0, remainingLength) } : inline,
    );
    remainingLength -= convertInlinesToText([inline]).length;
    if (remainingLength < 0) {
      inlines.push({ type: 'text', text: '…', ...PLAIN_STYLE });
      break;
    }
  }
  return <InlineLine inlines={inlines} variant="body" />;
}
