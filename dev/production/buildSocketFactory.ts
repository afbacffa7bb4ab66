import WebSocket from 'ws';

import { ApiError } from '@/api/errors';
import type { SocketFactory } from '@/services/types';

/** Sockets for Node. `onError` receives an `ApiError` when the server refuses the handshake. */
export function buildSocketFactory(onError: (error: Error) => void = () => {}): SocketFactory {
  return (url, protocols, listeners) => {
    const webSocket = new WebSocket(url, protocols);
    webSocket.on('open', listeners.onOpen);
    webSocket.on('message', (data) => listeners.onMessage(String(data)));
    webSocket.on('close', listeners.onClose);
    webSocket.on('error', onError);
    webSocket.on('unexpected-response', (_, response) => {
      onError(new ApiError(Number(response.statusCode)));
      webSocket.terminate();
    });
    return {
      send: (data) => webSocket.send(data),
      close: () => {
        ['open', 'message', 'close'].forEach((event) => webSocket.removeAllListeners(event));
        webSocket.terminate();
      },
    };
  };
}
