import * as z from 'zod';

import { calendarDateSchema, contentIdSchema, timestampSchema, uuidSchema } from './primitives';

export const MAX_BATCH_SIZE = 200;

export const attemptSchema = z.object({
  id: uuidSchema,
  itemId: contentIdSchema,
  itemType: z.enum(['question', 'word']),
  isCorrect: z.boolean(),
  /** The unshuffled index; null for a word or "I don't know". */
  chosenIndex: z.int().min(0).max(4).nullable().default(null),
  answeredAt: timestampSchema,
  localDate: calendarDateSchema,
});
export type Attempt = z.infer<typeof attemptSchema>;

export const itemStateSchema = z.object({
  itemId: contentIdSchema,
  /** Null until the item is answered. */
  lastCorrect: z.boolean().nullable(),
  correctCount: z.int32().nonnegative(),
  wrongCount: z.int32().nonnegative(),
  bookmarked: z.boolean(),
  bookmarkUpdatedAt: timestampSchema.nullable().default(null),
  updatedAt: timestampSchema,
});
export type ItemState = z.infer<typeof itemStateSchema>;

export const mockResultSchema = z.object({
  id: uuidSchema,
  subjectId: contentIdSchema,
  score: z.int().min(0).max(100),
  isHalfLength: z.boolean(),
  submittedAt: timestampSchema,
  localDate: calendarDateSchema,
});
export type MockResult = z.infer<typeof mockResultSchema>;

export const batchReceiptSchema = z.object({
  acceptedIds: z.array(z.string()),
  rejectedRows: z.array(z.object({ id: z.string().nullable(), reason: z.string() })),
});
export type BatchReceipt = z.infer<typeof batchReceiptSchema>;

export const progressQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, 'must be a cursor from an earlier response')
    .optional(),
});

export const progressPageSchema = z.object({
  /** Null for an anonymous user. */
  loginId: z.string().nullable(),
  resetAt: timestampSchema.nullable(),
  attempts: z.array(attemptSchema),
  itemStates: z.array(itemStateSchema),
  mockResults: z.array(mockResultSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  serverTime: timestampSchema,
});
export type ProgressPage = z.infer<typeof progressPageSchema>;

export const resetQuerySchema = z.object({ requestedAt: timestampSchema.optional() });
export const resetResponseSchema = z.object({ resetAt: timestampSchema });
