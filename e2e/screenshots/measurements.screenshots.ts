import credentials from '@dev/fake_measurement_provider/credentials.json';

import { captureScreen } from './capture';
import { controlProvider, signInAtProvider } from '../support/measurementProvider';
import { failRequests, stallRequests, stubResponse } from '../support/network';
import { test } from '../support/test';

const PICKER_URL_PATTERN = /measurement-projects/;

test('connecting and sharing', async ({ openJobChat, job }) => {
  const phone = await openJobChat(job.owner);
  await phone.chooseAttachment('Measurement project');
  await captureScreen(phone, 'measurement-not-connected');
  await phone.pressButton('Connect account');
  await captureScreen(phone, 'measurement-sign-in');
  await signInAtProvider(phone, credentials.manyProjectsEmail);
  for (const name of ['Lincoln Gym', 'Alder Street Stairs']) {
    await phone.page.getByRole('radio', { name }).click();
    await phone.pressButton('Share in chat');
    await phone.getDeliveryState(name, 'Sent').waitFor();
    await phone.chooseAttachment('Measurement project');
  }
  await phone.pressButton('Close');
  await controlProvider('PATCH', 'projects/m5', { modifiedAt: new Date().toISOString() });
  await controlProvider('DELETE', 'projects/m6');
  await phone.chooseAttachment('Measurement project');
  await phone.page.getByRole('radio', { name: 'Updated' }).click();
  await captureScreen(phone, 'measurement-picker');
  await phone.getField('Search measurement projects').fill('terrazzo');
  await phone.getText('No results').waitFor();
  await captureScreen(phone, 'measurement-no-results');
  await phone.pressButton('Close');
  await captureScreen(phone, 'measurement-cards');
  await phone.setNetwork('offline');
  await phone.pressButton('Open viewer');
  await captureScreen(phone, 'measurement-viewer-error');
  await phone.setNetwork('online');
  await phone.pressButton('Retry');
  await captureScreen(phone, 'measurement-viewer');
});

for (const problem of ['token_rejected', 'unreachable', 'not_configured']) {
  test(`the picker with ${problem}`, async ({ openJobChat, job }) => {
    const phone = await openJobChat(job.owner);
    await failRequests(phone, PICKER_URL_PATTERN, { status: 424, code: `measurement_${problem}` });
    await phone.chooseAttachment('Measurement project');
    await captureScreen(phone, `measurement-${problem.replace('_', '-')}`);
  });
}

test('an account without projects', async ({ openJobChat, job }) => {
  const phone = await openJobChat(job.owner);
  await stubResponse(phone, PICKER_URL_PATTERN, {
    status: 200,
    json: { results: [], nextCursor: null },
  });
  const releaseRequests = await stallRequests(phone, PICKER_URL_PATTERN);
  await phone.chooseAttachment('Measurement project');
  await captureScreen(phone, 'measurement-loading');
  releaseRequests();
  await captureScreen(phone, 'measurement-empty');
});
