import { OWNER, PROJECT_ID } from '@dev/testing/builders';
import { buildDocument } from '@dev/testing/documentBuilders';
import { createSignedInDevice, type TestDevice } from '@dev/testing/TestDevice';
import { flushTasks } from '@dev/testing/time';

import { getContentFile } from './files/filePaths';

let device: TestDevice;

beforeEach(async () => {
  device = await createSignedInDevice();
});

test('a project.updated event refreshes the project', async () => {
  device.project.updateFields({ status: 'archived' });
  await flushTasks();

  expect(device.getProject()?.status).toBe('archived');
});

test('a burst of project.updated events shares its requests', async () => {
  for (let index = 1; index <= 10; index += 1) {
    device.project.updateFields({ name: `Unit ${index}` });
  }
  await flushTasks();

  expect(device.getProject()?.name).toBe('Unit 10');
  expect(device.network.getRequests('GET /projects/{projectId}')).toHaveLength(1);
});

test('a live deletion erases the text from the stored preview', async () => {
  const { id } = device.project.appendMessage({ body: 'Gate code 4471' });
  await device.runFullSync();

  device.project.deleteMessage(id);

  expect(device.dumpStorage()).not.toContain('Gate code');
});

describe('a slow list response', () => {
  async function runDuringListRequest(action: () => void) {
    const deliverResponses = device.network.delayResponses('GET /projects');
    await device.runFullSync();
    action();
    await flushTasks();
    deliverResponses();
    await flushTasks();
  }

  test('does not undo a later change', async () => {
    await runDuringListRequest(() => device.project.updateFields({ name: 'Smith Bath' }));

    expect(device.getProject()?.name).toBe('Smith Bath');
  });

  test('does not remove a project that was created meanwhile', async () => {
    await runDuringListRequest(() => {
      const project = device.addProject({ id: 'bathroom' });
      device.session.sync.projects.saveProject(project.serializeFor(OWNER.id));
    });

    expect(device.session.stores.projects.getEntry('bathroom')).toBeDefined();
  });
});

describe('losing access to a project', () => {
  test('while the app is closed erases everything of it from the device', async () => {
    await device.storeEveryKindOfData();
    device.closeApp();
    device.project.removeMember(OWNER.id);

    device.network.goOnline();
    await device.restartApp();

    expect(device.getProject()).toBeUndefined();
    expect(device.dumpStorage()).not.toContain(PROJECT_ID);
    expect(device.getFilePaths()).toEqual([]);
  });

  test.each<[string, (device: TestDevice) => unknown]>([
    ['draft', ({ session }) => session.stores.drafts.setEntry(PROJECT_ID, { text: 'Almost' })],
    ['read marker', ({ session }) => session.sync.readMarkers.markRead(PROJECT_ID, 1)],
    ['queued text', () => device.sendText('On my way')],
  ])('while the session is expired erases its %s at the next sign-in', async (_, storeInput) => {
    device.network.goOffline();
    await storeInput(device);
    await device.expireSession();
    device.project.removeMember(OWNER.id);

    await device.signIn();

    expect(device.dumpStorage()).not.toContain(PROJECT_ID);
  });

  test('aborts its downloads', async () => {
    const deliverResponses = device.network.delayResponses('GET /documents/{documentId}/content');
    const { sync, handleBackgroundError } = device.session;
    sync.fileCache
      .fetchFile(getContentFile(OWNER.id, buildDocument()))
      .catch(handleBackgroundError);
    device.project.removeMember(OWNER.id);
    await flushTasks();

    deliverResponses();
    await flushTasks();

    expect(device.getFilePaths()).toEqual([]);
  });

  test.each([
    'GET /projects/{projectId}/messages',
    'GET /projects/{projectId}/members',
    'PATCH /projects/{projectId}/membership',
  ] as const)('discards a late response of %s', async (route) => {
    const deliverResponses = device.network.delayResponses(route);
    const project = device.addProject({ id: 'bathroom' });
    await device.runFullSync();
    device.session.sync.readMarkers.markRead(project.id, 1);
    await flushTasks();
    project.removeMember(OWNER.id);
    await flushTasks();

    deliverResponses();
    await flushTasks();

    expect(device.dumpStorage()).not.toContain(project.id);
  });
});

test.each([404, 500, 503])('status %i on every route removes nothing', async (status) => {
  const keysBefore = await device.services.keyValueStorage.getAllKeys();
  device.network.failRequests('*', { status });

  device.project.updateFields({});
  await device.runFullSync();

  expect(await device.services.keyValueStorage.getAllKeys()).toEqual(keysBefore);
});
