import { existsSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from './runCommand';
import { checkBank } from '../checks/checkBank';
import { summarizeSubjects } from '../checks/summarizeSubjects';
import { loadBank } from '../load/loadBank';
import { formatFault } from '../load/types';
import { DATA_DIRECTORY, DRAFTS_DIRECTORY } from '../paths';
import { listUnitFiles } from '../review/promoteUnit';

await runCommand((pathArguments) => {
  const missingPath = pathArguments.find((argument) => !existsSync(argument));
  if (missingPath) throw new Error(`path must exist, received "${missingPath}"`);

  const bank = loadBank([DATA_DIRECTORY, DRAFTS_DIRECTORY]);
  const selectedPaths = pathArguments.length > 0 ? pathArguments : bank.rootDirectories;
  const isNamed = (file: string) =>
    selectedPaths.some((parent) => !path.relative(parent, file).startsWith('..'));

  // A topic's passages and figures are checked with its questions.
  const namedUnitIds = new Set(
    [...bank.questions, ...bank.textbookPages]
      .filter(({ file }) => isNamed(file))
      .map(({ unitId }) => unitId),
  );
  const unitFiles = new Set([...namedUnitIds].flatMap((unitId) => listUnitFiles(bank, unitId)));
  const isSelected = (file: string) => unitFiles.has(file) || isNamed(file);

  const faults = checkBank(bank, isSelected);
  console.log(
    [
      ...faults.map(formatFault),
      ...summarizeSubjects(bank, isSelected),
      `${faults.length} fault(s)`,
    ].join('\n'),
  );
  if (faults.length > 0) process.exitCode = 1;
});
