import { useEffect } from 'react';
import { AppState } from 'react-native';

import { refreshEverything, startBackgroundWork } from '@/store/backgroundWork';
import { useStores } from '@/store/StoresContext';

/** Runs the background work from the moment that the stored data has loaded. */
export function useAppLifecycle(isLoaded: boolean): void {
  const stores = useStores();
  useEffect(() => {
    if (!isLoaded) return;
    const stopBackgroundWork = startBackgroundWork(stores);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshEverything(stores);
      if (state === 'background') stores.journal.compact();
    });
    return () => {
      stopBackgroundWork();
      subscription.remove();
    };
  }, [isLoaded, stores]);
}
