import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';

import { listenOnLoopback } from '@dev/production/productionBackend';

type Direction = 'request' | 'response';

/** Forwards connections from a loopback port to `target`, until a test cuts or stalls them. */
export class TcpProxy {
  port = 0;
  refusedConnectionCount = 0;

  private readonly server = createServer({ noDelay: true }, (client) => this.acceptClient(client));
  private readonly sockets = new Set<Socket>();
  private readonly stalledOperations: (() => void)[] = [];
  private stalledDirections: Direction[] = [];
  private isCut = false;

  private constructor(private readonly target: NetConnectOpts) {}

  static async start(target: NetConnectOpts): Promise<TcpProxy> {
    const proxy = new TcpProxy(target);
    proxy.port = await listenOnLoopback(proxy.server);
    return proxy;
  }

  /** Closes every open connection, and each new one at once. */
  cutConnections(): void {
    this.isCut = true;
    this.sockets.forEach((socket) => socket.destroy());
  }

  /** Holds back bytes and closes alike. They arrive late, on `restoreConnections`. */
  stallConnections(directions: Direction[] = ['request', 'response']): void {
    this.stalledDirections = directions;
  }

  restoreConnections(): void {
    this.isCut = false;
    this.stalledDirections = [];
    this.stalledOperations.splice(0).forEach((operation) => operation());
  }

  close(): void {
    this.cutConnections();
    this.server.close();
  }

  private acceptClient(client: Socket): void {
    if (this.isCut) {
      this.refusedConnectionCount += 1;
      client.destroy();
      return;
    }
    const upstream = connect(this.target).setNoDelay();
    this.forwardSocket(client, upstream, 'request');
    this.forwardSocket(upstream, client, 'response');
  }

  private forwardSocket(source: Socket, destination: Socket, direction: Direction): void {
    const runOrStall = (operation: () => void): void => {
      if (this.stalledDirections.includes(direction)) this.stalledOperations.push(operation);
      else operation();
    };
    this.sockets.add(source);
    source.on('data', (chunk) => runOrStall(() => destination.write(chunk)));
    source.on('error', () => runOrStall(() => destination.destroy()));
    source.on('close', () => {
      this.sockets.delete(source);
      runOrStall(() => destination.end());
    });
  }
}
