import { formatIssues } from '@konin-biyori/api-contract';
import { YAMLException } from 'js-yaml';
import * as z from 'zod';

import { listFiles, readTextFile } from './files';
import {
  loadExamSitting,
  loadPassage,
  loadQuestion,
  loadSubject,
  loadTextbookPage,
  loadWord,
  type RowLoader,
} from './rowLoaders';
import { type Bank, createFault } from './types';
import { parseFrontMatter, parseYaml, parseYamlList, type SourceRecord } from './yaml';

type FileType = {
  subdirectory: string;
  extension: string;
  parseFile: (text: string) => SourceRecord[];
  loadRow: RowLoader;
};

const yamlList = { extension: '.yaml', parseFile: parseYamlList };
const FILE_TYPES: FileType[] = [
  {
    subdirectory: 'subjects',
    extension: '.yaml',
    parseFile: (text) => [{ value: parseYaml(text), line: 1 }],
    loadRow: loadSubject,
  },
  { subdirectory: 'passages', ...yamlList, loadRow: loadPassage },
  { subdirectory: 'questions', ...yamlList, loadRow: loadQuestion },
  { subdirectory: 'words', ...yamlList, loadRow: loadWord },
  { subdirectory: 'sittings', ...yamlList, loadRow: loadExamSitting },
  {
    subdirectory: 'textbooks',
    extension: '.md',
    parseFile: parseFrontMatter,
    loadRow: loadTextbookPage,
  },
];

const UNKNOWN_ID = '-';
const recordIdSchema = z.object({ id: z.string() }).catch({ id: UNKNOWN_ID });

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) return formatIssues(error);
  if (error instanceof YAMLException) return error.reason;
  return error instanceof Error ? error.message : String(error);
}

function readRecords(bank: Bank, file: string, { parseFile }: FileType): SourceRecord[] {
  try {
    return parseFile(readTextFile(file));
  } catch (error) {
    const line = error instanceof YAMLException ? error.mark.line + 1 : 1;
    bank.loadFaults.push({ file, line, id: UNKNOWN_ID, message: describeError(error) });
    return [];
  }
}

function loadFile(bank: Bank, file: string, fileType: FileType): void {
  readRecords(bank, file, fileType).forEach(({ value, line }, index) => {
    const location = { file, line, id: recordIdSchema.parse(value).id };
    try {
      fileType.loadRow(bank, value, location, index + 1);
    } catch (error) {
      bank.loadFaults.push(createFault(location, describeError(error)));
    }
  });
}

/** Loads the content files below `rootDirectories`. An invalid record becomes a load fault. */
export function loadBank(rootDirectories: string[]): Bank {
  const bank: Bank = {
    rootDirectories,
    subjects: [],
    topics: [],
    passages: [],
    questions: [],
    words: [],
    textbookPages: [],
    examSittings: [],
    figures: [],
    loadFaults: [],
  };
  for (const fileType of FILE_TYPES) {
    for (const file of listFiles(rootDirectories, fileType.subdirectory, fileType.extension)) {
      loadFile(bank, file, fileType);
    }
  }
  return bank;
}
