import { onAbort } from '@/lib/async';
import type { Fetch, SocketFactory, Unsubscribe } from '@/services/types';

import { FakeBooleanSource } from './FakeBooleanSource';
import type { FakeServer } from './FakeServer';
import { FakeSocket } from './FakeSocket';
import {
  createErrorResponse,
  type Failure,
  type FakeRequest,
  matchRoute,
  type Route,
} from './routes';

const CLOSE_CODE_ABNORMAL = 1006;
const CLOSE_CODE_UNAUTHORIZED = 4401;

/** `*` selects every route. */
type RouteFilter = Route | '*';
type Interceptor = (forwardRequest: () => Response) => Response | Promise<Response>;

function matchesRouteFilter(filter: RouteFilter, request: FakeRequest): boolean {
  return filter === '*' || matchRoute(filter, request) !== null;
}

/** One device's connection to `FakeServer`. Each fault lasts until its returned function is called. */
export class FakeNetwork {
  readonly connectivity = new FakeBooleanSource();
  readonly sockets: FakeSocket[] = [];
  isDroppingEvents = false;
  isRefusingSockets = false;

  private requests: FakeRequest[] = [];
  private readonly interceptors = new Map<RouteFilter, Interceptor>();
  private socketUserId: string | undefined;

  constructor(private readonly server: FakeServer) {
    server.eventSent.subscribe(({ userId, event }) => {
      if (userId === this.socketUserId && !this.isDroppingEvents) this.socket.emitFrame(event);
    });
  }

  /** The most recently created socket. */
  get socket(): FakeSocket {
    const socket = this.sockets.at(-1);
    if (!socket) throw new Error('no socket has been created');
    return socket;
  }

  readonly fetch: Fetch = async (url, { method = 'GET', headers, body, signal }) => {
    if (!this.connectivity.getValue()) throw new TypeError('network is offline');
    const request: FakeRequest = {
      method,
      url: new URL(url),
      accessToken: new Headers(headers).get('Authorization')?.replace('Bearer ', ''),
      body: body ? JSON.parse(String(body)) : undefined,
    };
    this.requests.push(request);
    return new Promise((resolve, reject) => {
      if (signal) onAbort(signal, () => reject(new Error('request was aborted')));
      this.routeRequest(request).then(resolve, reject);
    });
  };

  readonly createSocket: SocketFactory = (url, protocols, listeners) => {
    const socket = new FakeSocket(url, protocols, listeners);
    this.sockets.push(socket);
    this.socketUserId = this.server.accessTokens.get(protocols[1] ?? '')?.id;
    void Promise.resolve().then(() => this.finishHandshake(socket));
    return socket;
  };

  goOffline(): void {
    this.connectivity.setValue(false);
    this.sockets.at(-1)?.emitClose(CLOSE_CODE_ABNORMAL);
  }

  goOnline(): void {
    this.connectivity.setValue(true);
  }

  /** The requests made while online, since the last `clearRequests`. */
  getRequests(filter: RouteFilter): FakeRequest[] {
    return this.requests.filter((request) => matchesRouteFilter(filter, request));
  }

  getRequestBodies(route: Route): unknown[] {
    return this.getRequests(route).map((request) => request.body);
  }

  clearRequests(): void {
    this.requests = [];
  }

  interceptRequests(filter: RouteFilter, interceptor: Interceptor): Unsubscribe {
    this.interceptors.set(filter, interceptor);
    return () => this.interceptors.delete(filter);
  }

  failRequests(filter: RouteFilter, failure: Failure): Unsubscribe {
    return this.interceptRequests(filter, () => createErrorResponse(failure));
  }

  /** The requests never reach the server and never settle. */
  stallRequests(filter: RouteFilter): Unsubscribe {
    return this.interceptRequests(filter, () => new Promise(() => {}));
  }

  /** The server handles the requests, and then the connection breaks. */
  dropResponses(filter: RouteFilter): Unsubscribe {
    return this.interceptRequests(filter, (forwardRequest) => {
      forwardRequest();
      throw new TypeError('connection was reset');
    });
  }

  /** The server handles the requests at once, and the responses arrive when the fault ends. */
  delayResponses(filter: RouteFilter): Unsubscribe {
    const deliveries: (() => void)[] = [];
    const removeInterceptor = this.interceptRequests(filter, (forwardRequest) => {
      const response = forwardRequest();
      return new Promise((resolve) => deliveries.push(() => resolve(response)));
    });
    return () => {
      removeInterceptor();
      deliveries.forEach((deliverResponse) => deliverResponse());
    };
  }

  private async routeRequest(request: FakeRequest): Promise<Response> {
    const forwardRequest = (): Response => this.server.handleRequest(request);
    for (const [filter, interceptor] of this.interceptors) {
      if (matchesRouteFilter(filter, request)) return interceptor(forwardRequest);
    }
    return forwardRequest();
  }

  private finishHandshake(socket: FakeSocket): void {
    const isReachable = this.connectivity.getValue() && !this.isRefusingSockets;
    if (!isReachable) socket.emitClose(CLOSE_CODE_ABNORMAL);
    else if (!this.socketUserId) socket.emitClose(CLOSE_CODE_UNAUTHORIZED);
    else socket.emitOpen();
  }
}
