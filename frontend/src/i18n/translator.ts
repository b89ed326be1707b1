import { createInstance } from 'i18next';

import en from './locales/en.json';
import ja from './locales/ja.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ja };
  }
}

export const resources: Record<string, { translation: typeof ja }> = {
  ja: { translation: ja },
  en: { translation: en },
};

export function createTranslator(language: string) {
  const translator = createInstance({
    lng: language,
    resources,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  void translator.init();
  return translator;
}
