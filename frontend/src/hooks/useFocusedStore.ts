import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

import { useStores } from '@/store/StoresContext';

const skipSubscription = () => () => undefined;

/** Follows a store only while the screen is in front, so an answer renders no screen behind it. */
export function useFocusedStore<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value,
): Value {
  const subscribe = useIsFocused() ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

/** The summary object is replaced on every change; its maps are not. Depend on the object. */
export function useProgressSummary() {
  return useFocusedStore(useStores().progress.state, ({ summary }) => summary);
}

export function useSyncState() {
  return useFocusedStore(useStores().progress.state, ({ sync }) => sync);
}
