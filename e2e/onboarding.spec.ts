import { expect } from '@playwright/test';

import { readEmailsTo } from './support/emails';
import { PROJECT_NAME, test } from './support/test';
import { buildUniqueEmail, TestUser } from './support/TestUser';

test('acceptance 1: signing up shows the empty project list', async ({ openApp }) => {
  const phone = await openApp();

  await phone.pressButton('Create account');
  await phone.submitSignUp('Alex Carter', buildUniqueEmail());

  await expect(phone.getText('No projects yet')).toBeVisible();
  await expect(phone.getButton('Create project')).toBeVisible();
});

test('acceptance 2: creating a project opens Invite and lists it', async ({ openApp }) => {
  const phone = await openApp(await TestUser.signUp('Alex Carter'));

  await phone.pressButton('Create project');
  await phone.getField('Project name').fill(PROJECT_NAME);
  await phone.pressButton('Create project');

  await expect(phone.page.getByRole('heading', { name: 'Invite people' })).toBeVisible();
  await phone.pressButton('Done');
  await phone.pressButton('Back');
  await expect(phone.getProjectCard(PROJECT_NAME)).toBeVisible();
});

test('acceptance 3: an invited client joins by code and cannot invite', async ({
  job,
  openApp,
  openJobChat,
}) => {
  const email = buildUniqueEmail();
  const ownerPhone = await openJobChat(job.owner);
  await ownerPhone.openDetails('Members');
  await ownerPhone.pressButton('Invite');
  await ownerPhone.getField('Invite as').selectOption('client');
  await ownerPhone.getField('By e-mail').fill(email);
  await ownerPhone.pressButton('Send');
  await expect(ownerPhone.getText(email)).toBeVisible();
  const [code] = (await readEmailsTo(email)).match(/(?<=code:?\s+)[2-9A-Z]{6}/)!;

  const clientPhone = await openApp();
  await clientPhone.pressButton('Have an invite code?');
  await clientPhone.getField('Invite code').fill(code);
  await clientPhone.pressButton('Continue');
  await clientPhone.submitSignUp('Sam Smith', email);
  await clientPhone.openDetails('Members');

  await expect(clientPhone.getText('Sam Smith (you)')).toBeVisible();
  await expect(clientPhone.getButton('Invite')).toBeHidden();
  await expect(ownerPhone.getText(email)).toBeHidden();
});

test('an invite link opened while signed out survives a restart', async ({ job, openApp }) => {
  const { url } = await job.owner.createInvite(job.project, { role: 'member' });
  const phone = await openApp();
  await phone.page.goto(new URL(url).pathname);
  await expect(phone.getText(PROJECT_NAME)).toBeVisible();

  await phone.page.goto('/');
  await phone.pressButton('Sign in');
  await phone.submitSignIn(await TestUser.signUp('Lee Park'));

  await expect(phone.getText('Lee Park joined as a team member')).toBeVisible();
});

test('a share code is accepted in lower case and with a dash', async ({ job, openApp }) => {
  const { code } = await job.owner.createInvite(job.project, { role: 'member' });
  const phone = await openApp(await TestUser.signUp('Lee Park'));

  await phone.pressButton('Have an invite code?');
  await phone.getField('Invite code').fill(`${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase());
  await phone.pressButton('Join project');

  await expect(phone.getText('Lee Park joined as a team member')).toBeVisible();
});

test('a revoked share code is refused with the reason', async ({ job, openApp, openJobChat }) => {
  const { code } = await job.owner.createInvite(job.project, { role: 'member' });
  const ownerPhone = await openJobChat(job.owner);
  await ownerPhone.openDetails('Members');
  await ownerPhone.pressButton('Invite');
  await ownerPhone.pressButton(`Revoke Code ${code}`);
  await expect(ownerPhone.getText(`Code ${code}`)).toBeHidden();

  const phone = await openApp(await TestUser.signUp('Lee Park'));
  await phone.pressButton('Have an invite code?');
  await phone.getField('Invite code').fill(code);
  await phone.pressButton('Join project');

  await expect(phone.getText('This invite was revoked. Ask for a new one.')).toBeVisible();
});
