/** Reads the test database with psql, which bypasses both the proxy and the server's code. */
import { execFile } from 'node:child_process';
import type { NetConnectOpts } from 'node:net';
import { promisify } from 'node:util';

import type { Message } from '@/api/types';
import { getDatabaseUrl } from '@dev/scripts/backend';

export const DATABASE_URL = getDatabaseUrl('faults');

export type MessageRow = Pick<
  Message,
  'id' | 'sequence' | 'revision' | 'senderId' | 'clientTempId' | 'type'
> & {
  /** The title of a change order, and the body of any other message. */
  text: string;
  previewState: string | null;
};

async function runPsql(command: string): Promise<string> {
  const options = ['--no-psqlrc', '--no-align', '--tuples-only', `--command=${command}`];
  const { stdout } = await promisify(execFile)('psql', [...options, DATABASE_URL]);
  return stdout.trim();
}

/** The TCP address or Unix socket that `DATABASE_URL` resolves to. */
export async function resolveDatabaseAddress(): Promise<NetConnectOpts> {
  const [host, port] = await Promise.all([runPsql('\\echo :HOST'), runPsql('\\echo :PORT')]);
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port: Number(port) };
}

async function selectRows<Row>(query: string): Promise<Row[]> {
  return JSON.parse(await runPsql(`SELECT coalesce(json_agg(row), '[]') FROM (${query}) row`));
}

export function selectMessageRows(projectId: string): Promise<MessageRow[]> {
  return selectRows(`
    SELECT message.id, sequence, revision, sender_id AS "senderId", type,
      client_temp_id AS "clientTempId", coalesce(change_order.title, body) AS text,
      preview_state AS "previewState"
    FROM projects_message message
    LEFT JOIN projects_document document ON document.id = message.document_id
    LEFT JOIN projects_changeorder change_order ON change_order.id = message.change_order_id
    WHERE message.project_id = '${projectId}'
    ORDER BY sequence`);
}

/** The row that the database must hold if an app's copy of `message` is current. */
export function toMessageRow(message: Message): MessageRow {
  const { id, sequence, revision, senderId, clientTempId, type } = message;
  const text = message.changeOrder?.title ?? message.body;
  const previewState = message.document?.previewState ?? null;
  return { id, sequence, revision, senderId, clientTempId, type, text, previewState };
}

export async function hasStartedPreview(projectId: string): Promise<boolean> {
  const documents = await selectRows(`
    SELECT id FROM projects_document
    WHERE project_id = '${projectId}' AND preview_started_at IS NOT NULL`);
  return documents.length > 0;
}
