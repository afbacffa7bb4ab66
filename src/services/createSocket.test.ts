import { createSocket } from './createSocket';

class FakeWebSocket {
  static readonly OPEN = 1;
  static lastInstance: FakeWebSocket;
  readyState = 0;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn();

  constructor(
    readonly url: string,
    readonly protocols: string[],
  ) {
    FakeWebSocket.lastInstance = this;
  }
}
Object.assign(globalThis, { WebSocket: FakeWebSocket });

function createTestSocket() {
  const listeners = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const socket = createSocket('wss://chalkline.test/ws', ['bearer', 'token'], listeners);
  return { socket, listeners, webSocket: FakeWebSocket.lastInstance };
}

test('connects with the subprotocols', () => {
  const { webSocket } = createTestSocket();

  expect(webSocket).toMatchObject({
    url: 'wss://chalkline.test/ws',
    protocols: ['bearer', 'token'],
  });
});

test('forwards events to the listeners', () => {
  const { listeners, webSocket } = createTestSocket();

  webSocket.onopen?.();
  webSocket.onmessage?.({ data: 'pong' });
  webSocket.onclose?.({ code: 4401 });

  expect(listeners.onOpen).toHaveBeenCalled();
  expect(listeners.onMessage).toHaveBeenCalledWith('pong');
  expect(listeners.onClose).toHaveBeenCalledWith(4401);
});

test('sends only while the connection is open', () => {
  const { socket, webSocket } = createTestSocket();

  socket.send('first');
  webSocket.readyState = FakeWebSocket.OPEN;
  socket.send('second');

  expect(webSocket.send.mock.calls).toEqual([['second']]);
});

test('calls no listener after close', () => {
  const { socket, listeners, webSocket } = createTestSocket();

  socket.close();
  webSocket.onmessage?.({ data: 'pong' });
  webSocket.onclose?.({ code: 1000 });

  expect(webSocket.close).toHaveBeenCalled();
  expect(listeners.onMessage).not.toHaveBeenCalled();
  expect(listeners.onClose).not.toHaveBeenCalled();
});
