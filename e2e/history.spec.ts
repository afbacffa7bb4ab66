import { expect } from '@playwright/test';

import { stallRequests } from './support/network';
import type { Phone } from './support/Phone';
import { getFixturePath, test } from './support/test';

async function getMessageTop(phone: Phone, text: string) {
  // A trial click waits until the element has stopped moving.
  await phone.getText(text).click({ trial: true });
  return Math.round((await phone.getText(text).boundingBox())!.y);
}

test('a chat opens at the first unread message, beyond the cached page', async ({
  job,
  openJobChat,
}) => {
  await job.member.postNotes(job.project, 70);

  const phone = await openJobChat(job.owner);

  await expect(phone.getText('70 new messages')).toBeInViewport();
  await expect(phone.getText('Note 1')).toBeInViewport();
});

test('only the messages on screen are marked read', async ({ job, openJobChat }) => {
  await job.member.postNotes(job.project, 40);
  const phone = await openJobChat(job.owner);

  await expect(phone.page.getByRole('img', { name: /^2\d unread$/ })).toBeVisible();
  await phone.pressButton('Jump to latest');

  await expect(phone.getText('Note 40')).toBeInViewport();
});

test('messages missed offline open at their first one, not at the bottom', async ({
  job,
  openApp,
}) => {
  const phone = await openApp();
  // Chromium's offline mode only delays the frames of an open socket.
  await phone.page.routeWebSocket('**/ws', (socket) => socket.close());
  await phone.page.reload();
  await phone.signIn(job.owner);
  await phone.openChat(job.project.name);
  await phone.getText('Dana Smith joined as a client').waitFor();
  await phone.setNetwork('offline');
  await job.member.postNotes(job.project, 40);

  await phone.setNetwork('online');

  await expect(phone.page.getByRole('img', { name: /^2\d unread$/ })).toBeVisible();
  await expect(phone.getText('Note 1')).toBeInViewport();
});

test('a quote leads to its original, however old', async ({ job, openJobChat }) => {
  const original = await job.owner.postText(job.project, 'Which grout?');
  await job.owner.postNotes(job.project, 110);
  await job.owner.postText(job.project, 'Pewter', original.id);
  const phone = await openJobChat(job.owner);

  await phone.pressButton(/Which grout/);

  await expect(phone.page.locator('[role=listitem][aria-selected=true]')).toHaveText(
    /^Which grout/,
  );
  await expect(phone.getText('Note 1')).toBeInViewport();
});

test('sending from an old position returns to the newest message', async ({ job, openJobChat }) => {
  await job.member.postNotes(job.project, 110);
  const phone = await openJobChat(job.owner);
  await expect(phone.getText('Note 1')).toBeInViewport();

  await phone.sendText('Caught up');

  await expect(phone.getText('Caught up')).toBeInViewport();
  await expect(phone.getText('Note 110')).toBeInViewport();
});

test('a search result opens the chat at that message', async ({ job, openApp }) => {
  await job.owner.postText(job.project, 'Order the 3/8" underlayment');
  await job.owner.postNotes(job.project, 60);
  const phone = await openApp(job.owner);

  await phone.getField('Search projects and messages').fill('UNDERLAY 3/8”');
  await phone.pressButton(/Order the/);

  await expect(phone.getMessage('Order the 3/8" underlayment')).toBeInViewport();
});

test('the list follows new messages while at the bottom', async ({ job, openJobChat }) => {
  const phone = await openJobChat(job.owner);
  await expect(phone.getText('Dana Smith joined as a client')).toBeVisible();

  await job.member.postNotes(job.project, 30);

  await expect(phone.getText('Note 30')).toBeInViewport();
});

test('an older page does not move the visible message', async ({ job, openJobChat }) => {
  await job.owner.postNotes(job.project, 120);
  const phone = await openJobChat(job.owner);
  const releaseRequests = await stallRequests(phone, /beforeSequence/);
  await phone.scrollUpTo(phone.getText('Note 72'));
  const expectedTop = await getMessageTop(phone, 'Note 72');

  releaseRequests();
  await expect(phone.getText('Note 70')).toBeAttached();

  // In a browser, FlashList's correction can be off by the gap between two groups.
  expect(Math.abs((await getMessageTop(phone, 'Note 72')) - expectedTop)).toBeLessThanOrEqual(8);
});

test('new messages and a changed card do not move the visible message', async ({
  job,
  openJobChat,
}) => {
  const changeOrder = await job.owner.postChangeOrder(job.project, {
    title: 'Extra underlayment',
    amount: '240.00',
  });
  await job.owner.postNotes(job.project, 40);
  await job.client.markAllRead(job.project);
  const phone = await openJobChat(job.client);
  await phone.scrollUpTo(phone.getText('Note 12'));
  const expectedTop = await getMessageTop(phone, 'Note 12');

  await job.member.postDocument(job.project, getFixturePath('tile.jpg'), { kind: 'photo' });
  await job.owner.fetchRoute(`/change-orders/${changeOrder.id}/withdraw`, { method: 'POST' });
  await expect(phone.page.getByRole('img', { name: '2 unread' })).toBeVisible();
  await expect(phone.getButton(/needs your answer/)).toBeHidden();

  expect(await getMessageTop(phone, 'Note 12')).toBe(expectedTop);
});

test('returning from Project details keeps the position', async ({ job, openJobChat }) => {
  await job.owner.postNotes(job.project, 45);
  const phone = await openJobChat(job.owner);
  await phone.scrollUpTo(phone.getText('Note 15'));
  const expectedTop = await getMessageTop(phone, 'Note 15');

  await phone.openDetails('Members');
  await phone.pressButton('Back');

  expect(await getMessageTop(phone, 'Note 15')).toBe(expectedTop);
});
