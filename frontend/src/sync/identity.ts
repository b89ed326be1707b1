import type { TokenGrant } from '@konin-biyori/api-contract';
import * as z from 'zod';

import { hasErrorCode } from '@/api/client';
import { clampFutureRecords, moveRecordsAfterReset } from '@/domain/progressRecords';

import type { SyncContext } from './context';
import { parseTimestamp } from './timestamps';

/** A linked user's token is missing or revoked. Their data stays on the device. */
export class SignInRequiredError extends Error {}

/** The user id is stored with the token, so that a token is never used for another user's rows. */
const storedTokenSchema = z.object({ token: z.string(), userId: z.string() });

export async function readStoredToken({ services }: SyncContext) {
  const value = await services.tokenStorage.readToken();
  return value === null ? null : storedTokenSchema.parse(JSON.parse(value));
}

type GrantOptions = { loginId: string | null; shouldKeepProgress: boolean };

/** Makes `grant` the device's identity. Kept records are all sent again, and the pull restarts. */
export async function adoptGrant(
  { journal, services, writes }: SyncContext,
  grant: TokenGrant & { receivedAt: number },
  { loginId, shouldKeepProgress }: GrantOptions,
): Promise<void> {
  const { token, userId } = grant;
  const clockOffsetMs = parseTimestamp(grant.serverTime) - grant.receivedAt;

  await journal.rewrite((storedRecords) => {
    const serverTime = services.clock.getNow() + clockOffsetMs;
    const keptRecords = shouldKeepProgress
      ? storedRecords.map((record) => ({ ...record, isLocal: true }))
      : [];
    const records = clampFutureRecords(keptRecords, serverTime);
    const changes = {
      userId,
      loginId,
      clockOffsetMs,
      lastTimestamp: serverTime,
      pullCursor: null,
      isDeletionPending: false,
    };
    if (userId === journal.sync.userId) return { records, changes };

    const resetAt = parseTimestamp(grant.resetAt);
    return {
      records: moveRecordsAfterReset(records, resetAt),
      changes: { ...changes, resetAt, isResetPending: false },
    };
  });
  await writes.flushOrThrow();
  await services.tokenStorage.writeToken(JSON.stringify({ token, userId }));
}

async function registerAnonymousUser(context: SyncContext): Promise<string> {
  const { loginId } = context.journal.sync;
  if (loginId !== null) throw new SignInRequiredError('the linked user has no valid token');
  const grant = await context.api.registerAnonymousUser();
  await adoptGrant(
    context,
    { ...grant, receivedAt: context.services.clock.getNow() },
    { loginId, shouldKeepProgress: true },
  );
  return grant.token;
}

/** A failed token read rejects, and never creates a user. */
async function obtainToken(context: SyncContext): Promise<string> {
  const stored = await readStoredToken(context);
  if (!stored) return registerAnonymousUser(context);
  if (stored.userId !== context.journal.sync.userId) {
    // The token outlived a reinstall, or a sign-in was interrupted.
    await context.journal.rewrite((records) => ({
      records: records.map((record) => ({ ...record, isLocal: true })),
      changes: {
        userId: stored.userId,
        loginId: null,
        pullCursor: null,
        resetAt: 0,
        isResetPending: false,
      },
    }));
  }
  return stored.token;
}

/** Runs `action` with the user's token. An anonymous user whose token is invalid registers again. */
export async function runWithToken<Result>(
  context: SyncContext,
  action: (token: string) => Promise<Result>,
): Promise<Result> {
  try {
    return await action(await obtainToken(context));
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_token')) throw error;
    return action(await registerAnonymousUser(context));
  }
}

/** Rejects when the server cannot say. */
export async function hasValidToken(context: SyncContext): Promise<boolean> {
  const stored = await readStoredToken(context);
  if (!stored) return false;
  try {
    await context.api.getProgressPage(stored.token, context.journal.sync.pullCursor);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'invalid_token')) return false;
    throw error;
  }
}
