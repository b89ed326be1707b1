import { convertInlinesToText, listInlineRuns, listLeafBlocks } from '@konin-biyori/markup';
import { expect, test } from 'vitest';

import { groupUnbreakableInlines } from '../lineBreaking';

test.each([
  ['$x=1$、次', ['x=1、', '次']],
  ['「{地租|ちそ}」は', ['「地租」', 'は']],
  ['読ム~レ~書', ['読', 'ムレ', '書']],
  ["I don't [[A]].", ['I ', "don't ", '［A］.']],
])('keeps punctuation with its neighbour in %s', (source, expected) => {
  const inlines = listLeafBlocks(source).flatMap(listInlineRuns).flat();

  expect(groupUnbreakableInlines(inlines).map(convertInlinesToText)).toEqual(expected);
});
