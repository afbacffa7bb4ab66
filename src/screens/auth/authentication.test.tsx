import { screen } from '@testing-library/react-native';

import { FakePlatformSignIn } from '@dev/fakes/FakePlatformSignIn';
import { OWNER, PROJECT_NAME } from '@dev/testing/builders';
import {
  fillFields,
  getButton,
  getFieldError,
  getHeading,
  pressButton,
  queryButton,
  runAndRender,
} from '@dev/testing/interactions';
import { signIn, TestApp } from '@dev/testing/TestApp';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
});

describe('Sign up', () => {
  beforeEach(async () => {
    await app.launch();
    await pressButton('Create account');
  });

  test('shows each invalid value beside its field and sends nothing', async () => {
    await fillFields({ 'E-mail': 'lee@example', Password: 'oak' });

    await pressButton('Create account');

    expect(getFieldError('Your name')).toHaveTextContent('Enter your name.');
    expect(getFieldError('E-mail')).toHaveTextContent('Enter an address like name@example.com.');
    expect(getFieldError('Password')).toHaveTextContent('Use at least 8 characters.');
    expect(app.network.getRequests('*')).toEqual([]);
  });

  test("shows the server's refusal beside its field", async () => {
    app.network.failRequests('POST /auth/sign-up', {
      status: 400,
      code: 'email_taken',
      attr: 'email',
    });
    await fillFields({ 'Your name': 'Alex', 'E-mail': OWNER.email, Password: 'oak plank 42' });

    await pressButton('Create account');

    expect(getFieldError('E-mail')).toHaveTextContent(/already has an account/);
  });
});

describe('Sign in', () => {
  beforeEach(() => app.launch());

  test('says that the credentials are wrong', async () => {
    await signIn('nobody@example.com');

    expect(screen.getByRole('alert', { name: 'Wrong e-mail or password.' })).toBeOnTheScreen();
  });

  test('keeps the input while the server is unreachable', async () => {
    app.network.goOffline();
    await signIn();
    expect(screen.getByRole('alert', { name: /^Can't reach Chalkline/ })).toBeOnTheScreen();

    app.network.goOnline();
    await pressButton('Sign in');
    expect(getButton(PROJECT_NAME)).toBeOnTheScreen();
  });

  test('cannot be submitted twice', async () => {
    app.network.stallRequests('POST /auth/sign-in');
    await signIn();

    await pressButton('Sign in');

    expect(getButton('Sign in')).toBeBusy();
    expect(app.network.getRequests('POST /auth/sign-in')).toHaveLength(1);
  });

  test('passes the typed address to the password reset', async () => {
    app.server.setRoute('POST /auth/password-reset', () => {});
    await signIn('nobody@example.com');

    await pressButton('Forgot password?');
    await pressButton('Send reset link');

    expect(screen.getByText(/^If nobody@example.com has an account/)).toBeOnTheScreen();
  });
});

describe('platform sign-in', () => {
  async function openSignIn(platformSignIn?: FakePlatformSignIn) {
    app.services.platformSignIn = platformSignIn;
    await app.launch();
    await pressButton('Sign in');
  }

  test('is not offered without a configured provider', async () => {
    await openSignIn();

    expect(queryButton(/^Continue with/)).toBeNull();
  });

  test("signs in with the provider's ID token", async () => {
    app.server.setRoute('POST /auth/platform-sign-in', () => app.server.issueTokens(OWNER));
    await openSignIn(new FakePlatformSignIn('apple', { idToken: 'id-token', displayName: 'Alex' }));

    await pressButton('Continue with Apple');

    expect(app.network.getRequestBodies('POST /auth/platform-sign-in')).toEqual([
      { provider: 'apple', idToken: 'id-token', displayName: 'Alex' },
    ]);
    expect(getButton(PROJECT_NAME)).toBeOnTheScreen();
  });

  test('sends nothing when the user cancels', async () => {
    await openSignIn(new FakePlatformSignIn('google', null));

    await pressButton('Continue with Google');

    expect(app.network.getRequests('*')).toEqual([]);
  });
});

describe('an invite received while signed out', () => {
  function openInviteLink() {
    const [emitUrl] = app.services.systemLinks.onIncomingUrl.mock.lastCall!;
    return runAndRender(() => emitUrl('chalkline://invite/link-token'));
  }

  async function enterInviteCode() {
    await pressButton('Have an invite code?');
    await fillFields({ 'Invite code': 'k7m-4qx' });
    await pressButton('Continue');
  }

  beforeEach(async () => {
    app.server.setRoute('POST /invites/accept', ({ user }) => app.project.serializeFor(user.id));
    app.server.setRoute('POST /invites/preview', () => ({
      projectName: PROJECT_NAME,
      inviterName: 'Alex Reed',
      role: 'client' as const,
    }));
    await app.launch();
  });

  test.each([
    ['link', openInviteLink, { token: 'link-token' }],
    ['code', enterInviteCode, { code: 'K7M4QX' }],
  ])('as a %s survives a restart and is accepted once', async (_, receiveInvite, expectedBody) => {
    await receiveInvite();
    await app.restart();

    await signIn();
    expect(screen.getByLabelText('Message')).toBeOnTheScreen();

    await app.restart();
    expect(app.network.getRequestBodies('POST /invites/accept')).toEqual([expectedBody]);
  });

  test('names its project', async () => {
    await openInviteLink();

    expect(screen.getByRole('status', { name: PROJECT_NAME })).toBeOnTheScreen();
  });

  test('can be retried when accepting it gets no answer', async () => {
    await openInviteLink();
    const endFault = app.network.failRequests('POST /invites/accept', { status: 503 });
    await signIn();
    expect(getHeading("Couldn't join the project")).toBeOnTheScreen();

    endFault();
    await pressButton('Retry');
    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  });

  test.each([
    ['invite_expired', /has expired/],
    ['invite_revoked', /was revoked/],
    ['invite_used', /already been used/],
    ['invite_not_found', /don't recognize/],
  ] as const)('explains the refusal %s', async (code, expectedText) => {
    await openInviteLink();
    app.network.failRequests('POST /invites/accept', { status: 400, code });

    await signIn();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
