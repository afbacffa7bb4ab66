import { expect } from '@playwright/test';

import { readEmailsTo } from './support/emails';
import { getFixturePath, test } from './support/test';

test('a profile edit reaches a second user', async ({ job, openApp, openJobChat }) => {
  await job.member.postText(job.project, 'On site');
  const ownerPhone = await openJobChat(job.owner);
  const memberPhone = await openApp(job.member);

  await memberPhone.selectTab('Account');
  await memberPhone.pressButton('Edit profile');
  await memberPhone.pressButton('Add photo');
  await memberPhone.pickFiles('Photo library', getFixturePath('tile.jpg'));
  await memberPhone.getButton('Change photo').waitFor();
  await memberPhone.getField('Your name').fill('Marco Ruiz Jr.');
  await memberPhone.pressButton('Save');

  await expect(ownerPhone.getMessage('On site')).toContainText('Marco Ruiz Jr.');
  await expect(ownerPhone.getMessage('On site').locator('img')).toBeVisible();
});

test('a password reset signs out every device and the new password works', async ({
  job,
  openApp,
}) => {
  const newPassword = 'snap-a-new-line';
  const signedInPhone = await openApp(job.owner);
  const phone = await openApp();
  await phone.pressButton('Sign in');
  await phone.pressButton('Forgot password?');
  await phone.getField('E-mail').fill(job.owner.email);
  await phone.pressButton('Send reset link');
  await phone.pressButton('Back to sign in');

  const resetPage = await phone.page.context().newPage();
  await resetPage.goto((await readEmailsTo(job.owner.email)).match(/http\S+/)![0]);
  for (const field of await resetPage.locator('[type=password]').all()) {
    await field.fill(newPassword);
  }
  await resetPage.getByRole('button').click();

  await signedInPhone.getText(/You were signed out/).waitFor();
  await phone.submitSignIn({ email: job.owner.email, password: newPassword });
  await expect(phone.getProjectCard(job.project.name)).toBeVisible();
});

test("an owner's account deletion passes the project to a team member", async ({
  job,
  openApp,
  openJobChat,
}) => {
  await job.owner.postText(job.project, 'Welcome aboard');
  const memberPhone = await openJobChat(job.member);
  const ownerPhone = await openApp(job.owner);

  await ownerPhone.selectTab('Account');
  await ownerPhone.pressButton('Delete account');
  await expect(ownerPhone.getText('Moves to Marco Ruiz')).toBeVisible();
  await ownerPhone.pressButton('Delete my account');
  await ownerPhone.pressButton('Delete permanently');

  await expect(ownerPhone.getButton('Create account')).toBeVisible();
  await expect(memberPhone.getText('Marco Ruiz is now the owner')).toBeVisible();
  await expect(memberPhone.getMessage('Welcome aboard')).toContainText('Former member');
  await memberPhone.openDetails('Members');
  await expect(memberPhone.getButton('Invite')).toBeVisible();
});

test('signing out offline warns about an unsent photo and leaves nothing stored', async ({
  job,
  openJobChat,
}) => {
  const phone = await openJobChat(job.member);
  await phone.setNetwork('offline');
  await phone.pickFiles('Take photo', getFixturePath('tile.jpg'));
  await phone.pressButton('Send');
  await phone.getField('Message').fill('Second coat goes on at');
  await phone.pressButton('Back');

  await phone.selectTab('Account');
  await phone.pressButton('Sign out');
  await expect(phone.getText('1 unsent photo will be lost.')).toBeVisible();
  await phone.pressButton('Sign out anyway');

  await expect(phone.getButton('Create account')).toBeVisible();
  const storageState = await phone.page.context().storageState({ indexedDB: true });
  expect(JSON.stringify(storageState)).not.toContain(job.member.id);
});

test('a message in another project shows a banner that opens its chat', async ({
  job,
  openJobChat,
}) => {
  const otherProject = await job.member.createProject('Okafor Basement');
  await job.member.addMember(otherProject, job.owner, 'member');
  const phone = await openJobChat(job.owner);

  await job.member.postText(otherProject, 'Sump pump is running');
  await phone.pressButton('Okafor Basement Marco: Sump pump is running');

  await expect(phone.getMessage('Sump pump is running')).toBeVisible();
});
