import { captureScreen } from './capture';
import { getFixturePath, test } from '../support/test';
import { TestUser } from '../support/TestUser';

const LONG_PROJECT_NAME =
  'Providence St. Vincent Medical Center, East Pavilion, Floors 3–7 Renovation';

test('long names, large amounts and many unread messages', async ({ openApp }) => {
  const owner = await TestUser.signUp('Maximiliano Fernández de la Cruz-Wojciechowski');
  const client = await TestUser.signUp('Alexandria Featherstonehaugh-Montgomery', {
    companyName: 'Pacific Northwest Regional Healthcare Facilities Management',
    email: 'alexandria.featherstonehaugh-montgomery@facilities.example.com',
  });
  const project = await owner.createProject(LONG_PROJECT_NAME, {
    siteAddress: '9205 Southwest Barnes Road, East Pavilion loading dock B, Portland, Oregon 97225',
    description:
      'Sheet vinyl with heat-welded seams and flash coving in all patient rooms. '.repeat(6),
  });
  await owner.addMember(project, client, 'client');
  await owner.postNotes(project, 100);
  await owner.postDocument(project, getFixturePath('plan-v1.pdf'), {
    kind: 'plan',
    planName: 'East Pavilion level 3 finish plan with transitions and coving',
  });
  await owner.postDocument(project, getFixturePath('damaged.pdf'), {
    kind: 'file',
    fileName: `Küche 50% #2 план ${'submittal_'.repeat(20)}.pdf`,
  });
  await owner.postText(project, `https://example.com/${'specification'.repeat(6)}`);
  await owner.postChangeOrder(project, {
    title: 'Moisture mitigation system for all five floors, including shot blasting',
    amount: '9999999999.99',
  });

  const phone = await openApp(client);
  await captureScreen(phone, 'long-projects');
  await phone.selectTab('Account');
  await captureScreen(phone, 'long-account');
  await phone.selectTab('Projects');
  await phone.openChat(LONG_PROJECT_NAME);
  await captureScreen(phone, 'long-chat-unread');
  await phone.pressButton('Jump to latest');
  await captureScreen(phone, 'long-chat');
  await phone.openDetails('Members');
  await captureScreen(phone, 'long-members');
  await phone.selectTab('Documents');
  await captureScreen(phone, 'long-documents');
  await phone.selectTab('Change orders');
  await captureScreen(phone, 'long-change-orders');
  await phone.pressButton(/Moisture mitigation/);
  await captureScreen(phone, 'long-change-order');
});
