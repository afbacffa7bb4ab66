import { captureException, type ErrorEvent, init } from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn(), init: jest.fn() }));

const DSN = 'https://key@sentry.test/1';

function getSentryOptions() {
  createCrashReporter(DSN);
  return jest.mocked(init).mock.lastCall![0];
}

function applyBeforeSend(event: Partial<ErrorEvent>) {
  return getSentryOptions().beforeSend!({ ...event, type: undefined }, {});
}

test('does not start Sentry without a DSN', () => {
  createCrashReporter(undefined);

  expect(init).not.toHaveBeenCalled();
});

test('starts Sentry without breadcrumbs or personal data', () => {
  expect(getSentryOptions()).toMatchObject({ dsn: DSN, maxBreadcrumbs: 0, sendDefaultPii: false });
});

test('reports an error with its code', () => {
  const error = Object.assign(new Error(), { code: 'ERR_UNABLE_TO_UPLOAD' });

  createCrashReporter(DSN).reportError(error);

  expect(captureException).toHaveBeenCalledWith(error, {
    tags: { errorCode: 'ERR_UNABLE_TO_UPLOAD' },
  });
});

test.each<[string, Partial<ErrorEvent>]>([
  ['Tile arrives', { exception: { values: [{ value: 'Cannot parse "Tile arrives"' }] } }],
  ['K7M4QX', { message: 'Invite K7M4QX failed' }],
  ['invite-token', { logentry: { message: 'chalkline://invite/invite-token' } }],
  ['grout', { breadcrumbs: [{ data: { url: '/messages/search?query=grout' } }] }],
  ['access-token', { request: { headers: { Authorization: 'Bearer access-token' } } }],
  ['refresh-token', { extra: { __serialized__: { refreshToken: 'refresh-token' } } }],
  ['dana@example.com', { user: { email: 'dana@example.com' } }],
])('removes %j from an event', (userContent, event) => {
  expect(JSON.stringify(applyBeforeSend(event))).not.toContain(userContent);
});

test('keeps the type and stack trace of an exception', () => {
  const exception = { values: [{ type: 'TypeError', stacktrace: { frames: [{ lineno: 7 }] } }] };

  expect(applyBeforeSend({ exception })).toMatchObject({ exception });
});
