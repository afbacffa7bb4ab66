import { createSignedInDevice } from '@dev/testing/TestDevice';
import { advanceTime, flushTasks, SECOND_MS } from '@dev/testing/time';

import { TRANSFER_IDLE_TIMEOUT_MS } from './FileClient';

const UPLOAD_ROUTE = 'POST /projects/{projectId}/documents';

test('an upload starts with a new access token', async () => {
  const device = await createSignedInDevice();
  const previousToken = await device.session.tokenManager.getAccessToken();

  await device.sendFile();

  expect(device.network.getRequests(UPLOAD_ROUTE)).toEqual([
    expect.not.objectContaining({ accessToken: previousToken }),
  ]);
});

test('an upload that makes progress may last 20 minutes', async () => {
  const device = await createSignedInDevice();
  let finishUpload = () => {};
  device.network.interceptRequests(UPLOAD_ROUTE, (forwardRequest) =>
    new Promise<void>((resolve) => (finishUpload = resolve)).then(forwardRequest),
  );
  await device.sendFile();

  for (let step = 1; step <= 40; step += 1) {
    await advanceTime(30 * SECOND_MS);
    device.services.fileTransfer.lastUpload?.onProgress(step / 40);
  }
  finishUpload();
  await flushTasks();

  expect(device.network.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
  expect(device.getMessages()).toMatchObject([{ type: 'file' }]);
});

test('an upload without progress is aborted, and the next attempt completes it', async () => {
  const device = await createSignedInDevice();
  const endFault = device.network.stallRequests(UPLOAD_ROUTE);
  await device.sendFile();
  const stalledUpload = device.services.fileTransfer.lastUpload;
  endFault();

  await advanceTime(TRANSFER_IDLE_TIMEOUT_MS + SECOND_MS);

  expect(stalledUpload?.signal.aborted).toBe(true);
  expect(device.getMessages()).toMatchObject([{ type: 'file' }]);
});
