import * as z from 'zod';

import { calendarDateSchema, contentIdSchema, timestampSchema } from './primitives';

export const WORD_DAY_COUNT = 12;
export const WORDS_PER_DAY = 100;
export const IMAGE_PATH_PREFIX = '/content/images/';

const textSchema = z.string().regex(/\S/, 'must not be blank');
const storeUrlSchema = z.string().startsWith('https://').nullable().default(null);

export const imageNameSchema = z.string().regex(/^[A-Za-z0-9][\w.-]{0,159}\.png$/);
const imageUrlSchema = z.templateLiteral([IMAGE_PATH_PREFIX, imageNameSchema]);

export function getImageName(imageUrl: string): string {
  return imageUrl.slice(IMAGE_PATH_PREFIX.length);
}

const examSectionSchema = z.object({
  number: z.int().positive(),
  name: textSchema,
  questionCount: z.int().positive(),
  points: z.int().positive(),
  /** A candidate answers exactly one of the sections that share a `choiceGroup`. */
  choiceGroup: z.int().nullable().default(null),
});
export type ExamSection = z.infer<typeof examSectionSchema>;

export const subjectSchema = z.object({
  id: contentIdSchema,
  name: textSchema,
  plan: z.enum(['exam', 'foundation']),
  sortOrder: z.int(),
  isActive: z.boolean(),
  /** The scope in a few words, such as 数学Ⅰ. */
  scopeName: textSchema.nullable().default(null),
  icon: z.string(),
  color: z.string(),
  /** The subject's part in the pass rule. */
  requirement: z.enum(['required', 'integratedScience', 'basicScience']).nullable().default(null),
  appStoreUrl: storeUrlSchema,
  playStoreUrl: storeUrlSchema,
  examSections: z.array(examSectionSchema).default([]),
});
export type Subject = z.infer<typeof subjectSchema>;

export const topicSchema = z.object({
  id: contentIdSchema,
  subjectId: contentIdSchema,
  name: textSchema,
  level: z.enum(['exam', 'review', 'extra']),
  sortOrder: z.int(),
  isActive: z.boolean(),
  groupName: textSchema.nullable().default(null),
  examSections: z.array(z.int()).default([]),
});
export type Topic = z.infer<typeof topicSchema>;

export const questionSchema = z
  .object({
    id: contentIdSchema,
    topicId: contentIdSchema,
    sortOrder: z.int(),
    format: z.enum(['exam', 'quick']),
    stem: textSchema,
    choices: z.array(textSchema).min(2).max(5),
    correctIndex: z.int().nonnegative(),
    hasFixedOrder: z.boolean().default(false),
    explanation: textSchema,
    passageId: contentIdSchema.nullable().default(null),
    imageUrl: imageUrlSchema.nullable().default(null),
    imageAlt: textSchema.nullable().default(null),
    updatedAt: z.string(),
  })
  .superRefine(({ choices, correctIndex }, context) => {
    if (correctIndex < choices.length) return;
    const message = `must be in [0, ${choices.length - 1}], received ${correctIndex}`;
    context.addIssue({ code: 'custom', path: ['correctIndex'], message });
  });
export type Question = z.infer<typeof questionSchema>;

export const passageSchema = z.object({ id: contentIdSchema, body: textSchema });
export type Passage = z.infer<typeof passageSchema>;

export const wordSchema = z.object({
  id: contentIdSchema,
  subjectId: contentIdSchema,
  headword: textSchema,
  meaning: textSchema,
  example: textSchema,
  exampleTranslation: textSchema,
  dayIndex: z.int().min(1).max(WORD_DAY_COUNT),
  orderInDay: z.int().min(1).max(WORDS_PER_DAY),
});
export type Word = z.infer<typeof wordSchema>;

export const textbookPageSchema = z.object({
  id: contentIdSchema,
  subjectId: contentIdSchema,
  chapter: textSchema,
  title: textSchema,
  order: z.int(),
  body: textSchema,
  imageUrls: z.array(imageUrlSchema),
  practiceTopicId: contentIdSchema.nullable().default(null),
});
export type TextbookPage = z.infer<typeof textbookPageSchema>;

export const examSittingSchema = z.object({
  id: contentIdSchema,
  name: textSchema,
  date: calendarDateSchema,
  applicationStartDate: calendarDateSchema,
  applicationEndDate: calendarDateSchema,
  isConfirmed: z.boolean(),
});
export type ExamSitting = z.infer<typeof examSittingSchema>;

/** Ordered so that a row refers only to rows of an earlier kind. */
export const CONTENT_KINDS = [
  'subjects',
  'topics',
  'passages',
  'questions',
  'words',
  'textbookPages',
  'examSittings',
] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];

export type ContentRowByKind = {
  subjects: Subject;
  topics: Topic;
  passages: Passage;
  questions: Question;
  words: Word;
  textbookPages: TextbookPage;
  examSittings: ExamSitting;
};
export type ContentRows = { [Kind in ContentKind]: ContentRowByKind[Kind][] };

export const contentRowSchemas: { [Kind in ContentKind]: z.ZodType<ContentRowByKind[Kind]> } = {
  subjects: subjectSchema,
  topics: topicSchema,
  passages: passageSchema,
  questions: questionSchema,
  words: wordSchema,
  textbookPages: textbookPageSchema,
  examSittings: examSittingSchema,
};

/** Builds one list of rows per kind. */
export function createContentRows(
  getRows: <Kind extends ContentKind>(kind: Kind) => ContentRowByKind[Kind][],
): ContentRows {
  return Object.fromEntries(CONTENT_KINDS.map((kind) => [kind, getRows(kind)])) as ContentRows;
}

export const contentVersionSchema = z.object({
  version: z.int().nonnegative(),
  releaseId: z.string(),
  publishedAt: timestampSchema,
});
export type ContentVersion = z.infer<typeof contentVersionSchema>;

export const contentChangesQuerySchema = z.object({
  since: z.coerce.number().pipe(z.int32().nonnegative()).default(0),
  releaseId: z.string().max(64).optional(),
  cursor: z.string().max(256).optional(),
});
export type ContentChangesQuery = z.infer<typeof contentChangesQuerySchema>;

/** A page of changes without its rows, which the app validates one by one. */
export const contentChangesEnvelopeSchema = z.object({
  version: z.int().nonnegative(),
  releaseId: z.string(),
  isFullSnapshot: z.boolean(),
  /** The number of rows and removed ids on all pages together. */
  totalRowCount: z.int().nonnegative(),
  removedIds: z.array(z.string()),
  nextCursor: z.string().nullable(),
});
export type ContentChangesEnvelope = z.infer<typeof contentChangesEnvelopeSchema>;

export const contentChangesSchema = contentChangesEnvelopeSchema.extend(
  Object.fromEntries(CONTENT_KINDS.map((kind) => [kind, z.array(contentRowSchemas[kind])])),
);
