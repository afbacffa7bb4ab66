import { expect } from '@playwright/test';

import { PROJECT_NAME, test } from './support/test';

const ACCESS_ENDED_TEXT = 'This project was deleted, or you were removed from it.';

test('acceptance 12: archiving hides the composer and lists the project under Archived', async ({
  job,
  openJobChat,
}) => {
  const ownerPhone = await openJobChat(job.owner);
  const clientPhone = await openJobChat(job.client);

  await ownerPhone.openDetails('Members');
  await ownerPhone.pressButton('Archive project');
  await ownerPhone.pressButton('Archive');
  await ownerPhone.pressButton('Back');

  for (const phone of [ownerPhone, clientPhone]) {
    await expect(phone.getText(/This project is archived/)).toBeVisible();
    await expect(phone.getField('Message')).toBeHidden();
    await phone.pressButton('Back');
    await expect(phone.getText('No active projects')).toBeVisible();
    await phone.pressButton('Archived');
    await expect(phone.getProjectCard(PROJECT_NAME)).toBeVisible();
  }
});

test('a message queued before archiving fails with the reason and can be copied', async ({
  job,
  openJobChat,
}) => {
  const phone = await openJobChat(job.member);
  await phone.setNetwork('offline');
  await phone.sendText('Done for today');

  await job.owner.fetchRoute(`/projects/${job.project.id}/archive`, { method: 'POST' });
  await phone.setNetwork('online');

  await expect(phone.getMessage('Done for today')).toContainText('This project is archived.');
  await phone.pressButton('Copy or discard');
  await phone.pressButton('Copy');
  expect(await phone.page.evaluate(() => chalklineDev.getCopiedTexts())).toEqual([
    'Done for today',
  ]);
});

test('unarchiving brings the composer back on the other phone', async ({ job, openJobChat }) => {
  const ownerPhone = await openJobChat(job.owner);
  const clientPhone = await openJobChat(job.client);
  await job.owner.fetchRoute(`/projects/${job.project.id}/archive`, { method: 'POST' });
  await expect(clientPhone.getField('Message')).toBeHidden();

  await ownerPhone.openDetails('Members');
  await ownerPhone.pressButton('Unarchive project');

  await expect(clientPhone.getField('Message')).toBeVisible();
});

test('a new name reaches the other phone', async ({ job, openJobChat }) => {
  const ownerPhone = await openJobChat(job.owner);
  const memberPhone = await openJobChat(job.member);

  await ownerPhone.openDetails('Members');
  await ownerPhone.pressButton('Edit');
  await ownerPhone.getField('Project name').fill('Smith Kitchen and Bath');
  await ownerPhone.pressButton('Save');

  await expect(ownerPhone.getText('Project details')).toBeVisible();
  await expect(memberPhone.getText('Smith Kitchen and Bath')).toBeVisible();
});

test('removing a member closes their chat and keeps their name on old messages', async ({
  job,
  openJobChat,
}) => {
  await job.member.postText(job.project, 'On site');
  const ownerPhone = await openJobChat(job.owner);
  const memberPhone = await openJobChat(job.member);

  await ownerPhone.openDetails('Members');
  await ownerPhone.pressButton(/Marco Ruiz/);
  await ownerPhone.pressButton('Remove from project');
  await ownerPhone.pressButton('Remove');

  await expect(memberPhone.getText(ACCESS_ENDED_TEXT)).toBeVisible();
  await expect(memberPhone.getText('No projects yet')).toBeVisible();
  await ownerPhone.pressButton('Back');
  await expect(ownerPhone.getText('Alex Carter removed Marco Ruiz')).toBeVisible();
  await expect(ownerPhone.getMessage('On site')).toContainText('Marco Ruiz');
});

test('a member who becomes a client can answer change orders', async ({ job, openJobChat }) => {
  await job.owner.postChangeOrder(job.project, { title: 'Extra underlayment', amount: '240.00' });
  const ownerPhone = await openJobChat(job.owner);
  const memberPhone = await openJobChat(job.member);

  await ownerPhone.openDetails('Members');
  await ownerPhone.pressButton(/Marco Ruiz/);
  await ownerPhone.pressButton('Make a client');
  await ownerPhone.pressButton('Change role');

  await expect(memberPhone.getButton('Approve')).toBeVisible();
});

test('leaving a project posts a notice', async ({ job, openJobChat }) => {
  const ownerPhone = await openJobChat(job.owner);
  const memberPhone = await openJobChat(job.member);

  await memberPhone.openDetails('Members');
  await memberPhone.pressButton('Leave project');
  await memberPhone.pressButton('Leave');

  await expect(memberPhone.getText('No projects yet')).toBeVisible();
  await expect(ownerPhone.getText('Marco Ruiz left the project')).toBeVisible();
});

test('deleting a project needs its name, and closes it on every phone', async ({
  job,
  openJobChat,
}) => {
  const ownerPhone = await openJobChat(job.owner);
  const clientPhone = await openJobChat(job.client);
  await ownerPhone.openDetails('Members');
  await ownerPhone.pressButton('Delete project');

  await ownerPhone.getField(/to confirm/).fill('Smith');
  await ownerPhone.pressButton('Delete for everyone');
  await expect(ownerPhone.getText("That isn't the project's name.")).toBeVisible();
  await ownerPhone.getField(/to confirm/).fill('smith kitchen floor ');
  await ownerPhone.pressButton('Delete for everyone');

  await expect(clientPhone.getText(ACCESS_ENDED_TEXT)).toBeVisible();
  await expect(ownerPhone.getText('No projects yet')).toBeVisible();
});
