import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { renderContactSheet } from '../figures/renderContactSheet';
import { loadBank } from '../load/loadBank';
import { CACHE_DIRECTORY, DATA_DIRECTORY, DRAFTS_DIRECTORY } from '../paths';
import { runCommand } from './runCommand';

const FIGURES_PER_SHEET = 9;

await runCommand(async (unitIds) => {
  if (unitIds.length === 0) throw new Error('usage: content:figures <unit id>...');
  const bank = loadBank([DATA_DIRECTORY, DRAFTS_DIRECTORY]);
  const figures = bank.figures.filter(({ unitId }) => unitIds.includes(unitId));
  const outputDirectory = path.join(CACHE_DIRECTORY, 'sheets');
  await mkdir(outputDirectory, { recursive: true });

  for (let offset = 0; offset < figures.length; offset += FIGURES_PER_SHEET) {
    const file = path.join(outputDirectory, `${unitIds[0]}-${offset / FIGURES_PER_SHEET + 1}.png`);
    await writeFile(
      file,
      await renderContactSheet(figures.slice(offset, offset + FIGURES_PER_SHEET)),
    );
    console.log(file);
  }
  console.log(`${figures.length} figure(s)`);
});
