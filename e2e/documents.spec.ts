import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import type { Phone } from './support/Phone';
import { getFixturePath, type Job, test } from './support/test';

const LEVEL_1 = { kind: 'plan', planName: 'Level 1' } as const;

async function sendPhoto(phone: Phone, fixtureName: string, caption: string) {
  await phone.pressButton('Attach');
  await phone.pickFiles('Photo library', getFixturePath(fixtureName));
  await phone.getField('Add a caption').fill(caption);
  await phone.pressButton('Send');
}

function postPhoto({ owner, project }: Job, body: string) {
  return owner.postDocument(project, getFixturePath('tile.jpg'), { kind: 'photo', body });
}

function getImage(phone: Phone, name: string) {
  // The thumbnail has the same name, and stays mounted until the full image has loaded.
  return phone.page.getByAltText(name, { exact: true }).last();
}

test('acceptance 8: a plan with the same name becomes the next version', async ({
  job,
  openJobChat,
}) => {
  await job.owner.postDocument(job.project, getFixturePath('plan-v1.pdf'), LEVEL_1);
  const phone = await openJobChat(job.owner);

  await phone.chooseAttachment('Plan update');
  await phone.getField('Plan name').fill('level  1 ');
  await expect(phone.getText('This will be version 2')).toBeVisible();
  await phone.pressButton(/^Add a PDF or image/);
  await phone.pickFiles('File', getFixturePath('plan-v2.pdf'));
  await phone.pressButton('Post plan');
  await phone.openDetails('Documents');
  await phone.pressButton(/^Level 1 v2/);

  await expect(phone.getButton(/Version 2 Latest/)).toBeVisible();
  await expect(phone.getButton(/Version 1.*Outdated/)).toBeVisible();
});

test('acceptance 11: a denied camera shows the settings notice', async ({ job, openJobChat }) => {
  const phone = await openJobChat(job.member);
  await phone.page.evaluate(() => chalklineDev.setPermission('camera', 'denied'));

  await phone.chooseAttachment('Camera');

  await expect(phone.getText('Camera access is off')).toBeVisible();
  await phone.pressButton('Open settings');
  expect(await phone.page.evaluate(() => chalklineDev.getSettingsOpenCount())).toBe(1);
});

test('a photo queued offline survives a restart and arrives', async ({ job, openJobChat }) => {
  const memberPhone = await openJobChat(job.member);
  const ownerPhone = await openJobChat(job.owner);
  await memberPhone.setNetwork('offline');
  await sendPhoto(memberPhone, 'tile.jpg', 'Bath tile is set');
  await expect(memberPhone.getDeliveryState('Bath tile is set', 'Sending')).toBeVisible();

  await memberPhone.page.goto('about:blank');
  await memberPhone.setNetwork('online');
  await memberPhone.page.goto('/');

  await ownerPhone.pressButton('Photo');
  await expect(getImage(ownerPhone, 'Bath tile is set')).toHaveJSProperty('naturalWidth', 800);
});

test('a large rotated photo arrives upright, resized and without its location', async ({
  job,
  openJobChat,
}) => {
  const phone = await openJobChat(job.member);

  await sendPhoto(phone, 'rotated-with-gps.jpg', 'Slab');
  await phone.getDeliveryState('Slab', 'Sent').waitFor();

  const { document } = (await job.owner.getLatestMessages(job.project)).at(-1)!;
  const response = await job.owner.fetchRoute(`/documents/${document!.id}/content`);
  expect(document).toMatchObject({ width: 1920, height: 2560 });
  expect(await response.text()).not.toContain('Exif');
});

test('page 3 of a plan that was never opened shows offline', async ({ job, openJobChat }) => {
  await job.owner.postDocument(job.project, getFixturePath('plan-v1.pdf'), LEVEL_1);
  const phone = await openJobChat(job.member);
  await phone.openDetails('Documents');
  await phone.getButton(/^Level 1 v1 Available offline/).waitFor();

  await phone.setNetwork('offline');
  await phone.pressButton(/^Level 1/);
  await phone.pressButton(/Version 1/);
  await phone.selectTab('Page 3');

  await expect(getImage(phone, 'Page 3')).toBeInViewport({ ratio: 0.9 });
  await expect(getImage(phone, 'Page 3')).toHaveJSProperty('naturalWidth', 2200);
});

test('an open plan warns as soon as a newer version is posted', async ({ job, openJobChat }) => {
  await job.owner.postDocument(job.project, getFixturePath('plan-v1.pdf'), LEVEL_1);
  const phone = await openJobChat(job.member);
  await phone.pressButton(/Level 1 v1 · Latest/);

  await job.owner.postDocument(job.project, getFixturePath('plan-v2.pdf'), LEVEL_1);

  await phone.pressButton('This version is outdated. Open v2');
  await expect(phone.getText('Level 1 · v2')).toBeVisible();
  await phone.pressButton('Close');
  await expect(phone.getText('v1 · Outdated')).toBeVisible();
});

test('a file downloads on the other phone with its name and content', async ({
  job,
  openJobChat,
}) => {
  const file = {
    name: 'Küche 50% #2 план.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('room,area\nKitchen,196\n'),
  };
  const ownerPhone = await openJobChat(job.owner);
  const clientPhone = await openJobChat(job.client);
  await ownerPhone.pressButton('Attach');
  await ownerPhone.pickFiles('File', file);
  await ownerPhone.pressButton('Send');

  const downloadEvent = clientPhone.page.waitForEvent('download');
  await clientPhone.getText(file.name).click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe(file.name);
  expect(await readFile(await download.path())).toEqual(file.buffer);
});

test('Show in chat leads from Documents to the message', async ({ job, openJobChat }) => {
  await postPhoto(job, 'Bath tile');
  await job.owner.postNotes(job.project, 60);
  const phone = await openJobChat(job.owner);

  await phone.pressButton('Documents');
  await phone.pressButton('Options for Bath tile');
  await phone.pressButton('Show in chat');

  await expect(phone.getMessage('Bath tile')).toBeInViewport();
});

test('a document posted again outlives its first message', async ({ job, openJobChat }) => {
  const message = await job.owner.postDocument(job.project, getFixturePath('plan-v1.pdf'), {
    kind: 'file',
  });
  const phone = await openJobChat(job.owner);
  await phone.pressButton('Documents');
  await phone.pressButton('Options for plan-v1.pdf');
  await phone.pressButton('Post again');
  await expect(phone.getDeliveryState('plan-v1.pdf', 'Sent')).toHaveCount(2);

  await job.owner.fetchRoute(`/messages/${message.id}`, { method: 'DELETE' });

  const memberPhone = await openJobChat(job.member);
  await memberPhone.pressButton('Documents');
  await expect(memberPhone.getButton('Options for plan-v1.pdf')).toHaveCount(1);
});

test("swiping moves between a project's photos", async ({ job, openJobChat }) => {
  await postPhoto(job, 'Before');
  await postPhoto(job, 'After');
  const phone = await openJobChat(job.owner);
  await phone.getMessage('Before').getByRole('button').click();

  await getImage(phone, 'Before').hover({ position: { x: 360, y: 140 }, force: true });
  await phone.page.mouse.down();
  await phone.page.mouse.move(20, 420, { steps: 10 });
  await phone.page.mouse.up();

  await expect(phone.getText('After')).toBeVisible();
});
