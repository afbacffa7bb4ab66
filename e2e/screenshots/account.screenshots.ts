import { captureScreen, getDemoLogin } from './capture';
import { loadDemoData } from '../support/environment';
import { stubResponse } from '../support/network';
import { test } from '../support/test';

test.beforeAll(loadDemoData);

test('the account tab', async ({ openApp }) => {
  const phone = await openApp(getDemoLogin('alex'));
  await phone.selectTab('Account');
  await captureScreen(phone, 'account');
  await phone.pressButton('Edit profile');
  await captureScreen(phone, 'account-edit-profile');
  await phone.pressButton('Back');
  await phone.pressButton('Delete account');
  await captureScreen(phone, 'account-delete');
});

test('signing out with an unsent message', async ({ openJobChat, job }) => {
  const phone = await openJobChat(job.member);
  await phone.setNetwork('offline');
  await phone.sendText('Done for today');
  await phone.pressButton('Back');
  await phone.selectTab('Account');
  await phone.pressButton('Sign out');
  await captureScreen(phone, 'account-sign-out');
});

test('a notification banner', async ({ openApp, job }) => {
  const phone = await openApp(job.owner);
  await phone.selectTab('Account');
  await phone.getText('Not connected').waitFor();
  await job.member.postText(job.project, 'Tile arrives Tuesday');
  await captureScreen(phone, 'account-notification-banner');
});

test('the recovery screen', async ({ openApp, job }) => {
  const phone = await openApp(job.owner);
  await stubResponse(phone, '**/measurement/connection', {
    status: 200,
    json: { isConfigured: true, connectedAt: 'not a date' },
  });
  await phone.selectTab('Account');
  await captureScreen(phone, 'account-crash-recovery');
});
