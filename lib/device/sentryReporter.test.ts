import { captureException, init } from '@sentry/react-native';

import { createSentryReporter } from './sentryReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example/1';

test('Sentry starts without breadcrumbs or personal data', () => {
  createSentryReporter(DSN);
  expect(init.mock.lastCall[0]).toMatchObject({
    dsn: DSN,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
  });
});

test('a reported error is captured', () => {
  const error = new Error('The save failed');
  createSentryReporter(DSN)(error);
  expect(captureException).toHaveBeenCalledWith(error);
});

test('an event keeps its error type and stack trace, and no free text', () => {
  createSentryReporter(DSN);
  const expectedException = { type: 'SyntaxError', stacktrace: { frames: [{ lineno: 1 }] } };

  const event = init.mock.lastCall[0].beforeSend({
    message: 'journal text',
    extra: { record: 'journal text' },
    exception: { values: [{ ...expectedException, value: 'Unexpected token in "journal text"' }] },
  });

  expect(event).toEqual({ exception: { values: [expectedException] } });
});
