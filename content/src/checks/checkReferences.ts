import { CONTENT_KINDS } from '@konin-biyori/api-contract';
import { groupBy } from 'es-toolkit';

import { listFiles } from '../load/files';
import { type Bank, createFault, type Fault, type SourceLocation } from '../load/types';

function checkUniqueIds(bank: Bank): Fault[] {
  const locations = CONTENT_KINDS.flatMap((kind): SourceLocation[] => bank[kind]);
  return Object.values(groupBy(locations, ({ id }) => id))
    .filter((group) => group.length > 1)
    .flat()
    .map((location) => createFault(location, 'id must be unique across all content'));
}

function checkUnusedFigures(bank: Bank): Fault[] {
  const usedFiles = new Set(bank.figures.map(({ file }) => file));
  return listFiles(bank.rootDirectories, 'figures', '.svg')
    .filter((file) => !usedFiles.has(file))
    .map((file) => ({ file, line: 1, id: '-', message: 'no question or page uses this figure' }));
}

export function checkReferences(bank: Bank): Fault[] {
  const topicPaths = new Set(bank.topics.map(({ subjectId, id }) => `${subjectId}/${id}`));
  const passageIds = new Set(bank.passages.map(({ id }) => id));
  const usedPassageIds = new Set(bank.questions.map(({ row }) => row.passageId));
  const faults = [...checkUniqueIds(bank), ...checkUnusedFigures(bank)];

  for (const entry of bank.questions) {
    const { topicId, passageId } = entry.row;
    if (!topicPaths.has(`${entry.subjectId}/${topicId}`)) {
      faults.push(createFault(entry, `topic "${topicId}" is not in subject "${entry.subjectId}"`));
    }
    if (passageId && !passageIds.has(passageId)) {
      faults.push(createFault(entry, `passageId "${passageId}" does not exist`));
    }
  }
  for (const entry of bank.passages) {
    if (!usedPassageIds.has(entry.id)) {
      faults.push(createFault(entry, 'no question uses this passage'));
    }
  }
  for (const entry of bank.textbookPages) {
    const { practiceTopicId } = entry.row;
    if (practiceTopicId && !topicPaths.has(`${entry.subjectId}/${practiceTopicId}`)) {
      faults.push(createFault(entry, `practiceTopicId "${practiceTopicId}" does not exist`));
    }
  }
  return faults;
}
