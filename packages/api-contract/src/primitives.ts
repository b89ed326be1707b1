import * as z from 'zod';

export const contentIdSchema = z
  .string()
  .regex(/^[A-Za-z0-9][\w.-]{0,119}$/, 'must be 1-120 letters, digits, "-", "_" or "."');

/** An ISO 8601 time, normalized to UTC with milliseconds so that strings compare as times. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine((value) => value >= '1970' && value < '9999', 'must be in the years 1970-9998')
  .overwrite((value) => (Number.isNaN(Date.parse(value)) ? value : new Date(value).toISOString()));

/** A calendar date, `YYYY-MM-DD`. */
export const calendarDateSchema = z.iso
  .date()
  .refine((value) => value >= '1969', 'must not be before 1969');

export const uuidSchema = z.guid().toLowerCase();

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
