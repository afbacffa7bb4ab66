import path from 'node:path';

import { ManagedProcess } from '@dev/production/ManagedProcess';
import {
  allocateAddresses,
  ApiProcess,
  buildProductionEnvironment,
  createOutputDirectory,
  getRedisUrl,
} from '@dev/production/productionBackend';
import {
  buildBackendEnvironment,
  LOOPBACK_HOST,
  PREPARE_DATABASE_COMMAND,
} from '@dev/scripts/backend';
import { PYTHON_PATH } from '@dev/scripts/paths';
import { type Command, runOrExit } from '@dev/scripts/processes';

import { DATABASE_URL, resolveDatabaseAddress } from './database';
import { FakeSmtpServer } from './FakeSmtpServer';
import { TcpProxy } from './TcpProxy';

const REDIS_URL = getRedisUrl(14);
const DEFAULT_REDIS_PORT = 6379;

/** Two API processes, a worker and beat, with a proxy in front of each service that they use. */
export interface Deployment {
  apiProcesses: [ApiProcess, ApiProcess];
  worker: ManagedProcess;
  databaseProxy: TcpProxy;
  redisProxy: TcpProxy;
  smtpProxy: TcpProxy;
  smtpServer: FakeSmtpServer;
  /** Restores every connection, and starts every process that is not running. */
  restoreServices: () => Promise<void>;
  close: () => Promise<void>;
}

function routeThroughProxy(serviceUrl: string, proxy: TcpProxy): string {
  const url = new URL(serviceUrl);
  url.hostname = LOOPBACK_HOST;
  url.port = String(proxy.port);
  return url.href;
}

/** Creates an empty database and the proxies. `restoreServices` starts the processes. */
export async function createDeployment(): Promise<Deployment> {
  const dataDirectory = await createOutputDirectory('faults');
  const getOutputPath = (fileName: string): string => path.join(dataDirectory, fileName);
  const addresses = await Promise.all([allocateAddresses(), allocateAddresses()]);
  runOrExit([...PREPARE_DATABASE_COMMAND, '--drop-existing'], {
    ...buildBackendEnvironment(addresses[0]),
    DATABASE_URL,
  });

  const { hostname, port } = new URL(REDIS_URL);
  const smtpServer = new FakeSmtpServer();
  const proxies = {
    databaseProxy: await TcpProxy.start(await resolveDatabaseAddress()),
    redisProxy: await TcpProxy.start({ host: hostname, port: Number(port) || DEFAULT_REDIS_PORT }),
    smtpProxy: await TcpProxy.start({ host: LOOPBACK_HOST, port: await smtpServer.start() }),
  };

  const environment = {
    ...buildProductionEnvironment({
      addresses: addresses[0],
      databaseUrl: routeThroughProxy(DATABASE_URL, proxies.databaseProxy),
      redisUrl: routeThroughProxy(REDIS_URL, proxies.redisProxy),
      emailUrl: `smtp://${LOOPBACK_HOST}:${proxies.smtpProxy.port}`,
      dataDirectory,
    }),
    // The defaults would make a test wait for minutes.
    TASK_RETRY_SECONDS: '2',
    PREVIEW_RETRY_SECONDS: '10',
  };

  function createCeleryProcess(name: string, ...options: string[]): ManagedProcess {
    const command: Command = [PYTHON_PATH, '-m', 'celery', '--app=config', name, ...options];
    return new ManagedProcess(command, environment, getOutputPath(`${name}.log`));
  }
  const worker = createCeleryProcess('worker', '--concurrency=2');
  const beat = createCeleryProcess('beat', `--schedule=${getOutputPath('beat-schedule')}`);
  const apiProcesses: Deployment['apiProcesses'] = [
    new ApiProcess(addresses[0], environment, getOutputPath('api-1.log')),
    new ApiProcess(addresses[1], environment, getOutputPath('api-2.log')),
  ];
  const processes = [...apiProcesses, worker, beat];

  return {
    ...proxies,
    apiProcesses,
    worker,
    smtpServer,
    restoreServices: async () => {
      Object.values(proxies).forEach((proxy) => proxy.restoreConnections());
      await Promise.all(processes.map((child) => child.start()));
    },
    close: async () => {
      await Promise.all(processes.map((child) => child.kill()));
      Object.values(proxies).forEach((proxy) => proxy.close());
      smtpServer.close();
    },
  };
}
