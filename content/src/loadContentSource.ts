import { createContentRows } from '@konin-biyori/api-contract';
import type { ContentSource } from '@konin-biyori/backend';

import { renderFigure } from './figures/renderFigure';
import { loadBank } from './load/loadBank';
import { type BankEntries, formatFault } from './load/types';
import { DATA_DIRECTORY } from './paths';

/** Loads the reviewed bank. Throws if a file is invalid, since a missing row would count as removed. */
export function loadContentSource(dataDirectory = DATA_DIRECTORY): ContentSource {
  const bank = loadBank([dataDirectory]);
  if (bank.loadFaults.length > 0) throw new Error(bank.loadFaults.map(formatFault).join('\n'));
  const entries: BankEntries = bank;
  return {
    rows: createContentRows((kind) => entries[kind].map(({ row }) => row)),
    imageLoaders: new Map(
      bank.figures.map((figure) => [figure.imageName, () => renderFigure(figure)]),
    ),
  };
}
