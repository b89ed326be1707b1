import { existsSync } from 'node:fs';
import path from 'node:path';

import { listImageNames } from '@konin-biyori/markup';

import { hashText, readTextFile } from './files';
import type { Bank } from './types';

type FigureOwner = { id: string; subjectId: string; unitId: string };

/** Adds the SVG file `fileName` to `bank.figures` and returns the name of its PNG. */
export function resolveFigure(bank: Bank, owner: FigureOwner, fileName: string): string {
  const file = bank.rootDirectories
    .map((root) => path.join(root, 'figures', owner.subjectId, fileName))
    .find((candidate) => existsSync(candidate));
  if (!file) throw new Error(`figure "${fileName}" does not exist in figures/${owner.subjectId}`);

  const svg = readTextFile(file);
  const imageName = `${path.parse(fileName).name}-${hashText(svg)}.png`;
  bank.figures.push({ imageName, file, svg, unitId: owner.unitId, ownerId: owner.id });
  return imageName;
}

/** Replaces the SVG file name of each `![alt](name)` in `markup` with the name of its PNG. */
export function resolveInlineFigures(bank: Bank, owner: FigureOwner, markup: string): string {
  return listImageNames(markup).reduce(
    (text, fileName) =>
      text.replaceAll(`](${fileName})`, `](${resolveFigure(bank, owner, fileName)})`),
    markup,
  );
}
