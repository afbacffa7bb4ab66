import { createSignedInDevice } from '@dev/testing/TestDevice';
import { advanceTime, flushTasks, SECOND_MS } from '@dev/testing/time';

test('a sync, a send and a reconnect share one refresh of an expired token', async () => {
  const device = await createSignedInDevice();
  device.server.accessTokens.clear();

  device.services.foreground.setValue(true);
  await device.sendText('On my way');
  await advanceTime(SECOND_MS);

  expect(device.network.getRequests('POST /auth/refresh')).toHaveLength(1);
  expect(device.getMessageBodies()).toEqual(['On my way']);
  expect(device.session.stores.syncStatus.getState()).toMatchObject({
    reachability: 'reachable',
    isSocketOpen: true,
  });
});

test('a late 401 for a replaced token starts no second refresh', async () => {
  const { server, network, session } = await createSignedInDevice();
  server.accessTokens.clear();
  const deliverResponses = network.delayResponses('GET /me');
  const lateRequest = session.api.GET('/api/v1/me');
  await flushTasks();
  await session.api.GET('/api/v1/projects');

  deliverResponses();
  await lateRequest;

  expect(network.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('repeats a request only once after a 401', async () => {
  const { network, session } = await createSignedInDevice();
  network.failRequests('GET /me', { status: 401 });

  await expect(session.api.GET('/api/v1/me')).rejects.toMatchObject({ status: 401 });

  expect(network.getRequests('GET /me')).toHaveLength(2);
});
