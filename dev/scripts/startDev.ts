/** Prepares the database and the demo, then runs the API, the measurement stand-in and Expo. */
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { lanNetwork } from 'lan-network';

import {
  type BackendAddresses,
  buildApiCommand,
  buildBackendEnvironment,
  buildMeasurementCommand,
  getHealthUrl,
  LOAD_DEMO_COMMAND,
  PREPARE_DATABASE_COMMAND,
} from './backend';
import { buildExpoCommand, EXPO_ENVIRONMENT } from './expo';
import { PYTHON_PATH, SERVER_DIRECTORY } from './paths';
import { ProcessGroup, runOrExit } from './processes';
import demoLogins from '../demo/logins.json';
import measurementCredentials from '../fake_measurement_provider/credentials.json';

const BIND_HOST = '0.0.0.0';
const API_PORT = 8000;
const MEASUREMENT_PORT = 8100;
const EXPO_PORT = 8081;
const POLL_INTERVAL_MS = 250;

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function requireServerPackages(): void {
  if (spawnSync(PYTHON_PATH, ['-c', 'import django']).status !== 0) {
    exitWithError("The server's packages are missing: run `poetry -C server install` (Poetry 2).");
  }
}

async function requireFreePort(port: number): Promise<void> {
  const server = createServer().listen(port, BIND_HOST);
  await once(server, 'listening').catch(() => exitWithError(`Port ${port} is already in use.`));
  await once(server.close(), 'close');
}

/** Names each Python package, because watching all of server/ would include its .venv. */
function getReloadArguments(): string[] {
  const packageDirectories = readdirSync(SERVER_DIRECTORY)
    .map((name) => path.join(SERVER_DIRECTORY, name))
    .filter((directory) => existsSync(path.join(directory, '__init__.py')));
  return ['--reload', ...packageDirectories.map((directory) => `--reload-dir=${directory}`)];
}

async function waitForResponse(url: string, processes: ProcessGroup): Promise<void> {
  while (processes.isRunning && !(await fetch(url).catch(() => null))) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}

function printLogins(title: string, password: string, descriptions: [string, string][]): void {
  console.log(`\n${title} (password: ${password})`);
  for (const [email, description] of descriptions) {
    console.log(`  ${email.padEnd(20)}${description}`);
  }
}

async function startDev(): Promise<void> {
  requireServerPackages();
  await Promise.all([API_PORT, MEASUREMENT_PORT, EXPO_PORT].map(requireFreePort));

  const addresses: BackendAddresses = {
    bindHost: BIND_HOST,
    publicHost: process.env.DEV_HOST ?? (await lanNetwork({ noDhcp: true })).address,
    apiPort: API_PORT,
    measurementPort: MEASUREMENT_PORT,
  };
  const environment = buildBackendEnvironment(addresses);
  runOrExit(PREPARE_DATABASE_COMMAND, environment);
  runOrExit(LOAD_DEMO_COMMAND, environment);

  const processes = new ProcessGroup();
  processes.startProcess([...buildApiCommand(addresses), ...getReloadArguments()], environment);
  processes.startProcess(buildMeasurementCommand(addresses), environment);
  await waitForResponse(getHealthUrl(addresses), processes);
  if (!processes.isRunning) return;

  console.log(`API: ${environment.PUBLIC_URL}`);
  printLogins(
    'Chalkline logins',
    demoLogins.password,
    Object.values(demoLogins.users).map((user) => [
      user.email,
      `${user.displayName}, ${user.role}`,
    ]),
  );
  printLogins('Measurement account logins', measurementCredentials.password, [
    [measurementCredentials.singleProjectEmail, 'one project'],
    [measurementCredentials.manyProjectsEmail, '250 projects\n'],
  ]);
  processes.startProcess(
    buildExpoCommand('start', `--port=${EXPO_PORT}`, 'dev'),
    { ...EXPO_ENVIRONMENT, REACT_NATIVE_PACKAGER_HOSTNAME: addresses.publicHost },
    'inherit',
  );
}

void startDev();
