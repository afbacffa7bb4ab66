/** The addresses and directories of the servers that playwright.config.ts starts. */
import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import {
  type BackendAddresses,
  buildBackendEnvironment,
  getDatabaseUrl,
  LOAD_DEMO_COMMAND,
  LOOPBACK_HOST,
} from '@dev/scripts/backend';
import { ROOT_DIRECTORY } from '@dev/scripts/paths';
import type { Environment } from '@dev/scripts/processes';

export const BACKEND_ADDRESSES: BackendAddresses = {
  bindHost: LOOPBACK_HOST,
  publicHost: LOOPBACK_HOST,
  apiPort: 8200,
  measurementPort: 8201,
};
export const APP_PORT = 8202;

export const API_URL = `http://${LOOPBACK_HOST}:${BACKEND_ADDRESSES.apiPort}`;
export const MEASUREMENT_URL = `http://${LOOPBACK_HOST}:${BACKEND_ADDRESSES.measurementPort}`;
export const APP_URL = `http://${LOOPBACK_HOST}:${APP_PORT}`;

export const WEB_EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/web');
// Playwright empties test-results before each run.
export const EMAIL_DIRECTORY = path.join(ROOT_DIRECTORY, 'test-results/emails');
const MEDIA_DIRECTORY = path.join(ROOT_DIRECTORY, 'test-results/media');

const RAISED_RATE = '100000/1h';

export const BACKEND_ENVIRONMENT: Environment = {
  ...buildBackendEnvironment(BACKEND_ADDRESSES),
  DATABASE_URL: getDatabaseUrl('e2e'),
  EMAIL_URL: `filemail:///${EMAIL_DIRECTORY}`,
  MEDIA_ROOT: MEDIA_DIRECTORY,
  // All tests share one IP address. Limits per account keep their defaults, so they can be tested.
  RATE_LIMIT_SIGN_UPS_PER_IP: RAISED_RATE,
  RATE_LIMIT_SIGN_IN_FAILURES_PER_IP: RAISED_RATE,
  RATE_LIMIT_PASSWORD_RESETS_PER_IP: RAISED_RATE,
  RATE_LIMIT_INVITE_CODE_FAILURES_PER_IP: RAISED_RATE,
  RATE_LIMIT_INVITE_CODE_FAILURES_PER_SERVER: RAISED_RATE,
};

/** Loads the demo of `npm run dev`, unless it is already loaded. Logins: dev/demo/logins.json. */
export async function loadDemoData(): Promise<void> {
  const [executable, ...args] = LOAD_DEMO_COMMAND;
  await promisify(execFile)(executable, args, { env: { ...process.env, ...BACKEND_ENVIRONMENT } });
}
