import type { Question } from '@konin-biyori/api-contract';

import { getRecordFile, readRecords, type ReviewRecord } from './reviewRecords';
import { hashText } from '../load/files';
import type { Bank, Entry, SourceLocation } from '../load/types';

/** A question, word or textbook page, with the review record of its current text. */
export type ReviewItem = SourceLocation & {
  unitId: string;
  hash: string;
  /** Null for an item that has no key to solve for. */
  question: Question | null;
  /** What the reviewer checks statement by statement. */
  statements: string;
  recordFile: string;
  record: ReviewRecord | undefined;
};

export function listReviewItems(bank: Bank): ReviewItem[] {
  const passageBodies = new Map(bank.passages.map(({ row }) => [row.id, row.body]));
  const recordsByFile = new Map<string, ReviewRecord[]>();

  function createItem(
    entry: Entry<unknown>,
    statements: string,
    question: Question | null,
  ): ReviewItem {
    const prompt = question && [
      question.stem,
      question.choices,
      question.imageUrl,
      question.imageAlt,
      passageBodies.get(question.passageId ?? ''),
    ];
    const hash = hashText(JSON.stringify([prompt, statements]));
    const recordFile = getRecordFile(bank, entry);
    const records = recordsByFile.get(recordFile) ?? readRecords(recordFile);
    recordsByFile.set(recordFile, records);
    const record = records.find(
      (candidate) => candidate.id === entry.id && candidate.hash === hash,
    );
    return { ...entry, hash, question, statements, recordFile, record };
  }

  return [
    ...bank.questions.map((entry) => {
      const { choices, correctIndex, explanation } = entry.row;
      return createItem(entry, `key: ${choices[correctIndex]}\n${explanation}`, entry.row);
    }),
    ...bank.words.map((entry) => {
      const { headword, meaning, example, exampleTranslation } = entry.row;
      return createItem(entry, [headword, meaning, example, exampleTranslation].join(' | '), null);
    }),
    ...bank.textbookPages.map((entry) =>
      createItem(entry, `${entry.row.title}\n${entry.row.body}`, null),
    ),
  ];
}

export function hasPassedReview({ question, record }: ReviewItem): boolean {
  if (record?.status !== 'passed') return false;
  return question === null || record.chosenIndex === String(question.correctIndex);
}
