import { randomUUID } from 'node:crypto';

import type { KeyValueStorage, Services } from '@/services/types';
import { createStores, type Stores } from '@/store/createStores';

import { PNG_BYTES } from './pngPixel';
import { createFakeBilling } from '../../dev/client/fakeBilling';

function createMemoryStorage(values: Map<string, string>): KeyValueStorage {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/** A phone in memory. Its storage outlives the app, so launching again is a restart. */
export function createTestDevice(apiUrl: string, getBaseTime: () => number = Date.now) {
  const values = new Map<string, string>();
  const imageNames = new Set<string>();
  const reconnectListeners = new Set<() => void>();
  const state = {
    token: null as string | null,
    clockSkewMs: 0,
    timeZone: 'Asia/Tokyo',
    areNotificationsAllowed: true,
    reminderHour: null as number | null,
    isCrashReporterRunning: false,
    warnings: [] as string[],
    spokenTexts: [] as string[],
    openedUrls: [] as string[],
  };
  const getNow = () => getBaseTime() + state.clockSkewMs;

  const services: Services = {
    apiUrl,
    keyValueStorage: createMemoryStorage(values),
    tokenStorage: {
      readToken: async () => state.token,
      writeToken: async (token) => void (state.token = token),
      deleteToken: async () => void (state.token = null),
    },
    imageStorage: {
      listImageNames: async () => [...imageNames],
      findImage: async (name) =>
        imageNames.has(name) ? { uri: `file:///${name}`, bytes: PNG_BYTES } : null,
      saveImage: async (name) => void imageNames.add(name),
      deleteImage: async (name) => void imageNames.delete(name),
    },
    billing: createFakeBilling(apiUrl),
    network: {
      addReconnectListener(listener) {
        reconnectListeners.add(listener);
        return () => reconnectListeners.delete(listener);
      },
    },
    crashReporter: {
      start: () => (state.isCrashReporterRunning = true),
      stop: () => (state.isCrashReporterRunning = false),
      captureError: (error) => state.warnings.push(String(error)),
    },
    // The Swedish locale formats a date as YYYY-MM-DD.
    clock: {
      getNow,
      getToday: () => new Date(getNow()).toLocaleDateString('sv', { timeZone: state.timeZone }),
    },
    reminders: {
      requestPermission: async () => state.areNotificationsAllowed,
      scheduleDaily: async ({ hour }) => void (state.reminderHour = hour),
      cancelDaily: async () => void (state.reminderHour = null),
    },
    speakEnglish: (text) => state.spokenTexts.push(text),
    openUrl: async (url) => state.openedUrls.push(url),
    createUuid: randomUUID,
    logWarning: (message) => state.warnings.push(message),
  };

  return {
    services,
    state,
    values,
    imageNames,
    signalReconnect: () => reconnectListeners.forEach((listener) => listener()),
  };
}

/** Starts the app's state without its screens or background work. */
export async function launchStores({ services }: TestDevice): Promise<Stores> {
  const stores = createStores(services);
  await stores.load();
  return stores;
}

export function recordAnswer({ progress }: Stores, itemId: string, isCorrect = true): void {
  progress.recordAttempt({ itemId, itemType: 'question', isCorrect, chosenIndex: 0 });
}
