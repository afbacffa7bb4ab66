import type {
  DeviceToken,
  PlatformCredential,
  PlatformSignIn,
  PushNotification,
} from '@/services/types';

export type Permission = 'camera' | 'photos' | 'notifications';

/** Available on a phone too, in the console of React Native DevTools. */
export interface PushControls {
  emitPush(notification: PushNotification): void;
  getRegisteredDeviceToken(): DeviceToken | null;
}

export interface BrowserControls {
  /** Every permission is granted again after a reload. */
  setPermission(permission: Permission, status: 'granted' | 'denied'): void;
  /** Simulates a tap on a system notification. */
  tapNotification(projectId: string): void;
  /** Simulates a link, such as `chalkline://invite/{token}`, that opens the running app. */
  emitIncomingUrl(url: string): void;
  getOpenedUrls(): string[];
  getSettingsOpenCount(): number;
  getCopiedTexts(): string[];
  getSharedTexts(): string[];
}

/** The global `chalklineDev`, which controls the stand-ins from a console or from Playwright. */
export type ChalklineDev = PushControls & BrowserControls;

declare global {
  var chalklineDev: ChalklineDev;
}

/** Platform sign-in is offered when this localStorage key holds a `PlatformSignInSetting` as JSON. */
export const PLATFORM_SIGN_IN_KEY = 'chalklineDev.platformSignIn';

export interface PlatformSignInSetting {
  provider: PlatformSignIn['provider'];
  credential: PlatformCredential | null;
}
