import type { Credentials, RecoveryRequest, TokenGrant } from '@konin-biyori/api-contract';
import { Mutex } from 'es-toolkit';

import { hasErrorCode } from '@/api/client';
import { EMPTY_JOURNAL_HEADER } from '@/storage/journalHeader';
import type { SyncContext } from '@/sync/context';
import { adoptGrant, hasValidToken, readStoredToken, runWithToken } from '@/sync/identity';
import { RetryingTask } from '@/sync/RetryingTask';
import { syncUserData } from '@/sync/syncUserData';
import { getNextTimestamp } from '@/sync/timestamps';

/** A successful sign-in that has not been applied to the device yet. */
export type AccountGrant = TokenGrant & { loginId: string; receivedAt: number };

/** Clears the state that stays on the device and depends on the user's progress. */
type StudyStateActions = {
  /** Removes the quizzes, papers and daily plans that were started up to `time`. */
  clearStudyState: (time: number) => void;
  clearDailyPlans: () => void;
};

/** The user's identity and the sync of their data. */
export function createAccountStore(
  context: SyncContext,
  { clearStudyState, clearDailyPlans }: StudyStateActions,
) {
  const { api, journal, outbox, services, writes } = context;
  const mutex = new Mutex();
  const logFailure = (error: unknown) => services.logWarning(String(error));

  /** A sync and a change of identity never overlap. */
  async function runExclusively<Result>(action: () => Promise<Result>): Promise<Result> {
    await mutex.acquire();
    return action().finally(() => mutex.release());
  }

  /** The token goes last: data left without it would be uploaded under a new user. */
  async function forgetUser(): Promise<void> {
    clearStudyState(Infinity);
    outbox.removeWhere(() => true);
    journal.replace([], {
      ...EMPTY_JOURNAL_HEADER.sync,
      clockOffsetMs: journal.sync.clockOffsetMs,
    });
    await writes.flushOrThrow();
    await services.tokenStorage.deleteToken();
  }

  /** Finds out whether a deletion whose response never arrived took effect. */
  async function settleDeletion(): Promise<void> {
    if (!journal.sync.isDeletionPending) return;
    if (await hasValidToken(context)) journal.updateSync({ isDeletionPending: false });
    else await forgetUser();
  }

  const syncTask = new RetryingTask(
    () => runExclusively(() => settleDeletion().then(() => syncUserData(context, clearStudyState))),
    services.logWarning,
  );

  async function changeIdentity(change: () => Promise<void>): Promise<void> {
    await runExclusively(change);
    void syncTask.run();
  }

  async function prepareGrant<Grant extends TokenGrant>(grant: Grant, loginId: string) {
    const receivedAt = services.clock.getNow();
    // After a reinstall, the progress to offer for a merge may still be on the server only.
    if (journal.sync.lastSyncedAt === null) await syncTask.run();
    return { ...grant, loginId, receivedAt };
  }

  /** If an earlier response was lost, the code is spent and the new password already works. */
  async function recoverOrSignIn(request: RecoveryRequest) {
    try {
      return await api.recoverAccount(request);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_credentials')) throw error;
      const credentials = { loginId: request.loginId, password: request.newPassword };
      const grant = await api.signIn(credentials);
      return { ...grant, ...(await api.linkAccount(grant.token, credentials)) };
    }
  }

  async function applyGrant(grant: AccountGrant, shouldKeepProgress: boolean): Promise<void> {
    const previous = journal.sync;
    const previousToken = await readStoredToken(context).catch(logFailure);
    await adoptGrant(context, grant, { loginId: grant.loginId, shouldKeepProgress });
    if (previous.userId === grant.userId) return;

    if (shouldKeepProgress) clearDailyPlans();
    else clearStudyState(Infinity);
    // Nobody can reach the anonymous user's rows now, and the learner has merged or discarded them.
    const wasPulled = previous.lastSyncedAt !== null && previousToken?.userId === previous.userId;
    if (previous.loginId === null && wasPulled) {
      api.resetProgress(previousToken.token).catch(logFailure);
    }
  }

  return {
    syncTask,

    /** Works offline: the server's copy is deleted by the next sync. */
    resetProgress(): void {
      const resetAt = getNextTimestamp(journal.sync, services.clock.getNow());
      clearStudyState(Infinity);
      journal.replace([], { resetAt, isResetPending: true });
      syncTask.schedule(0);
    },

    /** Resolves to the recovery code. */
    linkAccount: (credentials: Credentials) =>
      runExclusively(async () => {
        const { recoveryCode } = await runWithToken(context, (token) =>
          api.linkAccount(token, credentials),
        );
        journal.updateSync({ loginId: credentials.loginId });
        return recoveryCode;
      }),

    requestSignIn: async (credentials: Credentials) =>
      prepareGrant(await api.signIn(credentials), credentials.loginId),

    requestRecovery: async (request: RecoveryRequest) =>
      prepareGrant(await recoverOrSignIn(request), request.loginId),

    hasProgressToMerge({ userId }: AccountGrant): boolean {
      const { answers, bookmarks, mockResults } = journal.summary;
      return userId !== journal.sync.userId && answers.size + bookmarks.size + mockResults.size > 0;
    },

    completeSignIn: (grant: AccountGrant, shouldKeepProgress: boolean) =>
      changeIdentity(() => applyGrant(grant, shouldKeepProgress)),

    /** Leaves an account whose token was revoked, and keeps its data under a new anonymous user. */
    continueAnonymously: () =>
      changeIdentity(async () => {
        await services.tokenStorage.deleteToken();
        journal.updateSync({ userId: null, loginId: null });
      }),

    /** Works offline, where the token is deleted without being revoked. */
    signOut: () =>
      changeIdentity(async () => {
        const stored = await readStoredToken(context).catch(logFailure);
        await forgetUser();
        if (stored) api.signOut(stored.token).catch(logFailure);
      }),

    deleteAccount: () =>
      changeIdentity(async () => {
        await settleDeletion();
        await runWithToken(context, (token) => {
          journal.updateSync({ isDeletionPending: true });
          return api.deleteAccount(token);
        });
        await forgetUser();
      }),
  };
}
