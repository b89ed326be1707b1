import { useEffect } from 'react';
import { AppState } from 'react-native';

import { loadTypesetter } from '@/components/markup/formulaCache';
import { refreshEverything, startBackgroundWork } from '@/store/backgroundWork';
import { useStores } from '@/store/StoresContext';

/** After the first screen is drawn, and before a learner can reach a formula. */
const TYPESETTER_DELAY_MS = 1500;

/** Runs the background work from the moment that the stored data has loaded. */
export function useAppLifecycle(isLoaded: boolean): void {
  const stores = useStores();
  useEffect(() => {
    if (!isLoaded) return;
    const stopBackgroundWork = startBackgroundWork(stores);
    const typesetterTimer = setTimeout(loadTypesetter, TYPESETTER_DELAY_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshEverything(stores);
      if (state === 'background') stores.journal.compact();
    });
    return () => {
      stopBackgroundWork();
      clearTimeout(typesetterTimer);
      subscription.remove();
    };
  }, [isLoaded, stores]);
}
