import * as z from 'zod';

import { timestampSchema, uuidSchema } from './primitives';

export const LOGIN_ID_LENGTH = { min: 4, max: 64 };
export const PASSWORD_LENGTH = { min: 8, max: 128 };
export const RECOVERY_CODE_LENGTH = 16;

/** A Japanese keyboard types these for the hyphen key. */
const HYPHEN_VARIANT_PATTERN = /[‐-―−ー]/g;

/** Width, letter case and surrounding spaces do not distinguish login ids. */
const loginIdSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .overwrite((value) => value.replace(HYPHEN_VARIANT_PATTERN, '-'))
  .min(LOGIN_ID_LENGTH.min)
  .max(LOGIN_ID_LENGTH.max)
  .regex(/^[a-z0-9._@-]*$/, 'must hold only letters, digits, ".", "_", "@" and "-"');

const passwordSchema = z
  .string()
  .normalize('NFKC')
  .min(PASSWORD_LENGTH.min)
  .max(PASSWORD_LENGTH.max);

/** Crockford base 32: separators are ignored, and O, I and L read as 0, 1 and 1. */
const recoveryCodeSchema = z
  .string()
  .normalize('NFKC')
  .toUpperCase()
  .overwrite((value) =>
    value
      .replace(HYPHEN_VARIANT_PATTERN, '')
      .replace(/[\s-]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  )
  .length(RECOVERY_CODE_LENGTH);

export const credentialsSchema = z.object({ loginId: loginIdSchema, password: passwordSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const recoveryRequestSchema = z.object({
  loginId: loginIdSchema,
  recoveryCode: recoveryCodeSchema,
  newPassword: passwordSchema,
});
export type RecoveryRequest = z.infer<typeof recoveryRequestSchema>;

export const tokenGrantSchema = z.object({
  token: z.string().min(1),
  userId: uuidSchema,
  resetAt: timestampSchema.nullable(),
  serverTime: timestampSchema,
});
export type TokenGrant = z.infer<typeof tokenGrantSchema>;

export const linkResponseSchema = z.object({ recoveryCode: z.string() });
export const recoveryResponseSchema = tokenGrantSchema.extend(linkResponseSchema.shape);
