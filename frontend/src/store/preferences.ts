import * as z from 'zod';

import { quizOptionsSchema } from '@/domain/quizOptions';
import { SUBJECT_STATUSES } from '@/domain/subjectSelection';
import { PersistedValue } from '@/storage/PersistedValue';
import type { WriteQueue } from '@/storage/WriteQueue';

export const THEMES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['system', 'ja', 'en'] as const;
export const TEXT_SIZES = ['standard', 'large', 'larger', 'largest'] as const;

const preferencesSchema = z.object({
  theme: z.enum(THEMES).default('system'),
  language: z.enum(LANGUAGES).default('system'),
  textSize: z.enum(TEXT_SIZES).default('standard'),
  isHapticsEnabled: z.boolean().default(true),
  isDiagnosticsAllowed: z.boolean().default(false),
  quizOptions: quizOptionsSchema.default({
    length: '10',
    order: 'sequential',
    isUnsolvedOnly: false,
  }),
  subjectSelection: z.record(z.string(), z.enum(SUBJECT_STATUSES)).default({}),
  isSetupCardDismissed: z.boolean().default(false),
  sittingId: z.string().nullable().default(null),
  dailyGoal: z.number().default(20),
  /** The hour of the daily reminder, or null while it is off. */
  reminderHour: z.number().nullable().default(null),
  /** The last textbook page read, by subject id. */
  lastPageIds: z.record(z.string(), z.string()).default({}),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export function createPreferences(writes: WriteQueue): PersistedValue<Preferences> {
  return new PersistedValue(writes, 'preferences', preferencesSchema, preferencesSchema.parse({}));
}
