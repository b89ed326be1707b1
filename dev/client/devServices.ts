import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/types';

import { createBrowserServices } from './browserServices';
import { createFakeBilling } from './fakeBilling';
import { createShiftedClock } from './shiftedClock';

/** The device's services, with the fake store, a movable date, and whatever a browser lacks. */
export function createDevServices(): Services {
  const isBrowser = Platform.OS === 'web';
  // The dev API runs on the machine that serves the bundle.
  const host = isBrowser ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  // An exported preview has no port built in, and is served by the API itself.
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT ?? window.location.port;
  const apiUrl = `http://${host}:${port}`;
  return {
    ...createDeviceServices({ apiUrl, sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN }),
    billing: createFakeBilling(apiUrl),
    clock: createShiftedClock(apiUrl),
    ...(isBrowser && createBrowserServices()),
  };
}
