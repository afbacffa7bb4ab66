import { buildMembersQuery } from '@/api/queries';
import { PROJECT_ID } from '@dev/testing/builders';
import { createSignedInDevice, TestDevice } from '@dev/testing/TestDevice';
import { advanceTime, SECOND_MS } from '@dev/testing/time';

import { MAX_CACHE_BYTES } from './CacheStorage';

test('an offline launch has the project, its members and its newest 100 messages', async () => {
  const device = await createSignedInDevice();
  device.project.appendMessages(130);

  await device.restartOffline();

  const { api, queryClient } = device.session;
  expect(device.getProject()).toBeDefined();
  expect(device.getMessages()).toEqual(device.project.messages.slice(-100));
  expect(queryClient.getQueryData(buildMembersQuery(api, PROJECT_ID).queryKey)).toHaveLength(3);
});

describe('above 4 MB', () => {
  const LARGE_PROJECT_IDS = ['a', 'b', 'c', 'd', 'e'];
  // One megabyte in UTF-8, but half of that in UTF-16 units.
  const LARGE_BODY = '🔨'.repeat(250_000);
  let device: TestDevice;

  function getCachedProjectIds() {
    return Object.keys(device.session.stores.timelines.getState()).sort();
  }

  beforeEach(async () => {
    device = new TestDevice();
    const largeProjects = LARGE_PROJECT_IDS.map((id) => device.addProject({ id }));
    await device.signIn();
    device.network.failRequests('POST /projects/{projectId}/messages', { status: 400 });
    await device.sendText('On my way');
    device.session.stores.drafts.setEntry(PROJECT_ID, { text: 'Almost done' });
    for (const project of largeProjects) {
      project.appendMessage({ body: LARGE_BODY });
      project.appendMessage();
      await advanceTime(SECOND_MS);
    }
    await device.restartOffline();
  });

  test('the least recently active projects are evicted', () => {
    expect(getCachedProjectIds()).toEqual(['b', 'c', 'd', 'e']);
    expect(Buffer.byteLength(device.dumpStorage())).toBeLessThan(MAX_CACHE_BYTES);
  });

  test('an evicted project keeps its row, outbox and draft', () => {
    expect(device.getProject()).toBeDefined();
    expect(device.getOutboxItems()).toHaveLength(1);
    expect(device.session.stores.drafts.getEntry(PROJECT_ID)).toEqual({ text: 'Almost done' });
  });

  test('a sync does not load an evicted project', async () => {
    await device.goOnline();

    expect(getCachedProjectIds()).not.toContain('a');
  });

  test('an evicted project loads when it is opened', async () => {
    await device.goOnline();

    await device.session.sync.timelines.updateTimelines('a');

    expect(device.getMessages('a')).toHaveLength(2);
  });
});

test('an entry that Android could not read back is not stored', async () => {
  const device = await createSignedInDevice();

  device.project.appendMessage({ body: 'x'.repeat(2 * 1024 * 1024) });

  expect(device.dumpStorage().length).toBeLessThan(10_000);
});
