import type { Message, ServerFrame } from '@/api/types';
import type { Socket, SocketListeners } from '@/services/types';
import type { ClientFrame } from '@/sync/socket/SocketConnection';

/** An event emitter in place of a WebSocket. It answers pings as the server does. */
export class FakeSocket implements Socket {
  readonly sentFrames: ClientFrame[] = [];
  isClosed = false;
  /** A half-open socket delivers nothing and reports no error. */
  isHalfOpen = false;

  constructor(
    readonly url: string,
    readonly protocols: string[],
    private readonly listeners: SocketListeners,
  ) {}

  send(data: string): void {
    const frame: ClientFrame = JSON.parse(data);
    this.sentFrames.push(frame);
    if (frame.type === 'ping') this.emitFrame({ type: 'pong' });
  }

  close(): void {
    this.isClosed = true;
  }

  emitOpen(): void {
    if (!this.isClosed) this.listeners.onOpen();
  }

  emitFrame(frame: ServerFrame): void {
    if (!this.isClosed && !this.isHalfOpen) this.listeners.onMessage(JSON.stringify(frame));
  }

  emitCreatedMessage(message: Message): void {
    this.emitFrame({ type: 'message.created', projectId: message.projectId, message });
  }

  emitClose(code: number): void {
    if (!this.isClosed) this.listeners.onClose(code);
  }
}
