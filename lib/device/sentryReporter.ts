import { captureException, init, type ErrorEvent } from '@sentry/react-native';

import type { ErrorReporter } from '@/lib/services/errorReporter';

/** Keeps error types and stack traces. A message can quote its input, as a JSON syntax error does. */
function removeFreeText(event: ErrorEvent): ErrorEvent {
  const values = event.exception?.values?.map((exception) => ({ ...exception, value: undefined }));
  return { ...event, message: undefined, extra: undefined, exception: { values } };
}

/** Starts crash reporting. Without a `dsn`, or without a network, the app carries on silently. */
export function createSentryReporter(dsn: string | undefined): ErrorReporter {
  // Breadcrumbs record console output and tapped labels, which can contain journal text.
  init({ dsn, maxBreadcrumbs: 0, sendDefaultPii: false, beforeSend: removeFreeText });
  return (error) => void captureException(error);
}
