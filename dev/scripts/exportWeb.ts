/** Exports the browser build that Playwright tests. */
import { buildExpoCommand, EXPO_ENVIRONMENT } from './expo';
import { runOrExit } from './processes';
import { API_URL, WEB_EXPORT_DIRECTORY } from '../../e2e/support/environment';

runOrExit(
  buildExpoCommand('export', '--platform', 'web', '--output-dir', WEB_EXPORT_DIRECTORY, 'dev'),
  {
    ...EXPO_ENVIRONMENT,
    EXPO_PUBLIC_API_URL: API_URL,
  },
);
