import { captureException, type ErrorEvent, init } from '@sentry/react-native';

import { getErrorCode } from './getErrorCode';
import type { CrashReporter } from './types';

/** Without `dsn`, Sentry is not initialized and discards every report. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs hold URLs and console output. Native crashes skip `beforeSend`, but obey this.
      maxBreadcrumbs: 0,
      beforeSend: removeUserContent,
    });
  }

  return {
    reportError(error) {
      captureException(error, { tags: { errorCode: getErrorCode(error) } });
    },
  };
}

/**
 * Removes every free-text field. An exception message can quote a file name or a response body,
 * which no pattern recognizes, so a report identifies its error by type, code and stack trace.
 */
function removeUserContent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    exception: {
      values: event.exception?.values?.map((exception) => ({ ...exception, value: undefined })),
    },
    breadcrumbs: undefined,
    extra: undefined,
    logentry: undefined,
    message: undefined,
    request: undefined,
    user: undefined,
  };
}
