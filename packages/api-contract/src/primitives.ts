import * as z from 'zod';

export const contentIdSchema = z
  .string()
  .regex(/^[A-Za-z0-9][\w.-]{0,119}$/, 'must be 1-120 letters, digits, "-", "_" or "."');

/** An ISO 8601 time, normalized to UTC with milliseconds so that strings compare as times. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) => (/\.\d{3}Z$/.test(value) ? value : new Date(value).toISOString()))
  .regex(/^(19[7-9]|[2-9])/, 'must be in the years 1970-9999');

/** A calendar date, `YYYY-MM-DD`. */
export const calendarDateSchema = z.iso.date().regex(/^[1-9]/, 'must be in the years 1000-9999');

export const uuidSchema = z.guid().toLowerCase();

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
