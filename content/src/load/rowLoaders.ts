import path from 'node:path';

import {
  examSittingSchema,
  IMAGE_PATH_PREFIX,
  passageSchema,
  questionSchema,
  subjectSchema,
  textbookPageSchema,
  topicSchema,
  wordSchema,
} from '@konin-biyori/api-contract';
import { listImageNames } from '@konin-biyori/markup';

import { resolveFigure, resolveInlineFigures } from './figureResolver';
import {
  examSittingSourceSchema,
  passageSourceSchema,
  questionSourceSchema,
  subjectSourceSchema,
  textbookPageSourceSchema,
  wordSourceSchema,
} from './sourceSchemas';
import type { Bank, SourceLocation } from './types';

/** Validates one record and adds it to `bank`. `position` is 1 for a file's first record. */
export type RowLoader = (
  bank: Bank,
  value: unknown,
  location: SourceLocation,
  position: number,
) => void;

const WORD_SUBJECT_ID = 'english';
/** Publishing replaces this with the time of the release that last changed the question. */
const UNPUBLISHED_TIME = new Date(0).toISOString();

/** Reads the ids from a path of the form `<subject id>/<unit id>.<extension>`. */
function locateInUnit(location: SourceLocation) {
  const { dir, name } = path.parse(location.file);
  return { ...location, subjectId: path.basename(dir), unitId: name };
}

export const loadSubject: RowLoader = (bank, value, location) => {
  const source = subjectSourceSchema.parse(value);
  const subjectId = source.id;
  bank.subjects.push({
    ...location,
    subjectId,
    unitId: subjectId,
    row: subjectSchema.parse(source),
  });
  source.topics.forEach((topic, index) => {
    const row = topicSchema.parse({ ...topic, subjectId, sortOrder: index + 1 });
    bank.topics.push({ ...location, id: row.id, subjectId, unitId: row.id, row });
  });
};

export const loadQuestion: RowLoader = (bank, value, location, position) => {
  const owner = locateInUnit(location);
  const source = questionSourceSchema.parse(value);
  const correctIndex = source.choices.indexOf(source.correctChoice);
  if (correctIndex === -1) {
    throw new Error(
      `correctChoice must equal one of the choices, received "${source.correctChoice}"`,
    );
  }
  const row = questionSchema.parse({
    ...source,
    topicId: owner.unitId,
    sortOrder: position,
    correctIndex,
    stem: resolveInlineFigures(bank, owner, source.stem),
    explanation: resolveInlineFigures(bank, owner, source.explanation),
    imageUrl: source.imageFile && IMAGE_PATH_PREFIX + resolveFigure(bank, owner, source.imageFile),
    updatedAt: UNPUBLISHED_TIME,
  });
  bank.questions.push({ ...owner, row });
};

export const loadPassage: RowLoader = (bank, value, location) => {
  const owner = locateInUnit(location);
  const { id, body } = passageSourceSchema.parse(value);
  const row = passageSchema.parse({ id, body: resolveInlineFigures(bank, owner, body) });
  bank.passages.push({ ...owner, row });
};

export const loadWord: RowLoader = (bank, value, location, position) => {
  const owner = { ...locateInUnit(location), subjectId: WORD_SUBJECT_ID };
  const row = wordSchema.parse({
    ...wordSourceSchema.parse(value),
    subjectId: owner.subjectId,
    dayIndex: Number(owner.unitId.replace('day-', '')),
    orderInDay: position,
  });
  bank.words.push({ ...owner, row });
};

export const loadTextbookPage: RowLoader = (bank, value, location) => {
  const { subjectId, unitId: fileName } = locateInUnit(location);
  const owner = { ...location, subjectId, unitId: `${subjectId}-textbook` };
  const source = textbookPageSourceSchema.parse(value);
  const body = resolveInlineFigures(bank, owner, source.body);
  const row = textbookPageSchema.parse({
    ...source,
    subjectId,
    order: Number.parseInt(fileName, 10),
    body,
    imageUrls: listImageNames(body).map((name) => IMAGE_PATH_PREFIX + name),
  });
  bank.textbookPages.push({ ...owner, row });
};

export const loadExamSitting: RowLoader = (bank, value, location) => {
  const row = examSittingSchema.parse(examSittingSourceSchema.parse(value));
  bank.examSittings.push({ ...locateInUnit(location), row });
};
