/** Exports the release bundles, and fails when one is too large or includes a module of dev/. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildExpoCommand, EXPO_ENVIRONMENT } from './expo';
import { ROOT_DIRECTORY } from './paths';
import { runOrExit } from './processes';
import demoLogins from '../demo/logins.json';
import measurementCredentials from '../fake_measurement_provider/credentials.json';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/phones');
const MAX_BUNDLE_BYTES = 6_000_000;
// Source maps omit JSON modules, so those of dev/ are recognized by their content.
const DEV_PASSWORDS = [demoLogins.password, measurementCredentials.password];

type ExportMetadata = { fileMetadata: Record<string, { bundle: string }> };
type SourceMap = { sources: string[] };

function readOutputJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const bundle = readFileSync(path.join(OUTPUT_DIRECTORY, bundlePath));
  const { sources } = readOutputJson(`${bundlePath}.map`) as SourceMap;
  console.log(`${platform}: ${bundle.length} bytes, ${sources.length} modules`);

  const devContents = [
    ...sources.filter((source) => source.startsWith('/dev/')),
    ...DEV_PASSWORDS.filter((password) => bundle.includes(password)),
  ];
  if (devContents.length > 0) {
    throw new Error(`The ${platform} bundle includes content of dev/: ${devContents.join(', ')}`);
  }
  if (bundle.length > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
  }
}

const exportArguments = [
  '--platform=ios',
  '--platform=android',
  `--output-dir=${OUTPUT_DIRECTORY}`,
];
// The Hermes compiler has no build for Linux on Arm.
if (process.platform === 'linux' && process.arch === 'arm64') exportArguments.push('--no-bytecode');
runOrExit(buildExpoCommand('export', ...exportArguments, '--source-maps'), EXPO_ENVIRONMENT);

const { fileMetadata } = readOutputJson('metadata.json') as ExportMetadata;
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  checkBundle(platform, bundle);
}
