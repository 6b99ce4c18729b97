import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../types';

const DIGIT = '[0-9\\u0660-\\u0669\\u06F0-\\u06F9]';
const SENSITIVE_PATTERNS = [
  // A session token, which is a JWT.
  /eyJ[\w.-]+/g,
  // A coordinate.
  /-?\d+\.\d{2,}/g,
  // A phone number or a sign-in code, in Latin, Arabic or Urdu digits.
  new RegExp(`\\+?${DIGIT}(?:[\\s()-]*${DIGIT}){5,}`, 'g'),
];

function redactText(text: string | undefined): string | undefined {
  return (
    text &&
    SENSITIVE_PATTERNS.reduce((redacted, pattern) => redacted.replace(pattern, '[redacted]'), text)
  );
}

function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    user: undefined,
    request: undefined,
    extra: undefined,
    breadcrumbs: undefined,
    logentry: undefined,
    message: redactText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
  };
}

/** Without a DSN, Sentry is never started and nothing is reported. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { captureError: () => {} };
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold URLs and console output, and native ones bypass `beforeBreadcrumb`.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
  return { captureError: (error) => void Sentry.captureException(error) };
}
