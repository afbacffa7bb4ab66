import assert from 'node:assert/strict';

import { waitUntil } from '@dev/production/waitUntil';

import { type MessageRow, selectMessageRows, toMessageRow } from './database';
import type { FakeSmtpServer } from './FakeSmtpServer';
import type { HeadlessApp } from './HeadlessApp';

export async function assertPostsStoredOnce(projectId: string, texts: string[]): Promise<void> {
  const posts = (await selectMessageRows(projectId)).filter(({ type }) => type !== 'system');
  assert.deepEqual(posts.map(({ text }) => text).toSorted(), texts.toSorted());
}

export async function assertPreviewsReady(projectId: string): Promise<void> {
  async function selectPreviewStates(): Promise<Set<string>> {
    const rows = await selectMessageRows(projectId);
    return new Set(rows.flatMap(({ previewState }) => previewState ?? []));
  }
  await waitUntil(
    'no preview is pending',
    async () => !(await selectPreviewStates()).has('pending'),
  );
  assert.deepEqual(await selectPreviewStates(), new Set(['ready']));
}

/** Each change order sends one e-mail, with a subject of its own, to the project's client. */
export async function assertEmailsSent(client: HeadlessApp, server: FakeSmtpServer): Promise<void> {
  const rows = await selectMessageRows(client.projectId);
  const expectedCount = rows.filter(({ type }) => type === 'changeOrder').length;
  await waitUntil(
    `the client has ${expectedCount} e-mails`,
    () => server.getSubjects(client.account.user.email).size === expectedCount,
  );
}

export async function assertTimelineEqualsDatabase(app: HeadlessApp): Promise<void> {
  let rows: MessageRow[] = [];
  // The rows are read each time, because a preview that was rendered twice adds a late revision.
  await waitUntil("the timeline is complete and at the database's revision", async () => {
    // An app that has missed more than 200 changes starts over from the newest page.
    if (app.timeline?.hasOlderMessages) await app.loadOlderPage();
    rows = await selectMessageRows(app.projectId);
    const revision = Math.max(...rows.map((row) => row.revision));
    return app.timeline?.revision === revision && !app.timeline.hasOlderMessages;
  });
  assert.deepEqual(app.messages.map(toMessageRow), rows);
}

/** Typing events are never stored, so unlike messages they cannot arrive by polling. */
export function assertEventsDelivered(sender: HeadlessApp, recipient: HeadlessApp): Promise<void> {
  const { projectId, session } = sender;
  return waitUntil('a typing event has arrived', () => {
    session.sync.typing.reportOwnTyping(projectId);
    const typingUserIds = recipient.session.stores.typingUserIds.getEntry(projectId) ?? [];
    return typingUserIds.includes(session.userId);
  });
}
