import type * as SentryModule from '@sentry/react-native';

import type { CrashReporter } from './types';

/** Reports to Sentry at `dsn`. Without a `dsn` it never starts. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  let sentry: typeof SentryModule | null = null;

  return {
    start() {
      if (!dsn || sentry) return;
      // eslint-disable-next-line @typescript-eslint/no-require-imports -- none of Sentry runs before consent
      sentry = require('@sentry/react-native') as typeof SentryModule;
      sentry.init({
        dsn,
        // The native layer ignores `beforeSend`, and caches events while Sentry is unreachable.
        enableNative: false,
        enableAutoSessionTracking: false,
        enableAutoPerformanceTracing: false,
        sendClientReports: false,
        sendDefaultPii: false,
        maxBreadcrumbs: 0,
        beforeSend: (event) => (sentry ? event : null),
      });
    },

    stop() {
      void sentry?.close();
      sentry = null;
    },

    captureError(error) {
      sentry?.captureException(error);
    },
  };
}
