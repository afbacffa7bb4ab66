import { captureScreen, getDemoLogin } from './capture';
import { loadDemoData } from '../support/environment';
import { failRequests, stallRequests } from '../support/network';
import { PROJECT_NAME, test } from '../support/test';
import { TestUser } from '../support/TestUser';

test.beforeAll(loadDemoData);

test('a new user', async ({ openApp }) => {
  const phone = await openApp();
  await failRequests(phone, '**/projects');
  const releaseRequests = await stallRequests(phone, '**/projects');
  await phone.signIn(await TestUser.signUp('Alex Carter'));
  await captureScreen(phone, 'projects-loading');
  releaseRequests();
  await captureScreen(phone, 'projects-error');
  await phone.page.unrouteAll();
  await phone.page.reload();
  await phone.getText('No projects yet').waitFor();
  await captureScreen(phone, 'projects-empty');

  await phone.pressButton('Create project');
  await phone.getField('Project name').fill(PROJECT_NAME);
  await phone.getField('Site address (optional)').fill('418 Maple Ave, Portland');
  await captureScreen(phone, 'projects-create');
  await phone.pressButton('Close');
  await captureScreen(phone, 'projects-create-discard');
  await phone.pressButton('Keep editing');
  await phone.pressButton('Create project');
  await captureScreen(phone, 'invite-empty');
  await phone.getField('Invite as').selectOption('member');
  await phone.getField('By e-mail').fill('lee@example.com');
  await phone.pressButton('Send');
  await phone.getText('lee@example.com').waitFor();
  await phone.getField('Invite as').selectOption('client');
  await phone.pressButton('Create share link');
  await phone.getText(/Invite sent/).waitFor({ state: 'hidden' });
  await captureScreen(phone, 'invite');
  await phone.pressButton('Done');
  await captureScreen(phone, 'chat-empty');
  await phone.openDetails('Documents');
  await captureScreen(phone, 'documents-empty');
  await phone.selectTab('Change orders');
  await captureScreen(phone, 'change-orders-empty');
});

test('the project list', async ({ openApp }) => {
  const phone = await openApp(getDemoLogin('alex'));
  await captureScreen(phone, 'projects');
  await phone.pressButton('Archived');
  await captureScreen(phone, 'projects-archived');
  const searchField = phone.getField('Search projects and messages');
  await searchField.fill('tile');
  await phone.getText('Messages').waitFor();
  await captureScreen(phone, 'projects-search');
  await searchField.fill('terrazzo');
  await phone.getText('No results').waitFor();
  await captureScreen(phone, 'projects-search-no-results');
  await phone.setNetwork('offline');
  await searchField.fill('maple');
  await captureScreen(phone, 'projects-search-offline');
  await phone.pressButton('Clear search');
  await phone.openChat('Lincoln Elementary Gym');
  await phone.getField('Message').fill('Second coat goes on at');
  await phone.pressButton('Back');
  await phone.openChat('Alder Street Stairs');
  await phone.sendText('On my way');
  await phone.pressButton('Back');
  await captureScreen(phone, 'projects-offline');
});

test('members', async ({ openJobChat }) => {
  const phone = await openJobChat(getDemoLogin('alex'));
  await phone.openDetails('Members');
  await captureScreen(phone, 'members');
  await phone.pressButton(/Marco Ruiz/);
  await captureScreen(phone, 'members-menu');
  await phone.pressButton('Remove from project');
  await captureScreen(phone, 'members-remove');
  await phone.pressButton('Cancel');
  await phone.pressButton('Archive project');
  await captureScreen(phone, 'members-archive-project');
  await phone.pressButton('Cancel');
  await phone.pressButton('Delete project');
  await captureScreen(phone, 'members-delete-project');
});
