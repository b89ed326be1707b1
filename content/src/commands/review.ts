import { text } from 'node:stream/consumers';

import { loadBank } from '../load/loadBank';
import { DATA_DIRECTORY, DRAFTS_DIRECTORY } from '../paths';
import { runCommand } from './runCommand';
import { promoteUnit } from '../review/promoteUnit';
import { listReviewItems } from '../review/reviewItems';
import {
  confirmStatements,
  formatBlindQuestions,
  formatStatements,
  recordAnswers,
} from '../review/reviewSteps';

const USAGE = `usage: content:review [step] [unit id]...
  print    the unreviewed questions, without keys (the default)
  answer   record "<id> <letter> [flag]" lines from standard input
  reveal   the explanations, words and pages to check
  confirm  flag "<id> <fault>" lines from standard input, and pass the rest of the named units
  promote  move the named units from content/drafts to content/data`;

await runCommand(async ([step = 'print', ...unitIds]) => {
  const bank = loadBank([DATA_DIRECTORY, DRAFTS_DIRECTORY]);
  const hasUnitIds = unitIds.length > 0;
  const items = listReviewItems(bank).filter(
    ({ unitId }) => !hasUnitIds || unitIds.includes(unitId),
  );
  const unknownUnitId = unitIds.find((unitId) => !items.some((item) => item.unitId === unitId));
  if (unknownUnitId) throw new Error(`unit "${unknownUnitId}" has no valid items`);

  if (step === 'print') {
    console.log(formatBlindQuestions(bank, items) || 'no unreviewed questions');
  } else if (step === 'answer') {
    const rejections = recordAnswers(items, await text(process.stdin));
    console.log([...rejections, `${rejections.length} rejected`].join('\n'));
  } else if (step === 'reveal') {
    console.log(formatStatements(items));
  } else if (step === 'confirm' && hasUnitIds) {
    const { passedCount, flaggedCount } = confirmStatements(items, await text(process.stdin));
    console.log(`${passedCount} passed, ${flaggedCount} flagged`);
  } else if (step === 'promote' && hasUnitIds) {
    for (const unitId of unitIds) console.log(promoteUnit(bank, unitId));
  } else {
    throw new Error(USAGE);
  }
});
