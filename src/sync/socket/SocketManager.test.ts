import { createSignedInDevice } from '@dev/testing/TestDevice';
import { advanceTime, flushTasks, MINUTE_MS, SECOND_MS } from '@dev/testing/time';

import { PING_INTERVAL_MS, PONG_TIMEOUT_MS } from './SocketConnection';

// Removes the jitter from the backoff.
beforeEach(() => jest.spyOn(Math, 'random').mockReturnValue(0));
afterEach(() => jest.mocked(Math.random).mockRestore());

async function createDeviceWithRefusedSocket() {
  const device = await createSignedInDevice();
  device.network.isRefusingSockets = true;
  device.network.socket.emitClose(1006);
  return device;
}

test('passes the access token as a subprotocol, not in the URL', async () => {
  const { network, session } = await createSignedInDevice();

  expect(network.socket).toMatchObject({
    url: 'wss://chalkline.test/ws',
    protocols: ['bearer', await session.tokenManager.getAccessToken()],
  });
});

test('keeps a socket that answers a ping every 25 seconds', async () => {
  const { network } = await createSignedInDevice();

  await advanceTime(100 * SECOND_MS);

  expect(network.sockets).toHaveLength(1);
  expect(network.socket.sentFrames).toEqual(Array(5).fill({ type: 'ping' }));
});

test('replaces a half-open socket', async () => {
  const { network } = await createSignedInDevice();
  network.socket.isHalfOpen = true;

  await advanceTime(PING_INTERVAL_MS + PONG_TIMEOUT_MS + SECOND_MS);

  expect(network.sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test('doubles the delay between reconnections up to 30 seconds', async () => {
  const { network } = await createDeviceWithRefusedSocket();

  for (const [index, delaySeconds] of [1, 2, 4, 8, 16, 30, 30].entries()) {
    await advanceTime(delaySeconds * SECOND_MS);
    expect(network.sockets).toHaveLength(index + 2);
  }
});

test.each(['foreground', 'connectivity'] as const)(
  'a change of %s reconnects at once',
  async (source) => {
    const { network, services, session } = await createDeviceWithRefusedSocket();
    await advanceTime(MINUTE_MS);
    network.isRefusingSockets = false;

    services[source].setValue(true);
    await flushTasks();

    expect(session.stores.syncStatus.getState().isSocketOpen).toBe(true);
  },
);

test('overlapping reconnections leave one socket open', async () => {
  const device = await createSignedInDevice();

  device.services.foreground.setValue(true);
  await device.goOnline();

  expect(device.network.sockets.filter(({ isClosed }) => !isClosed)).toHaveLength(1);
});

test('reconnects with a new token after close code 4401', async () => {
  const { network } = await createSignedInDevice();
  const expiredSocket = network.socket;

  expiredSocket.emitClose(4401);
  await advanceTime(SECOND_MS);

  expect(network.socket.protocols).not.toEqual(expiredSocket.protocols);
});
