import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from '@/services/device/expo/crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example.test/1';

beforeEach(() => jest.resetAllMocks());

function getOptions() {
  createCrashReporter(DSN);
  return Sentry.init.mock.calls[0][0];
}

function scrubMessage(value) {
  const event = getOptions().beforeSend({ exception: { values: [{ type: 'Error', value }] } });
  return event.exception.values[0].value;
}

test('Sentry is off without a DSN', () => {
  createCrashReporter(undefined).captureError(new Error('failure'));
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('errors are reported with a DSN', () => {
  const error = new Error('failure');
  createCrashReporter(DSN).captureError(error);
  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test('no breadcrumbs or default personal data are collected', () => {
  expect(getOptions()).toMatchObject({ maxBreadcrumbs: 0, sendDefaultPii: false });
});

test.each([
  ['+923005550101', '[redacted]'],
  ['0300-555 0101', '[redacted]'],
  ['۰۳۰۰۵۵۵۰۱۰۱', '[redacted]'],
  ['482913', '[redacted]'],
  ['geo:24.8607,-67.0636', 'geo:[redacted],[redacted]'],
  ['Bearer eyJhbGciOi.eyJzaWQi.c2ln-_', 'Bearer [redacted]'],
  ['HTTP 503', 'HTTP 503'],
])('"%s" in an error is sent as "%s"', (text, expectedText) => {
  expect(scrubMessage(text)).toBe(expectedText);
});

test('the fields that can hold arbitrary data are dropped', () => {
  const secret = { value: '+923005550101' };
  const event = {
    user: secret,
    request: secret,
    extra: secret,
    breadcrumbs: [secret],
    message: secret.value,
  };
  expect(JSON.stringify(getOptions().beforeSend(event))).toBe('{"message":"[redacted]"}');
});
