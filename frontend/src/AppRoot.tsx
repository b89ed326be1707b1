import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '@/services/types';

import { AppProviders } from './AppProviders';

void preventAutoHideAsync();

const routeContext = require.context('./app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
