/** Generates the OpenAPI file and the app's types and limits. `--check` only compares them. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import openapiTS, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';
import { parse } from 'yaml';

import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';

type FieldLimits = { maxLength?: number; minLength?: number };
type Schema = { properties?: Record<string, FieldLimits> };

const HEADER = '// Generated from the server by `npm run generate:api`. Do not edit.\n\n';

function generateOpenApi(): string {
  return execFileSync(
    PYTHON_PATH,
    ['manage.py', 'spectacular', '--settings', 'config.settings.test', '--fail-on-warn'],
    { cwd: SERVER_DIRECTORY, encoding: 'utf8' },
  );
}

function generateLimits(openApi: string): string {
  const document = parse(openApi) as { components: { schemas: Record<string, Schema> } };
  const limits: Record<string, Record<string, FieldLimits>> = {};
  for (const [schemaName, schema] of Object.entries(document.components.schemas)) {
    for (const [fieldName, { maxLength, minLength }] of Object.entries(schema.properties ?? {})) {
      if (schemaName.endsWith('Request') && maxLength !== undefined) {
        limits[schemaName] = { ...limits[schemaName], [fieldName]: { maxLength, minLength } };
      }
    }
  }
  return `export const LIMITS = ${JSON.stringify(limits)} as const;`;
}

function emitFile(relativePath: string, content: string): void {
  const filePath = path.join(ROOT_DIRECTORY, relativePath);
  if (!process.argv.includes('--check')) {
    writeFileSync(filePath, content);
  } else if (readFileSync(filePath, 'utf8') !== content) {
    console.error(`${relativePath} is stale; run \`npm run generate:api\`.`);
    process.exitCode = 1;
  }
}

async function emitTypeScript(relativePath: string, source: string): Promise<void> {
  const filepath = path.join(ROOT_DIRECTORY, relativePath);
  const options = await resolveConfig(filepath);
  emitFile(relativePath, await format(HEADER + source, { ...options, filepath }));
}

async function generateApi(): Promise<void> {
  const openApi = generateOpenApi();
  const types = astToString(await openapiTS(openApi, { defaultNonNullable: false }));
  emitFile('server/openapi.yaml', openApi);
  await emitTypeScript('src/api/schema.d.ts', types);
  await emitTypeScript('src/api/limits.ts', generateLimits(openApi));
}

void generateApi();
