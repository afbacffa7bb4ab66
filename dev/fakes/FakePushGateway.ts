import { Emitter } from '@/lib/Emitter';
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
  private readonly notificationReceived = new Emitter<PushNotification>();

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
    return this.notificationReceived.subscribe(listener);
  }

  emitNotification(notification: PushNotification): void {
    this.logMessage(`FakePushGateway: emitted a notification, projectId=${notification.projectId}`);
    this.notificationReceived.emit(notification);
  }
}
