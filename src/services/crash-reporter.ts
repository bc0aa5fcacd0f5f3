import * as Sentry from '@sentry/react-native';

import { redactReport } from './redact-report';

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** Without `dsn` nothing is sent. Sentry drops reports silently when it is unreachable. */
export function createSentryReporter(dsn: string | undefined): CrashReporter {
  if (dsn)
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      beforeSend: redactReport,
      beforeBreadcrumb: redactReport,
    });
  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
