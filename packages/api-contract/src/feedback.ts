import * as z from 'zod';

import { contentIdSchema, countCodePoints, timestampSchema, uuidSchema } from './primitives';

export const FEEDBACK_CATEGORIES = ['bug', 'opinion', 'subjectRequest'] as const;
export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_SUBJECT_NAME_LENGTH = 50;

/** Trimmed text of at most `maxLength` code points. PostgreSQL cannot store U+0000. */
function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite((text) => text.replaceAll('\0', ''))
    .trim()
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `must be at most ${maxLength} characters`,
    );
}

export const feedbackSchema = z.object({
  id: uuidSchema,
  category: z.enum(FEEDBACK_CATEGORIES),
  message: createTextSchema(MAX_MESSAGE_LENGTH).min(1, 'must not be blank'),
  subjectName: createTextSchema(MAX_SUBJECT_NAME_LENGTH).nullish(),
  itemId: contentIdSchema.nullish(),
  createdAt: timestampSchema,
});
export type Feedback = z.infer<typeof feedbackSchema>;

export const feedbackReceiptSchema = z.object({ id: uuidSchema });
