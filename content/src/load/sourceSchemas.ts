import * as z from 'zod';

// These schemas read the files' own shape. The contract's schemas then validate the resulting rows.
const text = z.string().trim().normalize('NFC');
const integer = text.normalize('NFKC').pipe(z.coerce.number<string>().int());

const topicSourceSchema = z.strictObject({
  id: text,
  name: text,
  level: text,
  isActive: z.stringbool().default(true),
  groupName: text.optional(),
  examSections: z.array(integer).optional(),
});

export const subjectSourceSchema = z.strictObject({
  id: text,
  name: text,
  plan: text,
  sortOrder: integer,
  isActive: z.stringbool().default(true),
  scopeName: text.optional(),
  icon: text,
  color: text,
  requirement: text.optional(),
  appStoreUrl: text.optional(),
  playStoreUrl: text.optional(),
  examSections: z
    .array(
      z.strictObject({
        number: integer,
        name: text,
        questionCount: integer,
        points: integer,
        choiceGroup: integer.optional(),
      }),
    )
    .optional(),
  topics: z.array(topicSourceSchema),
});

export const questionSourceSchema = z.strictObject({
  id: text,
  format: text.default('quick'),
  stem: text,
  choices: z.array(text),
  correctChoice: text,
  hasFixedOrder: z.stringbool().optional(),
  explanation: text,
  passageId: text.optional(),
  imageFile: text.optional(),
  imageAlt: text.optional(),
});

/** A body keeps its leading U+3000, which indents a Japanese paragraph. */
export const passageSourceSchema = z.strictObject({
  id: text,
  body: z
    .string()
    .normalize('NFC')
    .overwrite((body) => body.trimEnd()),
});

export const wordSourceSchema = z.strictObject({
  id: text,
  headword: text,
  meaning: text,
  example: text,
  exampleTranslation: text,
});

export const textbookPageSourceSchema = z.strictObject({
  id: text,
  chapter: text,
  title: text,
  practiceTopicId: text.optional(),
  body: text,
});

export const examSittingSourceSchema = z.strictObject({
  id: text,
  name: text,
  date: text,
  applicationStartDate: text,
  applicationEndDate: text,
  isConfirmed: z.stringbool(),
});
