import { createErrorResponse } from '@dev/fakes/routes';
import { CLIENT, OWNER, PROJECT_ID } from '@dev/testing/builders';
import { createSignedInDevice, type TestDevice } from '@dev/testing/TestDevice';
import { advanceTime, flushTasks, MINUTE_MS } from '@dev/testing/time';

let device: TestDevice;

function getAuthState() {
  return device.sessionManager.store.getState();
}

async function signOut() {
  await device.sessionManager.signOut();
  await flushTasks();
}

beforeEach(async () => {
  device = await createSignedInDevice();
});

test('only the refresh token is stored, and only in secure storage', () => {
  const { secureStorage, keyValueStorage } = device.services;

  expect([...secureStorage.items.values()]).toEqual([...device.server.refreshTokens.keys()]);
  expect([...keyValueStorage.items.values()].join()).not.toMatch(/(access|refresh)-\d/);
});

test('a profile change from another device is kept for the next launch', async () => {
  device.server.setRoute('GET /me', () => ({ ...OWNER, displayName: 'Alex Moreno' }));
  await device.goOnline();

  await device.restartOffline();

  expect(device.session.stores.user.getState().displayName).toBe('Alex Moreno');
});

test('a corrupt stored profile requires a new sign-in and keeps the outbox', async () => {
  device.captureCrashReports();
  await device.storeEveryKindOfData();
  await device.services.keyValueStorage.setItem('v1/activeUser', '{"id":"own');

  await device.restartApp();
  expect(getAuthState().session).toBeNull();

  await device.signIn();
  expect(device.getOutboxItems()).toHaveLength(1);
});

describe('the user stays signed in, with all data,', () => {
  test.each<[string, () => Response | Promise<Response>]>([
    ['a timeout', () => new Promise(() => {})],
    ['status 429', () => createErrorResponse({ status: 429 })],
    ['status 502', () => createErrorResponse({ status: 502 })],
    ['an HTML page', () => new Response('<h1>Wi-Fi sign-in</h1>')],
  ])('when a refresh ends in %s', async (_, createResponse) => {
    await device.storeEveryKindOfData();
    const storageBefore = device.dumpStorage();
    device.server.accessTokens.clear();
    device.network.interceptRequests('POST /auth/refresh', createResponse);

    await device.goOnline();
    await advanceTime(2 * MINUTE_MS);

    expect(getAuthState().session).not.toBeNull();
    expect(device.dumpStorage()).toBe(storageBefore);
  });

  test('when the keychain is locked at launch', async () => {
    jest
      .spyOn(device.services.secureStorage, 'getItem')
      .mockRejectedValueOnce(new Error('keychain is locked'));

    await device.restartApp();
    await advanceTime(MINUTE_MS);

    expect(device.session.stores.syncStatus.getState().reachability).toBe('reachable');
  });
});

describe('when the server refuses the refresh token', () => {
  beforeEach(async () => {
    await device.storeEveryKindOfData();
    await device.expireSession();
    device.network.clearRequests();
  });

  test('the user is signed out and the cache is erased', () => {
    expect(getAuthState()).toMatchObject({ session: null, hasSessionExpired: true });
    expect(device.dumpStorage()).not.toContain('/cache/');
  });

  test('the same user gets the draft back, and the outbox is sent', async () => {
    await device.restartApp();

    await device.signIn(OWNER);

    expect(device.session.stores.drafts.getEntry(PROJECT_ID)).toEqual({ text: 'Almost done' });
    expect(device.network.getRequests('POST /projects/{projectId}/documents')).toHaveLength(1);
  });

  test("another user's sign-in erases the outbox and drafts", async () => {
    await device.signIn(CLIENT);

    expect(device.dumpStorage()).not.toContain(`users/${OWNER.id}`);
    expect(device.network.getRequests('POST /projects/{projectId}/documents')).toEqual([]);
  });
});

describe('signing out', () => {
  test('works offline and leaves nothing on the device', async () => {
    await device.storeEveryKindOfData();
    await device.sessionManager.setPendingInvite({ code: 'K7M4QX' });
    const deleteTemporaryFiles = jest.spyOn(device.services.fileStore, 'deleteTemporaryFiles');

    await signOut();

    expect(device.dumpStorage()).toBe('');
    expect(deleteTemporaryFiles).toHaveBeenCalled();
  });

  test('ends the device session and the push registration', async () => {
    await device.services.pushGateway.register('device-token', 'ios');

    await signOut();

    expect(device.network.getRequests('POST /auth/sign-out')).toHaveLength(1);
    expect(device.services.pushGateway.deviceToken).toBeNull();
  });

  test('stores no response that arrives afterwards', async () => {
    const deliverResponses = device.network.delayResponses('*');
    device.network.isDroppingEvents = true;
    await device.sendText('On my way');
    await device.goOnline();
    await signOut();

    deliverResponses();
    await flushTasks();

    expect(device.dumpStorage()).toBe('');
  });

  test('leaves no timer, socket or subscription', async () => {
    device.network.failRequests('POST /projects/{projectId}/messages', { status: 500 });
    await device.sendText('On my way');
    device.project.publishEvent({ type: 'typing', projectId: PROJECT_ID, userId: CLIENT.id });
    await signOut();
    device.network.clearRequests();

    device.services.foreground.setValue(true);
    await device.goOnline();

    expect(jest.getTimerCount()).toBe(0);
    expect(device.network.socket.isClosed).toBe(true);
    expect(device.network.getRequests('*')).toEqual([]);
  });

  test.each(['getItem', 'removeItem'] as const)(
    'completes when %s of the keychain fails',
    async (method) => {
      const reportError = device.captureCrashReports();
      jest
        .spyOn(device.services.secureStorage, method)
        .mockRejectedValue(new Error('keychain is unreadable'));

      await signOut();

      expect(getAuthState().session).toBeNull();
      expect(device.services.keyValueStorage.items.size).toBe(0);
      expect(reportError).toHaveBeenCalledTimes(1);
    },
  );

  test('is completed by the next launch when the app is killed halfway', async () => {
    await device.storeEveryKindOfData();
    jest
      .spyOn(device.services.keyValueStorage, 'multiRemove')
      .mockReturnValueOnce(new Promise(() => {}));
    void device.sessionManager.signOut();
    await flushTasks();

    await device.restartApp();

    expect(device.dumpStorage()).toBe('');
  });
});
