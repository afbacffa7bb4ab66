import type { Socket, SocketListeners } from './types';

export function createSocket(url: string, protocols: string[], listeners: SocketListeners): Socket {
  const webSocket = new WebSocket(url, protocols);
  webSocket.onopen = () => listeners.onOpen();
  webSocket.onmessage = (event) => listeners.onMessage(String(event.data));
  // A `close` event follows every `error` event.
  webSocket.onclose = (event) => listeners.onClose(event.code);

  return {
    send(data) {
      // `send` throws while connecting. Only pings and typing events are sent; both may be lost.
      if (webSocket.readyState === WebSocket.OPEN) webSocket.send(data);
    },
    close() {
      webSocket.onopen = null;
      webSocket.onmessage = null;
      webSocket.onclose = null;
      webSocket.close();
    },
  };
}
