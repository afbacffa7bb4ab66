import { expect } from '@playwright/test';

import type { Phone } from './support/Phone';
import { getFixturePath, test } from './support/test';

const TERMS = { title: 'Extra underlayment', amount: '240.00' };

async function fillChangeOrder(phone: Phone, { title, amount }: typeof TERMS) {
  await phone.chooseAttachment('Change order');
  await phone.getField('Title').fill(title);
  await phone.getField('Amount').fill(amount);
}

test('acceptance 6: the client approves a change order', async ({ job, openJobChat }) => {
  const ownerPhone = await openJobChat(job.owner);
  const clientPhone = await openJobChat(job.client);
  await fillChangeOrder(ownerPhone, TERMS);
  await ownerPhone.pressButton('Post change order');
  await expect(ownerPhone.getButton(/^CO #1 Pending Extra underlayment/)).toBeVisible();

  await clientPhone.pressButton('Approve');
  await clientPhone.pressButton('Approve +$240.00');

  await expect(ownerPhone.getButton(/^CO #1 Approved/)).toBeVisible();
  await expect(ownerPhone.getText('Dana Smith approved CO #1 · $240.00')).toBeVisible();
});

test('acceptance 7: a team member cannot approve', async ({ job, openJobChat }) => {
  const changeOrder = await job.owner.postChangeOrder(job.project, TERMS);

  const phone = await openJobChat(job.member);
  const response = await job.member.fetchRoute(`/change-orders/${changeOrder.id}/approve`, {
    method: 'POST',
  });

  await expect(phone.getButton(/^CO #1 Pending/)).toBeVisible();
  await expect(phone.getButton('Approve')).toBeHidden();
  expect(response.status).toBe(403);
});

test('a dialog ignores a tap that lands as it appears', async ({ job, openJobChat }) => {
  await job.owner.postChangeOrder(job.project, TERMS);
  const phone = await openJobChat(job.client);
  await phone.getButton('Approve').click({ trial: true });
  await phone.page.clock.pauseAt(Date.now() + 1_000);
  await phone.pressButton('Approve');

  await phone.getButton('Approve +$240.00').click({ force: true });
  await phone.page.clock.resume();
  await phone.pressButton('Cancel');

  expect((await job.owner.getLatestMessages(job.project)).at(-1)?.changeOrder?.state).toBe(
    'pending',
  );
});

test('the client rejects from the reminder bar, with a reason', async ({ job, openJobChat }) => {
  await job.owner.postChangeOrder(job.project, TERMS);
  const ownerPhone = await openJobChat(job.owner);
  const clientPhone = await openJobChat(job.client);

  await clientPhone.pressButton(/1 change order needs your answer/);
  await clientPhone.pressButton('Reject');
  await clientPhone.getField('Reason (optional)').fill('Over our budget');
  await clientPhone.pressButton('Reject change order');

  await expect(clientPhone.getText('Rejected by Dana Smith')).toBeVisible();
  await expect(ownerPhone.getMessage(TERMS.title)).toContainText('Over our budget');
});

test("withdrawing removes the client's buttons", async ({ job, openJobChat }) => {
  await job.member.postChangeOrder(job.project, TERMS);
  const memberPhone = await openJobChat(job.member);
  const clientPhone = await openJobChat(job.client);

  await memberPhone.pressButton(/^CO #1/);
  await memberPhone.pressButton('Withdraw');
  await memberPhone.pressButton('Withdraw change order');

  await expect(clientPhone.getButton(/^CO #1 Withdrawn/)).toBeVisible();
  await expect(clientPhone.getButton('Approve')).toBeHidden();
});

test('a credit with a photo, posted offline, gets its number from the server', async ({
  job,
  openJobChat,
}) => {
  const phone = await openJobChat(job.owner);
  await phone.setNetwork('offline');
  await fillChangeOrder(phone, { title: 'Reuse the baseboards', amount: '-1.240,50' });
  await phone.pressButton(/^Add a photo or file/);
  await phone.pickFiles('Photo library', getFixturePath('tile.jpg'));
  await phone.getButton('Remove file').waitFor();
  await phone.pressButton('Post change order');
  await expect(phone.getMessage('−$1,240.50')).not.toContainText('CO #');

  await phone.setNetwork('online');
  await phone.pressButton(/^CO #1 Pending/);

  await expect(phone.getText('tile.jpg')).toBeVisible();
});

test('the totals follow a decision live', async ({ job, openJobChat }) => {
  const changeOrder = await job.owner.postChangeOrder(job.project, TERMS);
  await job.owner.postChangeOrder(job.project, {
    title: 'Reuse the baseboards',
    amount: '-120.00',
  });
  const phone = await openJobChat(job.owner);
  await phone.openDetails('Change orders');
  await expect(phone.page.getByLabel('Pending total +$120.00')).toBeVisible();

  await job.client.fetchRoute(`/change-orders/${changeOrder.id}/approve`, { method: 'POST' });

  await expect(phone.page.getByLabel('Approved total +$240.00')).toBeVisible();
  await expect(phone.page.getByLabel('Pending total −$120.00')).toBeVisible();
});
