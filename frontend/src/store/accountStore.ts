import type { Credentials, RecoveryRequest, TokenGrant } from '@konin-biyori/api-contract';
import { Mutex } from 'es-toolkit';

import { EMPTY_JOURNAL_HEADER } from '@/storage/journalHeader';
import type { SyncContext } from '@/sync/context';
import { adoptGrant, readStoredToken, retireToken, runWithToken } from '@/sync/identity';
import { RetryingTask } from '@/sync/RetryingTask';
import { syncUserData } from '@/sync/syncUserData';
import { getNextTimestamp } from '@/sync/timestamps';

/** A successful sign-in that has not been applied to the device yet. */
export type AccountGrant = TokenGrant & { loginId: string; receivedAt: number };

/**
 * The user's identity and the sync of their data.
 * `clearStudyState` removes the daily plans, and the quizzes and papers started up to `time`.
 */
export function createAccountStore(context: SyncContext, clearStudyState: (time: number) => void) {
  const { api, journal, outbox, services, writes } = context;
  const mutex = new Mutex();

  /** A sync and a change of identity never overlap. */
  async function runExclusively<Result>(action: () => Promise<Result>): Promise<Result> {
    await mutex.acquire();
    return action().finally(() => mutex.release());
  }

  const syncTask = new RetryingTask(
    () => runExclusively(() => syncUserData(context, clearStudyState)),
    services.logWarning,
  );

  async function changeIdentity(change: () => Promise<void>): Promise<void> {
    await runExclusively(change);
    void syncTask.run();
  }

  async function forgetUser(): Promise<void> {
    await services.tokenStorage.deleteToken();
    clearStudyState(Infinity);
    outbox.removeWhere(() => true);
    journal.replace([], {
      ...EMPTY_JOURNAL_HEADER.sync,
      clockOffsetMs: journal.sync.clockOffsetMs,
    });
    await writes.flush();
  }

  function ignoreFailure(request: Promise<unknown>): void {
    request.catch((error) => services.logWarning(String(error)));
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

    async requestSignIn(credentials: Credentials): Promise<AccountGrant> {
      return {
        ...(await api.signIn(credentials)),
        loginId: credentials.loginId,
        receivedAt: services.clock.getNow(),
      };
    },

    async requestRecovery(
      request: RecoveryRequest,
    ): Promise<AccountGrant & { recoveryCode: string }> {
      return {
        ...(await api.recoverAccount(request)),
        loginId: request.loginId,
        receivedAt: services.clock.getNow(),
      };
    },

    hasProgressToMerge({ userId }: AccountGrant): boolean {
      const { answers, bookmarks, mockResults } = journal.summary;
      return userId !== journal.sync.userId && answers.size + bookmarks.size + mockResults.size > 0;
    },

    completeSignIn: (grant: AccountGrant, shouldKeepProgress: boolean) =>
      changeIdentity(async () => {
        const previous = await readStoredToken(context);
        await adoptGrant(context, grant, { loginId: grant.loginId, shouldKeepProgress });
        clearStudyState(shouldKeepProgress ? 0 : Infinity);
        if (previous) ignoreFailure(retireToken(context, previous.token));
      }),

    /** Leaves an account whose token was revoked, and keeps its data under a new anonymous user. */
    continueAnonymously: () =>
      changeIdentity(async () => {
        await services.tokenStorage.deleteToken();
        journal.updateSync({ loginId: null });
      }),

    /** Works offline, where the token is deleted without being revoked. */
    signOut: () =>
      changeIdentity(async () => {
        const stored = await readStoredToken(context);
        await forgetUser();
        if (stored) ignoreFailure(api.signOut(stored.token));
      }),

    deleteAccount: () =>
      changeIdentity(async () => {
        await runWithToken(context, api.deleteAccount);
        await forgetUser();
      }),
  };
}
