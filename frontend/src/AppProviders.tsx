import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from '@/components/ui/Toast';
import { TapGuardProvider } from '@/hooks/useTapGuard';
import { LanguageProvider } from '@/i18n/LanguageProvider';
import { LaunchGate } from '@/screens/launch/LaunchGate';
import type { Services } from '@/services/types';
import { createStores } from '@/store/createStores';
import { StoresContext } from '@/store/StoresContext';
import { ThemeProvider } from '@/theme/ThemeProvider';

/** Most queries read the device's own storage, so none waits for a network or keeps a second copy. */
function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: {
      mutations: options,
      queries: { ...options, staleTime: Infinity, structuralSharing: false },
    },
  });
}

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [stores] = useState(() => createStores(services));
  const [queryClient] = useState(createQueryClient);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoresContext value={stores}>
          <QueryClientProvider client={queryClient}>
            <LanguageProvider>
              <ThemeProvider>
                <TapGuardProvider>
                  <ToastProvider>
                    <LaunchGate>{children}</LaunchGate>
                  </ToastProvider>
                </TapGuardProvider>
              </ThemeProvider>
            </LanguageProvider>
          </QueryClientProvider>
        </StoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
