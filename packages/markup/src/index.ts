export { parseMarkup } from './parseMarkup';
export { convertInlinesToText, convertMarkupToText, convertTexToText } from './plainText';
export { listImageNames, listInlineRuns, listLeafBlocks } from './traversal';
export type { Block, Inline, LeafBlock } from './types';
