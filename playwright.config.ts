import { defineConfig } from '@playwright/test';
import which from 'which';

import {
  buildApiCommand,
  buildMeasurementCommand,
  getHealthUrl,
  LOOPBACK_HOST,
  PREPARE_DATABASE_COMMAND,
} from '@dev/scripts/backend';
import type { Command } from '@dev/scripts/processes';

import {
  APP_PORT,
  APP_URL,
  BACKEND_ADDRESSES,
  BACKEND_ENVIRONMENT,
  MEASUREMENT_URL,
  WEB_EXPORT_DIRECTORY,
} from './e2e/support/environment';

function formatShellScript(...commands: Command[]): string {
  return commands.map((command) => command.map((word) => `"${word}"`).join(' ')).join(' && ');
}

export default defineConfig({
  workers: 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: [
    {
      name: 'API',
      command: formatShellScript(
        [...PREPARE_DATABASE_COMMAND, '--drop-existing'],
        buildApiCommand(BACKEND_ADDRESSES),
      ),
      env: BACKEND_ENVIRONMENT,
      url: getHealthUrl(BACKEND_ADDRESSES),
    },
    {
      name: 'Measurement',
      command: formatShellScript(buildMeasurementCommand(BACKEND_ADDRESSES)),
      env: BACKEND_ENVIRONMENT,
      url: `${MEASUREMENT_URL}/control/stats`,
    },
    {
      name: 'App',
      command: `npx sirv "${WEB_EXPORT_DIRECTORY}" --single --quiet --host ${LOOPBACK_HOST} --port ${APP_PORT}`,
      url: APP_URL,
    },
  ],
});
