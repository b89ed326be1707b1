import { useLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { usePreference } from '@/store/StoresContext';

import en from './locales/en.json';
import ja from './locales/ja.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ja };
  }
}

const resources: Record<string, { translation: typeof ja }> = {
  ja: { translation: ja },
  en: { translation: en },
};

function createTranslator(language: string) {
  const translator = createInstance({
    lng: language,
    resources,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  void translator.init();
  return translator;
}

export function LanguageProvider({ children }: { children: ReactNode }) {
  const preference = usePreference('language');
  const deviceLanguage = useLocales().find(
    ({ languageCode }) => languageCode && languageCode in resources,
  )?.languageCode;
  const language = preference === 'system' ? (deviceLanguage ?? 'ja') : preference;
  const translator = useMemo(() => createTranslator(language), [language]);
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
