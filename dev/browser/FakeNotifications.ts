import type { DeviceToken, Notifications, Unsubscribe } from '@/services/types';

import type { Permission } from './ChalklineDev';
import { createUuid } from './createUuid';

const DEVICE_TOKEN_KEY = 'chalklineDev.deviceToken';

export class FakeNotifications implements Notifications {
  private readonly listeners = new Set<(projectId: string) => void>();
  private pendingProjectId: string | null = null;

  constructor(private readonly deniedPermissions: ReadonlySet<Permission>) {}

  /** Each browser profile has one token, as each phone does. */
  async requestDeviceToken(): Promise<DeviceToken | null> {
    if (this.deniedPermissions.has('notifications')) return null;
    const token = localStorage.getItem(DEVICE_TOKEN_KEY) ?? `fake-${createUuid()}`;
    localStorage.setItem(DEVICE_TOKEN_KEY, token);
    return { token, platform: 'ios' };
  }

  onOpen(listener: (projectId: string) => void): Unsubscribe {
    this.listeners.add(listener);
    if (this.pendingProjectId !== null) this.tapNotification(this.pendingProjectId);
    return () => this.listeners.delete(listener);
  }

  /** A tap with no subscriber waits for the first one, as on a cold start. */
  tapNotification(projectId: string): void {
    this.pendingProjectId = this.listeners.size === 0 ? projectId : null;
    this.listeners.forEach((listener) => listener(projectId));
  }
}
