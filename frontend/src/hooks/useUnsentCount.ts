import { useStores } from '@/store/StoresContext';

import { useFocusedStore, useSyncState } from './useFocusedStore';

/** The number of answers, bookmarks, resets and messages that the server has not acknowledged. */
export function useUnsentCount(): number {
  const { queuedCount, isResetPending } = useSyncState();
  const messages = Object.values(useFocusedStore(useStores().outbox.state, (state) => state));
  return (
    queuedCount + Number(isResetPending) + messages.filter(({ state }) => state === 'queued').length
  );
}
