export { RootNavigator as default } from '@/components/navigation/Navigators';
export { ErrorScreen as ErrorBoundary } from '@/screens/error/ErrorScreen';

/** Puts the tabs behind a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };
