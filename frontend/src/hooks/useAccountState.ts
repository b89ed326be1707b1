import { useStore } from 'zustand';

import { useStores } from '@/store/StoresContext';

import { useSyncState } from './useFocusedStore';

/** `expired` is a linked account whose token the server no longer accepts. */
export function useAccountState() {
  const { outcome } = useStore(useStores().account.syncTask.state);
  if (useSyncState().loginId === null) return 'anonymous';
  return outcome === 'signInRequired' ? 'expired' : 'linked';
}
