import { PLATFORM_SIGN_IN_KEY } from '@dev/browser/ChalklineDev';

import { captureScreen } from './capture';
import { readEmailsTo } from '../support/emails';
import { stallRequests } from '../support/network';
import { test } from '../support/test';

test('welcome and sign-in', async ({ openApp, job }) => {
  const phone = await openApp();
  await captureScreen(phone, 'auth-welcome');
  await phone.page.evaluate(
    (key) => localStorage.setItem(key, '{"provider":"apple","credential":null}'),
    PLATFORM_SIGN_IN_KEY,
  );
  await phone.page.reload();
  await phone.pressButton('Sign in');
  await phone.submitSignIn({ email: job.owner.email, password: 'wrong-password' });
  await phone.getText('Wrong e-mail or password.').waitFor();
  await captureScreen(phone, 'auth-sign-in-error');
  await phone.pressButton('Forgot password?');
  await captureScreen(phone, 'auth-forgot-password');
  await phone.pressButton('Send reset link');
  await phone.getText('Check your e-mail').waitFor();
  await captureScreen(phone, 'auth-reset-link-sent');
  await phone.page.goto((await readEmailsTo(job.owner.email)).match(/http\S+/)![0]);
  await captureScreen(phone, 'web-new-password');
});

test('the page of a revoked invite', async ({ openApp, job }) => {
  const { id, url } = await job.owner.createInvite(job.project, { role: 'client' });
  await job.owner.fetchRoute(`/invites/${id}`, { method: 'DELETE' });
  const phone = await openApp();
  await phone.page.goto(url);
  await captureScreen(phone, 'web-invite-revoked');
});

test('sign-up from an invite link', async ({ openApp, job }) => {
  const { url } = await job.owner.createInvite(job.project, { role: 'client' });
  const phone = await openApp();
  await phone.page.goto(url);
  await captureScreen(phone, 'web-invite');
  await phone.page.goto(new URL(url).pathname);
  await captureScreen(phone, 'auth-welcome-invited');
  await phone.pressButton('Create account');
  await phone.getField('Your name').fill('Dana Smith');
  await phone.getField('E-mail').fill('dana@example.com');
  await phone.getField('Password').fill('tile12');
  await phone.pressButton('Create account');
  await captureScreen(phone, 'auth-sign-up');
});

test('an unknown invite code', async ({ openApp, job }) => {
  const phone = await openApp();
  await phone.pressButton('Have an invite code?');
  await phone.getField('Invite code').fill('K7M4QX');
  await captureScreen(phone, 'auth-invite-code');
  await phone.pressButton('Continue');
  const releaseRequests = await stallRequests(phone, '**/invites/accept');
  await phone.pressButton('Sign in');
  await phone.submitSignIn(job.client);
  await phone.getText('Joining the project').waitFor();
  await captureScreen(phone, 'auth-invite-joining');
  releaseRequests();
  await captureScreen(phone, 'auth-invite-refused');
});
