import { captureScreen, emulateDevice, getDemoLogin } from './capture';
import { loadDemoData } from '../support/environment';
import { failRequests, stallRequests } from '../support/network';
import { getFixturePath, PROJECT_NAME, test } from '../support/test';

test.beforeAll(loadDemoData);

test('as the owner', async ({ openJobChat }) => {
  const phone = await openJobChat(getDemoLogin('alex'));
  await captureScreen(phone, 'chat-owner');
  await phone.longPressElement(phone.getText('Tile arrives Tuesday'));
  await captureScreen(phone, 'chat-message-menu');
  await phone.pressButton('Reply');
  await captureScreen(phone, 'chat-reply');
  await phone.pressButton('Cancel reply');
  await phone.getField('Message').fill('Measure twice, cut once. '.repeat(161));
  await captureScreen(phone, 'chat-too-long');
});

test('message info', async ({ openJobChat }) => {
  const phone = await openJobChat(getDemoLogin('alex'));
  await phone.longPressElement(phone.getText('Tile arrives Tuesday'));
  await phone.pressButton('Info');
  await captureScreen(phone, 'chat-message-info');
});

test('the attach menu', async ({ openJobChat }) => {
  const phone = await openJobChat(getDemoLogin('alex'));
  await phone.pressButton('Attach');
  await captureScreen(phone, 'chat-attach-menu');
  await phone.page.evaluate(() => chalklineDev.setPermission('camera', 'denied'));
  await phone.pressButton('Camera');
  await captureScreen(phone, 'chat-camera-denied');
});

test('as the client', async ({ openJobChat }) => {
  const phone = await openJobChat(getDemoLogin('dana'));
  await emulateDevice(phone);
  await phone.scrollUpTo(phone.getMessage('Level the hall subfloor'));
  await captureScreen(phone, 'chat-client');
  await phone.scrollUpTo(phone.getMessage('Heated floor mat'));
  await captureScreen(phone, 'chat-decision-and-file');
  await phone.scrollUpTo(phone.getText(/Marco Ruiz joined/));
  await captureScreen(phone, 'chat-start');
  await phone.openDetails('Members');
  await captureScreen(phone, 'members-client');
});

test('unread and archived', async ({ openApp }) => {
  const phone = await openApp(getDemoLogin('alex'));
  // Keeps the demo's messages unread for the other screenshots.
  await stallRequests(phone, '**/membership');
  await emulateDevice(phone);
  await phone.openChat('Harbor Dental');
  await captureScreen(phone, 'chat-unread');
  await phone.pressButton('Back');
  await phone.pressButton('Archived');
  await phone.openChat('');
  await captureScreen(phone, 'chat-archived');
});

test('unsent messages', async ({ openJobChat }) => {
  const phone = await openJobChat(getDemoLogin('marco'));
  await failRequests(phone, '**/messages');
  await phone.sendText('Meter battery is dead, one minute');
  await phone.getText('Not sent').waitFor();
  await captureScreen(phone, 'chat-not-sent');
  await phone.setNetwork('offline');
  await phone.pickFiles('Take photo', getFixturePath('tile.jpg'));
  await phone.pressButton('Send');
  await phone.sendText('Slab reads 3.1%. Good to go.');
  await phone.getField('Message').focus();
  await captureScreen(phone, 'chat-offline');
  await phone.pressButton('Back');
  await captureScreen(phone, 'projects-not-sent');
});

test('a chat that is not cached', async ({ openApp, job }) => {
  const phone = await openApp();
  await failRequests(phone, '**/messages');
  const releaseRequests = await stallRequests(phone, '**/messages');
  await phone.signIn(job.owner);
  await phone.openChat(PROJECT_NAME);
  await captureScreen(phone, 'chat-loading');
  releaseRequests();
  await captureScreen(phone, 'chat-error');
});
