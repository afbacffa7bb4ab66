import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  getLastNotificationResponse: jest.fn(),
  // The state of a fresh installation on Android 13.
  getPermissionsAsync: jest.fn(async () => ({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
}));

describe('requestDeviceToken', () => {
  const deniedPermission = { granted: false, canAskAgain: false } as NotificationPermissionsStatus;

  test('returns the token when the user grants permission', async () => {
    expect(await notifications.requestDeviceToken()).toEqual({
      token: 'device-token',
      platform: Platform.OS,
    });
  });

  test('returns null when the user denies permission', async () => {
    jest.mocked(requestPermissionsAsync).mockResolvedValueOnce(deniedPermission);

    expect(await notifications.requestDeviceToken()).toBeNull();
  });

  test('does not ask after a permanent denial', async () => {
    jest.mocked(getPermissionsAsync).mockResolvedValueOnce(deniedPermission);

    await notifications.requestDeviceToken();

    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('creates a channel on Android only', async () => {
    await notifications.requestDeviceToken();

    expect(setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});

describe('onOpen', () => {
  const listener = jest.fn();

  function buildResponse(data: Record<string, unknown>) {
    return {
      notification: { request: { identifier: 'n1', content: { data } } },
    } as NotificationResponse;
  }

  function emitResponse(response: NotificationResponse) {
    jest.mocked(addNotificationResponseReceivedListener).mock.lastCall![0](response);
  }

  test('reports the project of a tapped notification', () => {
    notifications.onOpen(listener);

    emitResponse(buildResponse({ projectId: 'p1' }));

    expect(listener).toHaveBeenCalledWith('p1');
  });

  test('consumes the tap that launched the app', () => {
    jest
      .mocked(getLastNotificationResponse)
      .mockReturnValueOnce(buildResponse({ projectId: 'p1' }));

    notifications.onOpen(listener);

    expect(listener).toHaveBeenCalledWith('p1');
    expect(clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('reports a tap once when it also arrives as an event', () => {
    const response = buildResponse({ projectId: 'p1' });
    jest.mocked(getLastNotificationResponse).mockReturnValueOnce(response);
    notifications.onOpen(listener);

    emitResponse(response);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('ignores a notification without projectId', () => {
    notifications.onOpen(listener);

    emitResponse(buildResponse({}));

    expect(listener).not.toHaveBeenCalled();
  });
});
