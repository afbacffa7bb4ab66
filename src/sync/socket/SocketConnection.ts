import type { ServerEvent, ServerFrame } from '@/api/types';
import type { Socket, SocketFactory } from '@/services/types';

// Below the 30 s after which many proxies and mobile networks drop an idle connection.
export const PING_INTERVAL_MS = 25_000;
// A phone reports no error on a half-open socket, so a missing pong is the only sign of one.
export const PONG_TIMEOUT_MS = 10_000;
const CLOSE_CODE_ABNORMAL = 1006;

export type ClientFrame = { type: 'ping' } | { type: 'typing'; projectId: string };

interface SocketConnectionOptions {
  createSocket: SocketFactory;
  url: string;
  accessToken: string;
  /** Called at each pong, which proves that the server accepted the token and subscribed. */
  onPong: () => void;
  onEvent: (event: ServerEvent) => void;
  onClose: (code: number) => void;
}

/** One WebSocket with its heartbeat. `SocketManager` decides when to open one. */
export class SocketConnection {
  private readonly socket: Socket;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: SocketConnectionOptions) {
    // The same timeout bounds the handshake.
    this.startPongTimeout();
    this.socket = options.createSocket(options.url, ['bearer', options.accessToken], {
      onOpen: () => this.sendPing(),
      onMessage: (data) => this.receiveFrame(JSON.parse(data)),
      onClose: (code) => this.handleClose(code),
    });
  }

  sendFrame(frame: ClientFrame): void {
    this.socket.send(JSON.stringify(frame));
  }

  /** Closes the socket without calling `onClose`. */
  close(): void {
    clearTimeout(this.timer);
    this.socket.close();
  }

  private sendPing(): void {
    this.startPongTimeout();
    this.sendFrame({ type: 'ping' });
  }

  private startPongTimeout(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.handleClose(CLOSE_CODE_ABNORMAL), PONG_TIMEOUT_MS);
  }

  private receiveFrame(frame: ServerFrame): void {
    if (frame.type !== 'pong') {
      this.options.onEvent(frame);
      return;
    }
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.sendPing(), PING_INTERVAL_MS);
    this.options.onPong();
  }

  private handleClose(code: number): void {
    this.close();
    this.options.onClose(code);
  }
}
