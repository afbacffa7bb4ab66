import { captureScreen, getDemoLogin } from './capture';
import { loadDemoData } from '../support/environment';
import { getFixturePath, test } from '../support/test';

test.beforeAll(loadDemoData);

test('reading', async ({ openJobChat }) => {
  const phone = await openJobChat(getDemoLogin('alex'));
  await phone.openDetails('Documents');
  await captureScreen(phone, 'documents');
  await phone.pressButton(/^Level 1/);
  await captureScreen(phone, 'documents-plan-history');
  await phone.pressButton(/^Version 2/);
  await captureScreen(phone, 'documents-plan-outdated');
  await phone.pressButton('Close');
  await phone.pressButton('Back');
  await phone.pressButton('Photos');
  await captureScreen(phone, 'documents-photos');
  await phone.pressButton('Dry lay in the pantry');
  await captureScreen(phone, 'documents-photo-viewer');
  await phone.pressButton('Close');
  await phone.getField('Search documents').fill('terrazzo');
  await phone.getText('No results').waitFor();
  await captureScreen(phone, 'documents-no-results');
  await phone.pressButton('Clear search');
  await phone.setNetwork('offline');
  await phone.pressButton('Files');
  await phone.pressButton(/^Tile order/);
  await captureScreen(phone, 'documents-not-cached');
  await phone.pressButton('Close');
  await phone.pressButton(/^Options for Tile order/);
  await captureScreen(phone, 'documents-offline-menu');
});

test('sending', async ({ openJobChat }) => {
  const phone = await openJobChat(getDemoLogin('alex'));
  await phone.chooseAttachment('Plan update');
  await phone.pressButton('Post plan');
  await captureScreen(phone, 'documents-plan-form-errors');
  await phone.setNetwork('offline');
  await phone.pressButton('Level 1');
  await phone.pressButton(/^Add a PDF or image/);
  await phone.pickFiles('File', getFixturePath('plan-v2.pdf'));
  await phone.getField('Note (optional)').fill('Transition strip moved to the hall door.');
  await captureScreen(phone, 'documents-plan-form');
  await phone.pressButton('Post plan');
  await phone.pressButton('Attach');
  await phone.pickFiles('File', {
    name: 'Delivery note.xlsx',
    mimeType: 'application/vnd.ms-excel',
    buffer: Buffer.alloc(42_000),
  });
  await captureScreen(phone, 'documents-file-preview');
  await phone.pressButton('Send');
  await captureScreen(phone, 'documents-queued');
  await phone.pressButton('Attach');
  await phone.pickFiles('Photo library', [getFixturePath('tile.jpg'), getFixturePath('tile.jpg')]);
  await phone.getField('Add a caption').fill('Bath tile is set');
  await captureScreen(phone, 'documents-photo-preview');
});

test('a deleted plan', async ({ openJobChat, job }) => {
  const { id } = await job.owner.postDocument(job.project, getFixturePath('plan-v1.pdf'), {
    kind: 'plan',
    planName: 'Level 1',
  });
  const phone = await openJobChat(job.member);
  await phone.pressButton('Version history');
  await job.owner.fetchRoute(`/messages/${id}`, { method: 'DELETE' });
  await phone.getText('This plan was deleted').waitFor();
  await captureScreen(phone, 'documents-plan-deleted');
});

test('a damaged plan', async ({ openJobChat, job }) => {
  await job.owner.postDocument(job.project, getFixturePath('damaged.pdf'), {
    kind: 'plan',
    planName: 'Level 1',
  });
  const phone = await openJobChat(job.member);
  await phone.pressButton(/No preview/);
  await captureScreen(phone, 'documents-no-preview');
});
