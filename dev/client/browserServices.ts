import { createStore, del, get, keys, set } from 'idb-keyval';

import type { Services } from '@/services/types';

const TOKEN_KEY = 'konin-biyori-token';

/** A browser has no keychain, files or scheduled notifications, and its localStorage is too small. */
export function createBrowserServices(): Pick<
  Services,
  'keyValueStorage' | 'tokenStorage' | 'imageStorage' | 'network' | 'reminders'
> {
  const values = createStore('konin-biyori-values', 'values');
  const images = createStore('konin-biyori-images', 'images');

  return {
    keyValueStorage: {
      getItem: async (key) => (await get<string>(key, values)) ?? null,
      setItem: (key, value) => set(key, value, values),
      removeItem: (key) => del(key, values),
      getAllKeys: () => keys<string>(values),
    },
    tokenStorage: {
      readToken: async () => localStorage.getItem(TOKEN_KEY),
      writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    imageStorage: {
      listImageNames: () => keys<string>(images),
      async findImage(name) {
        const bytes = await get<Uint8Array<ArrayBuffer>>(name, images);
        return bytes
          ? { uri: URL.createObjectURL(new Blob([bytes], { type: 'image/png' })), bytes }
          : null;
      },
      saveImage: (name, bytes) => set(name, bytes, images),
      deleteImage: (name) => del(name, images),
    },
    network: {
      addReconnectListener(listener) {
        window.addEventListener('online', listener);
        return () => window.removeEventListener('online', listener);
      },
    },
    reminders: {
      requestPermission: async () => (await Notification.requestPermission()) === 'granted',
      scheduleDaily: async ({ hour }) =>
        console.info(`A phone would show a reminder at ${hour}:00`),
      cancelDaily: async () => console.info('A phone would cancel its reminder'),
    },
  };
}
