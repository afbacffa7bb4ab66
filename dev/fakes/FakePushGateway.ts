import type {
  DevicePlatform,
  DeviceToken,
  PushGateway,
  PushNotification,
  Unsubscribe,
} from '@/services/types';

/** Logs each call, and delivers the notifications that a developer or a test emits. */
export class FakePushGateway implements PushGateway {
  deviceToken: DeviceToken | null = null;
  private readonly listeners = new Set<(notification: PushNotification) => void>();

  constructor(private readonly logMessage: (message: string) => void = console.info) {}

  async register(token: string, platform: DevicePlatform): Promise<void> {
    this.deviceToken = { token, platform };
    this.logMessage(`FakePushGateway: registered a device token, platform=${platform}`);
  }

  async unregister(): Promise<void> {
    this.deviceToken = null;
    this.logMessage('FakePushGateway: unregistered the device token');
  }

  onReceive(listener: (notification: PushNotification) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitNotification(notification: PushNotification): void {
    this.logMessage(`FakePushGateway: emitted a notification, projectId=${notification.projectId}`);
    this.listeners.forEach((listener) => listener(notification));
  }
}
