import { OWNER, PROJECT_ID } from '@dev/testing/builders';
import { buildPickedFile } from '@dev/testing/documentBuilders';
import { createSignedInDevice, type TestDevice } from '@dev/testing/TestDevice';
import { advanceTime, flushTasks, SECOND_MS } from '@dev/testing/time';

import { getContentFile, getOutboxPath } from '../files/filePaths';

let device: TestDevice;

/** Queues a file whose copy takes a second. */
function enqueueLargeFile() {
  const { fileStore } = device.services;
  jest.spyOn(fileStore, 'importFile').mockImplementationOnce(async (sourceUri, path) => {
    await new Promise((resolve) => setTimeout(resolve, SECOND_MS));
    return fileStore.importFile(sourceUri, path);
  });
  return device.session.sync.outbox.enqueuePost(
    PROJECT_ID,
    { type: 'upload', kind: 'file', body: '' },
    buildPickedFile(),
  );
}

beforeEach(async () => {
  device = await createSignedInDevice();
  device.network.goOffline();
});

test('a post is on disk when enqueuePost resolves', async () => {
  await device.session.sync.outbox.enqueuePost(PROJECT_ID, { type: 'text', body: 'On my way' });

  expect(device.dumpStorage()).toContain('On my way');
});

test('a post that cannot be stored is rejected and leaves no item or file', async () => {
  jest
    .spyOn(device.services.keyValueStorage, 'setItem')
    .mockRejectedValueOnce(new Error('disk is full'));

  await expect(device.sendFile()).rejects.toThrow('disk is full');

  expect(device.getOutboxItems()).toEqual([]);
  expect(device.getFilePaths()).toEqual([]);
});

test('a text stays behind a file that is still being copied', async () => {
  void enqueueLargeFile();
  void device.session.sync.outbox.enqueuePost(PROJECT_ID, { type: 'text', body: 'See above' });

  await advanceTime(SECOND_MS);

  expect(device.getOutboxItems().map(({ post }) => post.type)).toEqual(['upload', 'text']);
});

test('a copy that finishes after sign-out is rejected and deleted', async () => {
  const result = enqueueLargeFile().catch((error) => error);
  await device.sessionManager.signOut();

  await advanceTime(SECOND_MS);

  expect(await result).toBeInstanceOf(Error);
  expect(device.getFilePaths()).toEqual([]);
});

test("a queued file depends on neither the picker's copy nor the app's base path", async () => {
  const file = buildPickedFile();
  await device.sendFile(file);
  expect(device.dumpStorage()).not.toContain('file://');

  await device.restartApp();
  await device.goOnline();
  expect(device.network.getRequestBodies('POST /projects/{projectId}/documents')).toMatchObject([
    { file: file.uri },
  ]);
});

test.each(['Küche 50% #2 план.pdf', '12" tile.pdf', 'a%20b.pdf', 'PLAN.PDF'])(
  'the file name %s is sent unchanged and is part of no path',
  async (fileName) => {
    await device.sendFile(buildPickedFile({ fileName }));

    await device.goOnline();

    expect(device.getMessages()).toMatchObject([{ document: { fileName } }]);
    expect(device.getFilePaths()).toEqual([expect.stringMatching(/^[a-z\d/-]+\.bin$/)]);
  },
);

test('an uploaded file moves into the cache', async () => {
  await device.sendFile();

  await device.goOnline();

  const { path } = getContentFile(OWNER.id, device.getMessages()[0]!.document!);
  expect(device.getFilePaths()).toEqual([path]);
  expect(device.session.stores.cachedFiles.getEntry(path)).toBeDefined();
});

test('a discarded item leaves no entry or file', async () => {
  await device.sendFile();

  device.session.sync.outbox.discardItem(device.getOutboxItems()[0]!);
  await flushTasks();

  expect(device.dumpStorage()).not.toContain('outbox');
});

describe('after the app is killed between two writes', () => {
  test('a file without an item is deleted', async () => {
    await device.sendFile();
    const queuedPaths = device.getFilePaths();
    await device.services.fileStore.importFile(
      'file:///picker/plan',
      getOutboxPath(OWNER.id, 'orphan'),
    );

    await device.restartApp();

    expect(device.getFilePaths()).toEqual(queuedPaths);
  });

  test('an item whose message is stored is removed', async () => {
    await device.sendText('On my way');
    jest.spyOn(device.services.keyValueStorage, 'removeItem').mockResolvedValueOnce();
    await device.goOnline();

    await device.restartOffline();

    expect(device.getOutboxItems()).toEqual([]);
  });
});
