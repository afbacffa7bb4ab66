/** The API and the measurement stand-in, as `npm run dev` and Playwright both run them. */
import { DEV_DIRECTORY, PYTHON_PATH, SERVER_DIRECTORY } from './paths';
import type { Command, Environment } from './processes';
import measurementCredentials from '../fake_measurement_provider/credentials.json';

export const LOOPBACK_HOST = '127.0.0.1';

export type BackendAddresses = {
  bindHost: string;
  /** The host in the URLs that the app opens. */
  publicHost: string;
  apiPort: number;
  measurementPort: number;
};

export const PREPARE_DATABASE_COMMAND = buildPythonCommand('scripts.prepare_database');
export const LOAD_DEMO_COMMAND = buildPythonCommand('demo');

export function buildBackendEnvironment(addresses: BackendAddresses): Environment {
  const measurementUrl = `http://${LOOPBACK_HOST}:${addresses.measurementPort}`;
  return {
    PYTHONPATH: `${SERVER_DIRECTORY}:${DEV_DIRECTORY}`,
    PYTHONUNBUFFERED: '1',
    DJANGO_SETTINGS_MODULE: 'config.settings.development',
    PUBLIC_URL: `http://${addresses.publicHost}:${addresses.apiPort}`,
    MEASUREMENT_AUTHORIZATION_URL: `${getPublicMeasurementUrl(addresses)}/oauth/authorize`,
    MEASUREMENT_TOKEN_URL: `${measurementUrl}/oauth/token`,
    MEASUREMENT_REVOCATION_URL: `${measurementUrl}/oauth/revoke`,
    MEASUREMENT_API_URL: `${measurementUrl}/api`,
    MEASUREMENT_CLIENT_ID: measurementCredentials.clientId,
    MEASUREMENT_CLIENT_SECRET: measurementCredentials.clientSecret,
  };
}

export function buildApiCommand({ bindHost, apiPort }: BackendAddresses): Command {
  return buildPythonCommand(
    'uvicorn',
    'config.asgi:application',
    `--host=${bindHost}`,
    `--port=${apiPort}`,
    '--lifespan=off',
    '--ws-max-size=4096',
    '--timeout-graceful-shutdown=2',
    '--log-level=warning',
  );
}

export function buildMeasurementCommand(addresses: BackendAddresses): Command {
  return buildPythonCommand(
    'fake_measurement_provider',
    `--host=${addresses.bindHost}`,
    `--port=${addresses.measurementPort}`,
    `--public-url=${getPublicMeasurementUrl(addresses)}`,
  );
}

/** The URL of a test database, named after the one in `DATABASE_URL`. */
export function getDatabaseUrl(nameSuffix: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///chalkline');
  url.pathname += `_${nameSuffix}`;
  return url.href;
}

export function getHealthUrl({ apiPort }: BackendAddresses): string {
  return `http://${LOOPBACK_HOST}:${apiPort}/api/v1/health`;
}

function getPublicMeasurementUrl({ publicHost, measurementPort }: BackendAddresses): string {
  return `http://${publicHost}:${measurementPort}`;
}

function buildPythonCommand(moduleName: string, ...args: string[]): Command {
  return [PYTHON_PATH, '-m', moduleName, ...args];
}
