import { omit } from 'es-toolkit';

import { StaleSyncError, type SyncContext } from './context';
import { runWithToken } from './identity';
import { pullProgress } from './pullProgress';
import { pushRecords, pushReset } from './pushProgress';

type RemoteResetListener = (resetAt: number) => void;

async function syncProgress(
  context: SyncContext,
  token: string,
  onRemoteReset: RemoteResetListener,
): Promise<void> {
  try {
    await pushReset(context, token);
    await pushRecords(context, token);
    await pullProgress(context, token, onRemoteReset);
  } catch (error) {
    if (!(error instanceof StaleSyncError)) throw error;
    await syncProgress(context, token, onRemoteReset);
  }
}

async function sendFeedback({ api, outbox }: SyncContext, token: string): Promise<void> {
  for (const message of Object.values(outbox.state.getState())) {
    if (message.state === 'sent') continue;
    await api.postFeedback(token, omit(message, ['state']));
    outbox.set(message.id, { ...message, state: 'sent' });
  }
}

/** Syncs progress and sends feedback. One failing does not stop the other. */
export function syncUserData(
  context: SyncContext,
  onRemoteReset: RemoteResetListener,
): Promise<void> {
  return runWithToken(context, async (token) => {
    const tasks = [syncProgress(context, token, onRemoteReset), sendFeedback(context, token)];
    await Promise.allSettled(tasks);
    await Promise.all(tasks);
  });
}
