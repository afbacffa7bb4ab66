import { expect } from '@playwright/test';

import { failRequests } from './support/network';
import { PROJECT_NAME, test } from './support/test';

const TEXT = 'Tile arrives Tuesday';

test('acceptance 4: a message reaches the other phone within 3 seconds', async ({
  job,
  openJobChat,
}) => {
  const ownerPhone = await openJobChat(job.owner);
  const clientPhone = await openJobChat(job.client);

  await ownerPhone.sendText(TEXT);

  await expect(clientPhone.getMessage(TEXT)).toBeVisible({ timeout: 3_000 });
});

test('acceptance 5: a message sent offline arrives once', async ({ job, openJobChat, openApp }) => {
  const ownerPhone = await openJobChat(job.owner);
  const clientPhone = await openApp(job.client);

  await ownerPhone.setNetwork('offline');
  await ownerPhone.sendText(TEXT);
  await expect(ownerPhone.getDeliveryState(TEXT, 'Sending')).toBeVisible();
  await ownerPhone.setNetwork('online');

  await expect(ownerPhone.getDeliveryState(TEXT, 'Sent')).toBeVisible();
  await clientPhone.openChat(PROJECT_NAME);
  await expect(clientPhone.getMessage(TEXT)).toHaveCount(1);
});

test('a failed message is sent on Retry', async ({ job, openJobChat }) => {
  const phone = await openJobChat(job.owner);
  await failRequests(phone, '**/messages');
  await phone.sendText(TEXT);
  await phone.getText('Not sent').waitFor();

  await phone.page.unrouteAll();
  await phone.pressButton('Retry');

  await expect(phone.getDeliveryState(TEXT, 'Sent')).toBeVisible();
});

test('a message turns read, and its info names the reader', async ({ job, openJobChat }) => {
  const ownerPhone = await openJobChat(job.owner);
  await ownerPhone.sendText(TEXT);
  await expect(ownerPhone.getDeliveryState(TEXT, 'Sent')).toBeVisible();

  await openJobChat(job.client);

  await expect(ownerPhone.getDeliveryState(TEXT, 'Read')).toBeVisible();
  await ownerPhone.longPressElement(ownerPhone.getText(TEXT));
  await ownerPhone.pressButton('Info');
  await expect(ownerPhone.page.getByRole('menu')).toContainText(
    /Read by.*Dana Smith.*Not read yet.*Marco Ruiz/,
  );
});

test('a message that arrives behind Project details stays unread', async ({
  job,
  openJobChat,
  openApp,
}) => {
  const phone = await openJobChat(job.client);
  await phone.openDetails('Change orders');

  await job.owner.postChangeOrder(job.project, { title: 'Extra underlayment', amount: '240.00' });
  await expect(phone.getText('Extra underlayment')).toBeVisible();

  const secondPhone = await openApp(job.client);
  await expect(secondPhone.getProjectCard('1 unread')).toBeVisible();
  await phone.pressButton('Back');
  await expect(secondPhone.getProjectCard('1 unread')).toBeHidden();
});

test('the header shows who is typing', async ({ job, openJobChat }) => {
  const ownerPhone = await openJobChat(job.owner);
  const clientPhone = await openJobChat(job.client);

  await ownerPhone.getField('Message').fill('Tile');

  await expect(clientPhone.getText('Alex is typing…')).toBeVisible();
});

test('a reply from the long-press menu quotes the original', async ({ job, openJobChat }) => {
  await job.client.postText(job.project, 'When does the tile come?');
  const ownerPhone = await openJobChat(job.owner);
  const clientPhone = await openJobChat(job.client);

  await ownerPhone.longPressElement(ownerPhone.getText('When does the tile come?'));
  await ownerPhone.pressButton('Reply');
  await ownerPhone.sendText(TEXT);

  await expect(clientPhone.getMessage(TEXT)).toContainText('When does the tile come?');
});

test('swiping a message starts a reply', async ({ job, openJobChat }) => {
  await job.member.postText(job.project, TEXT);
  const phone = await openJobChat(job.owner);
  const { mouse } = phone.page;

  await phone.getMessage(TEXT).hover({ position: { x: 60, y: 4 } });
  await mouse.down();
  await mouse.move(200, (await phone.getMessage(TEXT).boundingBox())!.y + 4, { steps: 10 });
  await mouse.up();

  await expect(phone.getButton('Cancel reply')).toBeVisible();
});

test('a deleted message is replaced in the chat and in quotes', async ({ job, openJobChat }) => {
  const message = await job.owner.postText(job.project, 'Gate code is 4471');
  await job.member.postText(job.project, 'Thanks', message.id);
  const ownerPhone = await openJobChat(job.owner);
  const clientPhone = await openJobChat(job.client);

  await ownerPhone.longPressElement(ownerPhone.getDeliveryState('Gate code is 4471', 'Read'));
  await ownerPhone.pressButton('Delete');
  await ownerPhone.pressButton('Delete for everyone');

  await expect(clientPhone.getText('Message deleted')).toHaveCount(2);
  expect(await clientPhone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    'Gate code',
  );
});

test('a phone number in a message can be called', async ({ job, openJobChat }) => {
  await job.member.postText(job.project, 'Call Rose City on (503) 555-0142 today');
  const phone = await openJobChat(job.owner);

  await phone.page.getByRole('link', { name: '(503) 555-0142' }).click();

  expect(await phone.page.evaluate(() => chalklineDev.getOpenedUrls())).toEqual(['tel:5035550142']);
});
