import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications } from './types';

/** Equals `defaultChannel` in app.config.ts. */
const CHANNEL_ID = 'messages';

export const notifications: Notifications = {
  async requestDeviceToken() {
    const platform = Platform.OS === 'android' ? 'android' : 'ios';
    if (platform === 'android') {
      // Android 13 shows the permission prompt only after a channel exists.
      await setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Project messages',
        importance: AndroidImportance.HIGH,
      });
    }
    if (!(await requestPermission())) return null;
    const { data: token } = await getDevicePushTokenAsync();
    return { token, platform };
  },

  onOpen(listener) {
    let lastNotificationId: string | undefined;

    function handleResponse(response: NotificationResponse): void {
      const { identifier, content } = response.notification.request;
      const projectId = content.data?.projectId;
      // Otherwise the next subscriber would receive this tap again.
      clearLastNotificationResponse();
      // The tap that launched the app can arrive both as the last response and as an event.
      if (identifier !== lastNotificationId && typeof projectId === 'string') {
        lastNotificationId = identifier;
        listener(projectId);
      }
    }

    const subscription = addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};

async function requestPermission(): Promise<boolean> {
  // `status` cannot decide this: Android reports 'denied' before the first prompt.
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted || !canAskAgain) return granted;
  return (await requestPermissionsAsync()).granted;
}
