/** Reads the variables that Expo inlines at build time. */
export function readEnvironment() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error(
      'EXPO_PUBLIC_API_URL must be set when the app is built, as in https://api.example.com',
    );
  }
  return { apiUrl, sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN };
}
