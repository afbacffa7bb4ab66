import { OWNER, PROJECT_ID } from '@dev/testing/builders';
import { createSignedInDevice } from '@dev/testing/TestDevice';

import { getUserKeyPrefix } from './UserStorage';

test.each([
  `cache/${PROJECT_ID}/project`,
  `cache/${PROJECT_ID}/timeline`,
  `drafts/${PROJECT_ID}`,
  'outbox/item',
])('a corrupt entry at %s is reported once and stops no launch', async (key) => {
  const device = await createSignedInDevice();
  const reportError = device.captureCrashReports();
  device.project.appendMessage({ body: 'Tile arrives Tuesday' });
  await device.services.keyValueStorage.setItem(getUserKeyPrefix(OWNER.id) + key, '{"body":"Til');

  await device.restartApp();
  await device.restartApp();

  expect(device.getMessageBodies()).toEqual(['Tile arrives Tuesday']);
  expect(reportError).toHaveBeenCalledTimes(1);
});
