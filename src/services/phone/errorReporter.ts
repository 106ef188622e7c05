import * as Sentry from '@sentry/react-native';
import type { ErrorReporter } from '../types';

const SEND_FAILURE_CATEGORY = 'send';

function isSendFailure(breadcrumb: Sentry.Breadcrumb): boolean {
  return breadcrumb.category === SEND_FAILURE_CATEGORY;
}

/** A message can quote a project name, a path or an address, so only the type and stack remain. */
function redactException({ type, mechanism, stacktrace }: Sentry.Exception): Sentry.Exception {
  // The stack parser can mistake a line of a multi-line message for a frame without a position.
  const frames = stacktrace?.frames?.filter(frame => frame.lineno !== undefined);
  return { type, mechanism, value: '[redacted]', stacktrace: frames && { frames } };
}

function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    message: undefined,
    // Holds the fields of a thrown value that is not an Error.
    extra: undefined,
    exception: { values: event.exception?.values?.map(redactException) },
    breadcrumbs: event.breadcrumbs?.filter(isSendFailure),
  };
}

/** Starts Sentry, which also captures unhandled errors. Without `dsn`, nothing is reported. */
export function createErrorReporter(dsn: string | undefined): ErrorReporter {
  if (!dsn) {
    return { reportError() {}, recordSendFailure() {} };
  }
  Sentry.init({
    dsn,
    beforeSend: redactEvent,
    // Breadcrumbs are copied to the native SDK, whose crash reports do not pass `beforeSend`.
    beforeBreadcrumb: breadcrumb => (isSendFailure(breadcrumb) ? breadcrumb : null),
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableAutoSessionTracking: false,
  });
  return {
    reportError(error) {
      Sentry.captureException(error);
    },
    recordSendFailure({ attemptCount, httpStatus }) {
      Sentry.addBreadcrumb({
        category: SEND_FAILURE_CATEGORY,
        level: 'warning',
        message: 'Send failed',
        data: { attemptCount, httpStatus },
      });
    },
  };
}
