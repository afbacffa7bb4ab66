import { expect } from '@playwright/test';

import credentials from '@dev/fake_measurement_provider/credentials.json';

import {
  connectFromPicker,
  controlProvider,
  signInAtProvider,
} from './support/measurementProvider';
import type { Phone } from './support/Phone';
import { test } from './support/test';

const MEASUREMENT_NAME = 'Smith Kitchen';
const UNREACHABLE_TEXT = "Can't reach measurement account";

test.afterEach(() => controlProvider('POST', 'reset'));

async function connectAndShare(phone: Phone) {
  await connectFromPicker(phone);
  await phone.page.getByRole('radio', { name: MEASUREMENT_NAME }).click();
  await phone.pressButton('Share in chat');
}

test('acceptance 9: a shared measurement project opens in the viewer', async ({
  job,
  openJobChat,
}) => {
  const ownerPhone = await openJobChat(job.owner);
  const clientPhone = await openJobChat(job.client);

  await connectAndShare(ownerPhone);
  await clientPhone.getText(MEASUREMENT_NAME).click();

  await expect(
    clientPhone.getInAppBrowser().getByRole('heading', { name: MEASUREMENT_NAME }),
  ).toBeVisible();
});

test('acceptance 10: a revoked token leads to Reconnect', async ({ job, openJobChat }) => {
  const phone = await openJobChat(job.owner);
  await connectFromPicker(phone);
  await phone.pressButton('Close');

  await controlProvider('POST', 'revoke-tokens');
  await phone.chooseAttachment('Measurement project');

  await expect(phone.getText(UNREACHABLE_TEXT)).toBeVisible();
  await phone.pressButton('Reconnect');
  await signInAtProvider(phone);
  await expect(phone.page.getByRole('radio', { name: MEASUREMENT_NAME })).toBeVisible();
});

test('an unreachable provider offers Retry', async ({ job, openJobChat }) => {
  const phone = await openJobChat(job.owner);
  await connectFromPicker(phone);
  await phone.pressButton('Close');
  await controlProvider('PUT', 'mode', { mode: 'unreachable' });
  await phone.chooseAttachment('Measurement project');
  await expect(phone.getText(UNREACHABLE_TEXT)).toBeVisible();

  await controlProvider('PUT', 'mode', { mode: 'normal' });
  await phone.pressButton('Retry');

  await expect(phone.page.getByRole('radio', { name: MEASUREMENT_NAME })).toBeVisible();
});

test('denying access returns to the picker', async ({ job, openJobChat }) => {
  const phone = await openJobChat(job.owner);
  await phone.chooseAttachment('Measurement project');
  await phone.pressButton('Connect account');

  await phone.getInAppBrowser().getByRole('button', { name: 'Deny' }).click();

  await expect(phone.getText('Bring in your measurements')).toBeVisible();
});

test('a card shows Updated on the other phone after the project changes', async ({
  job,
  openJobChat,
}) => {
  const ownerPhone = await openJobChat(job.owner);
  const clientPhone = await openJobChat(job.client);
  await connectAndShare(ownerPhone);
  await expect(clientPhone.getMessage(MEASUREMENT_NAME)).toContainText('Jan 10, 2025');

  await controlProvider('PATCH', 'projects/m1', { modifiedAt: '2026-03-02T12:00:00Z' });
  await ownerPhone.chooseAttachment('Measurement project');

  await expect(clientPhone.getMessage(MEASUREMENT_NAME)).toContainText('Mar 2, 2026Updated');
});

test('the picker searches a large account', async ({ job, openJobChat }) => {
  const phone = await openJobChat(job.member);
  await connectFromPicker(phone, credentials.manyProjectsEmail);

  await phone.getField('Search measurement projects').fill('lincoln gym');

  await expect(phone.page.getByRole('radio')).toHaveText([/Lincoln Gym/]);
});

test('the account connects and disconnects from the Account tab', async ({ job, openApp }) => {
  const phone = await openApp(job.owner);
  await phone.selectTab('Account');
  await phone.pressButton('Connect');
  await signInAtProvider(phone);

  await phone.pressButton('Disconnect');
  await phone.pressButton('Disconnect account');

  await expect(phone.getText('Not connected')).toBeVisible();
});
