import { useLocales } from 'expo-localization';
import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { usePreference } from '@/store/StoresContext';

import { createTranslator, resources } from './translator';

export function LanguageProvider({ children }: { children: ReactNode }) {
  const preference = usePreference('language');
  const deviceLanguage = useLocales().find(
    ({ languageCode }) => languageCode && languageCode in resources,
  )?.languageCode;
  const language = preference === 'system' ? (deviceLanguage ?? 'ja') : preference;
  const translator = useMemo(() => createTranslator(language), [language]);
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
