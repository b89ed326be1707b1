import * as z from 'zod';

export type ProblemCode =
  | 'invalid_request'
  | 'invalid_token'
  | 'invalid_credentials'
  | 'login_id_taken'
  | 'already_linked'
  | 'release_changed'
  | 'not_found'
  | 'body_too_large'
  | 'rate_limited'
  | 'unavailable';

/** An `application/problem+json` body (RFC 9457). `code` is stable; `detail` is for developers. */
export const problemSchema = z.object({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  code: z.string(),
  detail: z.string(),
  correlationId: z.string(),
});
export type Problem = z.infer<typeof problemSchema>;

/** Formats validation issues as `field: message`, separated by semicolons. */
export function formatIssues(error: z.ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
