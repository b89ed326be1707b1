import { ProblemError } from '../http/problems';

/** Everything that determines a page, so the formatted cursor is also its cache key. */
export type PageCursor = { releaseId: string; since: number; afterId: string };

export function formatCursor({ releaseId, since, afterId }: PageCursor): string {
  return `${releaseId}~${since}~${afterId}`;
}

export function parseCursor(cursor: string): PageCursor {
  const [, releaseId, since, afterId = ''] = /^([\w-]+)~(\d{1,9})~([\w.-]*)$/.exec(cursor) ?? [];
  if (!releaseId) {
    throw new ProblemError(
      400,
      'invalid_request',
      `cursor must be an earlier nextCursor, received "${cursor}"`,
    );
  }
  return { releaseId, since: Number(since), afterId };
}
