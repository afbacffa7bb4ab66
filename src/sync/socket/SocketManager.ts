import type { ServerEvent } from '@/api/types';
import { onAbort } from '@/lib/async';
import { getBackoffMs } from '@/lib/backoff';
import { Emitter } from '@/lib/Emitter';

import type { SyncContext } from '../context';
import { type ClientFrame, SocketConnection } from './SocketConnection';

const CLOSE_CODE_UNAUTHORIZED = 4401;

/** Keeps one socket open for the session, reconnecting with backoff. */
export class SocketManager {
  readonly eventReceived = new Emitter<ServerEvent>();

  private connection: SocketConnection | undefined;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly context: SyncContext) {
    onAbort(context.signal, () => this.closeSocket());
  }

  /** Replaces the socket at once, since one that outlived a suspension or a network is unreliable. */
  restartSocket(): void {
    this.failureCount = 0;
    void this.openSocket();
  }

  /** Drops `frame` while the socket is down. */
  sendFrame(frame: ClientFrame): void {
    if (this.context.stores.syncStatus.getState().isSocketOpen) this.connection?.sendFrame(frame);
  }

  private async openSocket(): Promise<void> {
    const { services, stores, tokenManager, signal, handleBackgroundError } = this.context;
    try {
      const accessToken = await tokenManager.getAccessToken();
      this.closeSocket();
      if (signal.aborted) return;
      this.connection = new SocketConnection({
        createSocket: services.createSocket,
        url: `${services.apiUrl.replace(/^http/, 'ws')}/ws`,
        accessToken,
        onPong: () => {
          this.failureCount = 0;
          stores.syncStatus.setState({ isSocketOpen: true });
        },
        onEvent: (event) => this.eventReceived.emit(event),
        onClose: (code) => {
          if (code === CLOSE_CODE_UNAUTHORIZED) tokenManager.discardAccessToken(accessToken);
          this.scheduleReconnect();
        },
      });
    } catch (error) {
      handleBackgroundError(error);
      this.scheduleReconnect();
    }
  }

  private scheduleReconnect(): void {
    this.closeSocket();
    if (this.context.signal.aborted) return;
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(() => this.openSocket(), getBackoffMs(this.failureCount));
  }

  private closeSocket(): void {
    clearTimeout(this.reconnectTimer);
    this.connection?.close();
    this.connection = undefined;
    this.context.stores.syncStatus.setState({ isSocketOpen: false });
  }
}
