import type { Question } from '@konin-biyori/api-contract';

import type { ReviewItem } from './reviewItems';
import { saveRecord } from './reviewRecords';
import { hashText } from '../load/files';
import type { Bank } from '../load/types';

const CHOICE_LETTERS = ['A', 'B', 'C', 'D', 'E'];

/** Choice indexes in an order that depends on the item's hash and not on the key's position. */
function getBlindOrder(question: Question, hash: string): number[] {
  return question.choices
    .map((choice, index) => ({ index, sortKey: hashText(hash + choice) }))
    .sort((first, second) => first.sortKey.localeCompare(second.sortKey))
    .map(({ index }) => index);
}

function splitInputLines(input: string): string[][] {
  return input
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => line.trim().split(/\s+/));
}

function isAwaitingConfirmation({ question, record }: ReviewItem): boolean {
  return question ? record?.status === 'answered' : record === undefined;
}

/** Formats the questions that have no record, without key or explanation. */
export function formatBlindQuestions(bank: Bank, items: ReviewItem[]): string {
  const unprintedPassages = new Map(bank.passages.map(({ row }) => [row.id, row.body]));
  const lines: string[] = [];
  for (const { id, hash, question, record } of items) {
    if (!question || record) continue;
    lines.push(`\n## ${id}`);
    if (question.passageId) {
      lines.push(
        `[passage ${question.passageId}] ${unprintedPassages.get(question.passageId) ?? ''}`,
      );
      unprintedPassages.delete(question.passageId);
    }
    lines.push(question.stem);
    if (question.imageAlt) lines.push(`[figure] ${question.imageAlt}`);
    getBlindOrder(question, hash).forEach((choiceIndex, position) => {
      lines.push(`  (${CHOICE_LETTERS[position]}) ${question.choices[choiceIndex]}`);
    });
  }
  return lines.join('\n');
}

/** Records lines of `<id> <letter> [flag]` and returns a line for each rejected question. */
export function recordAnswers(items: ReviewItem[], input: string): string[] {
  const unansweredItems = new Map(
    items.filter(({ record }) => !record).map((item) => [item.id, item]),
  );
  const answers = splitInputLines(input).map(([id = '', letter = '', ...noteWords]) => {
    const item = unansweredItems.get(id);
    if (!item?.question) throw new Error(`id must name an unanswered question, received "${id}"`);
    unansweredItems.delete(id);
    const position = CHOICE_LETTERS.indexOf(letter.normalize('NFKC').toUpperCase());
    const chosenIndex = getBlindOrder(item.question, item.hash)[position];
    if (chosenIndex === undefined) {
      throw new Error(`letter must name a choice, received "${letter}" (id=${id})`);
    }
    return {
      item,
      chosenIndex,
      isMatch: chosenIndex === item.question.correctIndex,
      note: noteWords.join(' '),
    };
  });

  return answers.flatMap(({ item: { id, hash, recordFile }, chosenIndex, isMatch, note }) => {
    const matchStatus = note === '' ? 'answered' : 'flagged';
    const status = isMatch ? matchStatus : 'mismatch';
    saveRecord(recordFile, { id, hash, chosenIndex: String(chosenIndex), status, note });
    return status === 'answered' ? [] : [`${id}: ${status}`];
  });
}

export function formatStatements(items: ReviewItem[]): string {
  return items
    .filter(isAwaitingConfirmation)
    .map(({ id, statements }) => `## ${id} ${statements}`)
    .join('\n');
}

/** Flags the items in lines of `<id> <fault>`, and passes the others that await confirmation. */
export function confirmStatements(items: ReviewItem[], input: string) {
  const awaitingItems = items.filter(isAwaitingConfirmation);
  const notes = new Map(
    splitInputLines(input).map(([id = '', ...noteWords]) => [id, noteWords.join(' ')]),
  );
  for (const flaggedId of notes.keys()) {
    if (awaitingItems.some(({ id }) => id === flaggedId)) continue;
    throw new Error(`id must name an item that awaits confirmation, received "${flaggedId}"`);
  }
  for (const { id, hash, record, recordFile } of awaitingItems) {
    const status = notes.has(id) ? 'flagged' : 'passed';
    saveRecord(recordFile, {
      id,
      hash,
      chosenIndex: record?.chosenIndex ?? '-',
      status,
      note: notes.get(id) ?? '',
    });
  }
  return { passedCount: awaitingItems.length - notes.size, flaggedCount: notes.size };
}
