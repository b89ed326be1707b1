import { listInlineRuns, listLeafBlocks } from '@konin-biyori/markup';
import type * as Typesetter from '@konin-biyori/markup/formula';
import { attempt } from 'es-toolkit';

const MAX_CACHE_SIZE = 1000;

const cache = new Map<string, Typesetter.TypesetFormula | null>();

export function loadTypesetter() {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- MathJax takes too long to initialize during start-up
  return require('@konin-biyori/markup/formula') as typeof Typesetter;
}

/** Returns null when `tex` is invalid. */
export function getFormula(tex: string, isDisplay: boolean): Typesetter.TypesetFormula | null {
  const key = `${Number(isDisplay)}${tex}`;
  if (!cache.has(key)) {
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    const [, formula] = attempt(() => loadTypesetter().typesetFormula(tex, isDisplay));
    cache.set(key, formula);
  }
  return cache.get(key) ?? null;
}

/** Typesets the formulas of `sources` ahead of time, one per task. Returns the cancel function. */
export function prepareFormulas(sources: string[]): () => void {
  const formulas = sources.flatMap(listLeafBlocks).flatMap((block) => {
    if (block.type === 'formula') return [{ tex: block.text, isDisplay: true }];
    const inlines = listInlineRuns(block).flat();
    return inlines
      .filter(({ type }) => type === 'formula')
      .map(({ text }) => ({ tex: text, isDisplay: false }));
  });

  let timer = setTimeout(function prepareNext() {
    const formula = formulas.shift();
    if (!formula) return;
    getFormula(formula.tex, formula.isDisplay);
    timer = setTimeout(prepareNext);
  });
  return () => clearTimeout(timer);
}
