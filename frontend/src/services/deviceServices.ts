import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openURL } from 'expo-linking';
import * as Speech from 'expo-speech';

import { formatLocalDate } from '@/domain/calendar';

import { createCrashReporter } from './crashReporter';
import { fileImageStorage } from './imageStorage';
import { netInfoMonitor } from './networkMonitor';
import { localReminders } from './reminders';
import { secureTokenStorage } from './tokenStorage';
import type { Services } from './types';
import { unconnectedBilling } from './unconnectedBilling';

const SPEECH_RATE = 0.9;

function speakEnglish(text: string): void {
  void Speech.stop().then(() => Speech.speak(text, { language: 'en', rate: SPEECH_RATE }));
}

export function createDeviceServices({
  apiUrl,
  sentryDsn,
}: {
  apiUrl: string;
  sentryDsn?: string;
}): Services {
  return {
    apiUrl,
    keyValueStorage: AsyncStorage,
    tokenStorage: secureTokenStorage,
    imageStorage: fileImageStorage,
    billing: unconnectedBilling,
    network: netInfoMonitor,
    crashReporter: createCrashReporter(sentryDsn),
    clock: { getNow: () => Date.now(), getToday: () => formatLocalDate(Date.now()) },
    reminders: localReminders,
    speakEnglish,
    openUrl: openURL,
    createUuid: randomUUID,
    logWarning: (message) => console.warn(message),
  };
}
