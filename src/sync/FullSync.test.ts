import { QueryObserver } from '@tanstack/react-query';

import { buildInvitesQuery } from '@/api/queries';
import { buildInvite, PROJECT_ID } from '@dev/testing/builders';
import { createSignedInDevice, TestDevice } from '@dev/testing/TestDevice';
import { advanceTime, flushTasks, MINUTE_MS, SECOND_MS } from '@dev/testing/time';

test('an idle app makes one request a minute while the socket is open', async () => {
  const { network } = await createSignedInDevice();

  await advanceTime(5 * MINUTE_MS);

  expect(network.getRequests('GET /projects')).toHaveLength(5);
  expect(network.getRequests('*')).toHaveLength(5);
});

test('polls every 15 seconds while the socket is down', async () => {
  const { network } = await createSignedInDevice();
  network.isRefusingSockets = true;
  network.socket.emitClose(1006);

  await advanceTime(MINUTE_MS);

  expect(network.getRequests('GET /projects')).toHaveLength(4);
});

test.each<[string, (device: TestDevice) => void]>([
  ['the socket reopens', ({ network }) => network.socket.emitClose(1006)],
  ['the app enters the foreground', ({ services }) => services.foreground.setValue(true)],
  ['the network changes', ({ network }) => network.goOnline()],
])('fetches missed messages when %s', async (_, triggerSync) => {
  const device = await createSignedInDevice();
  device.network.isDroppingEvents = true;
  device.project.appendMessage({ body: 'Tile arrives Tuesday' });

  triggerSync(device);
  await advanceTime(SECOND_MS);

  expect(device.getMessageBodies()).toEqual(['Tile arrives Tuesday']);
});

test('repeats a failed sync with backoff until the server is reachable', async () => {
  const device = await createSignedInDevice();
  const { syncStatus } = device.session.stores;
  const endFault = device.network.failRequests('*', { status: 503 });
  await device.runFullSync();
  await advanceTime(MINUTE_MS);
  expect(syncStatus.getState().reachability).toBe('unreachable');
  expect(device.network.getRequests('*').length).toBeLessThan(10);

  endFault();
  await advanceTime(30 * SECOND_MS);
  expect(syncStatus.getState().reachability).toBe('reachable');
});

test('loads no messages of an archived project', async () => {
  const device = new TestDevice();
  device.project.updateFields({ status: 'archived' });

  await device.signIn();

  expect(device.network.getRequests('GET /projects/{projectId}/messages')).toEqual([]);
});

test('loads three projects at a time, most recently active first', async () => {
  const device = new TestDevice();
  for (const day of [11, 14, 12, 13]) {
    device.addProject({ id: `day-${day}`, lastActivityAt: `2025-01-${day}` });
  }
  device.network.stallRequests('GET /projects/{projectId}/messages');

  await device.signIn();

  const requests = device.network.getRequests('GET /projects/{projectId}/messages');
  expect(requests.map(({ url }) => url.pathname.split('/').at(-2))).toEqual([
    'day-14',
    'day-13',
    'day-12',
  ]);
});

test('refetches the lists that are on screen', async () => {
  const device = await createSignedInDevice();
  const { api, queryClient } = device.session;
  const observer = new QueryObserver(queryClient, buildInvitesQuery(api, PROJECT_ID));
  observer.subscribe(() => {});
  await flushTasks();
  const invites = [buildInvite()];
  device.server.setRoute('GET /projects/{projectId}/invites', () => invites);

  await device.runFullSync();

  expect(observer.getCurrentResult().data).toEqual(invites);
});
