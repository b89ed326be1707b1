export { parseMarkup } from './parseMarkup';
export {
  convertInlinesToText,
  convertMarkupToText,
  convertTexToText,
  listTextSegments,
  type TextSegment,
} from './plainText';
export { listImageNames, listInlineRuns, listLeafBlocks } from './traversal';
export type { Block, Inline, LeafBlock } from './types';
