/** The server under its production settings, as the fault tests and the benchmarks run it. */
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, rm } from 'node:fs/promises';
import { type AddressInfo, createServer, type Server } from 'node:net';
import path from 'node:path';

import {
  type BackendAddresses,
  buildApiCommand,
  buildBackendEnvironment,
  getHealthUrl,
  LOOPBACK_HOST,
} from '@dev/scripts/backend';
import { ROOT_DIRECTORY } from '@dev/scripts/paths';
import type { Environment } from '@dev/scripts/processes';

import { ManagedProcess } from './ManagedProcess';
import { waitUntil } from './waitUntil';

interface ProductionOptions {
  addresses: BackendAddresses;
  databaseUrl: string;
  redisUrl: string;
  emailUrl: string;
  /** Receives the media and the temporary files. */
  dataDirectory: string;
}

export function getRedisUrl(databaseNumber: number): string {
  return new URL(`/${databaseNumber}`, process.env.REDIS_URL ?? `redis://${LOOPBACK_HOST}`).href;
}

/** Creates an empty directory under dist/, which keeps the logs until the next run. */
export async function createOutputDirectory(name: string): Promise<string> {
  const directory = path.join(ROOT_DIRECTORY, 'dist', name);
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  return directory;
}

export function buildProductionEnvironment(options: ProductionOptions): Environment {
  return {
    ...buildBackendEnvironment(options.addresses),
    DJANGO_SETTINGS_MODULE: 'config.settings.production',
    SECRET_KEY: randomBytes(32).toString('hex'),
    MEASUREMENT_ENCRYPTION_KEYS: `${randomBytes(32).toString('base64url')}=`,
    DATABASE_URL: options.databaseUrl,
    REDIS_URL: options.redisUrl,
    EMAIL_URL: options.emailUrl,
    MEDIA_ROOT: path.join(options.dataDirectory, 'media'),
    TMPDIR: options.dataDirectory,
  };
}

/** Starts `server` on a free loopback port, and returns the port. */
export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return port;
}

export async function allocateAddresses(): Promise<BackendAddresses> {
  const [apiPort, measurementPort] = await Promise.all([findFreePort(), findFreePort()]);
  return { bindHost: LOOPBACK_HOST, publicHost: LOOPBACK_HOST, apiPort, measurementPort };
}

/** One uvicorn process. */
export class ApiProcess extends ManagedProcess {
  constructor(
    readonly addresses: BackendAddresses,
    environment: Environment,
    logPath: string,
  ) {
    super([...buildApiCommand(addresses), '--ws-per-message-deflate=false'], environment, logPath);
  }

  get url(): string {
    return `http://${LOOPBACK_HOST}:${this.addresses.apiPort}`;
  }

  override async start(): Promise<void> {
    await super.start();
    const healthUrl = getHealthUrl(this.addresses);
    await waitUntil(`${healthUrl} answers 200 (log: ${this.logPath})`, async () => {
      const response = await fetch(healthUrl).catch(() => null);
      return response?.status === 200;
    });
  }
}
