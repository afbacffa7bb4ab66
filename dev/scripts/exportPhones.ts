/** Exports the release bundles, and fails when one is too large or includes a module of dev/. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { buildExpoCommand, EXPO_ENVIRONMENT } from './expo';
import { ROOT_DIRECTORY } from './paths';
import { runOrExit } from './processes';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/phones');
const MAX_BUNDLE_BYTES = 6 * 1024 * 1024;

type ExportMetadata = { fileMetadata: Record<string, { bundle: string }> };
type SourceMap = { sources: string[] };

function readOutputJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundlePath));
  const { sources } = readOutputJson(`${bundlePath}.map`) as SourceMap;
  console.log(`${platform}: ${size} bytes, ${sources.length} modules`);

  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${devSources.join(', ')}`);
  }
  if (size > MAX_BUNDLE_BYTES) {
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
