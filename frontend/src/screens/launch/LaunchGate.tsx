import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { ReadFailureState } from '@/components/PendingContent';
import { useStores } from '@/store/StoresContext';
import { FONT_ASSETS } from '@/theme/fontAssets';

import { FirstDownloadScreen } from './FirstDownloadScreen';
import { SaveFailureSheet } from './SaveFailureSheet';
import { useAppLifecycle } from './useAppLifecycle';

/** Renders its children once the fonts, the stored data and the content are there. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const stores = useStores();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const load = useQuery({
    queryKey: ['stored-data'],
    queryFn: () => stores.load().then(() => null),
  });
  const hasContent = useStore(stores.content.state, ({ content }) => content !== null);
  const isReady = (areFontsLoaded || fontError !== null) && !load.isPending;

  useAppLifecycle(load.isSuccess);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (load.isError) return <ReadFailureState onRetry={() => void load.refetch()} />;
  if (!hasContent) return <FirstDownloadScreen />;
  return (
    <>
      {children}
      <SaveFailureSheet />
    </>
  );
}
