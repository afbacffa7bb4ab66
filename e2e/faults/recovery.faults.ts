/** Each test injects one fault while three users are sending, then checks that nothing was lost. */
import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, describe, test } from 'node:test';

import { waitUntil } from '@dev/production/waitUntil';

import {
  assertEmailsSent,
  assertEventsDelivered,
  assertPostsStoredOnce,
  assertPreviewsReady,
  assertTimelineEqualsDatabase,
} from './assertions';
import { hasStartedPreview } from './database';
import { createDeployment, type Deployment } from './deployment';
import type { HeadlessApp } from './HeadlessApp';
import { startApps } from './startApps';
import { Workload } from './Workload';

let deployment: Deployment;
let owner: HeadlessApp;
let member: HeadlessApp;
let client: HeadlessApp;
let workload: Workload;

async function startSending(): Promise<void> {
  await workload.queueBatches();
  await workload.waitForFirstUpload();
}

function waitUntilUnreachable(app: HeadlessApp): Promise<void> {
  return waitUntil('a request has failed', () => app.syncStatus.reachability === 'unreachable');
}

async function assertNothingLost(): Promise<void> {
  await workload.waitForEmptyOutboxes();
  await assertPreviewsReady(owner.projectId);
  await assertEmailsSent(client, deployment.smtpServer);
  await Promise.all(workload.apps.map(assertTimelineEqualsDatabase));
  await assertPostsStoredOnce(owner.projectId, workload.texts);
  await Promise.all([assertEventsDelivered(owner, member), assertEventsDelivered(member, client)]);
  assert.deepEqual([...owner.defects, ...member.defects, ...client.defects], []);
}

void describe('nothing is lost', () => {
  before(async () => {
    deployment = await createDeployment();
  });
  beforeEach(async () => {
    await deployment.restoreServices();
    ({ owner, member, client } = await startApps(deployment));
    workload = new Workload([owner, member, client]);
  });
  afterEach(() => workload.apps.forEach((app) => app.close()));
  after(() => deployment.close());

  void test('when a server process is killed', async () => {
    await startSending();

    await deployment.apiProcesses[0].kill();
    await workload.queueBatches();
    await waitUntilUnreachable(owner);
    await waitUntil('the other process has taken its posts', () => member.outboxItems.length === 0);
    await deployment.restoreServices();

    await assertNothingLost();
  });

  void test('when the worker is killed', async () => {
    await startSending();
    await waitUntil('the worker has started a preview', () => hasStartedPreview(owner.projectId));

    await deployment.worker.kill();
    await workload.queueBatches();
    await workload.waitForEmptyOutboxes();
    await deployment.restoreServices();

    await assertNothingLost();
  });

  void test('when PostgreSQL is disconnected', async () => {
    await startSending();

    deployment.databaseProxy.cutConnections();
    await workload.queueBatches();
    await Promise.all(workload.apps.map(waitUntilUnreachable));
    await deployment.restoreServices();

    await assertNothingLost();
  });

  void test('when Redis is disconnected, and sending continues', async () => {
    await startSending();

    deployment.redisProxy.cutConnections();
    await workload.queueBatches();
    await workload.waitForEmptyOutboxes();
    await deployment.restoreServices();

    await assertNothingLost();
  });

  void test('when Redis is stalled, and sending continues', async () => {
    await startSending();

    deployment.redisProxy.stallConnections();
    await workload.queueBatches();
    await workload.waitForEmptyOutboxes();
    await deployment.restoreServices();

    await assertNothingLost();
  });

  void test('when SMTP is down, and sending continues', async () => {
    await startSending();

    deployment.smtpProxy.cutConnections();
    await workload.queueBatches();
    await workload.waitForEmptyOutboxes();
    await waitUntil('an e-mail has failed', () => deployment.smtpProxy.refusedConnectionCount > 0);
    await deployment.restoreServices();

    await assertNothingLost();
  });

  void test("when an app's connection is cut between a commit and its response", async () => {
    member.proxy.stallConnections(['response']);
    await startSending();
    await waitUntil("the member's first post is committed", () =>
      owner.messages.some(
        (message) => message.clientTempId === member.outboxItems[0]?.clientTempId,
      ),
    );

    member.proxy.cutConnections();
    await workload.queueBatches();
    await waitUntilUnreachable(member);
    await waitUntil('the owner has sent everything', () => owner.outboxItems.length === 0);
    member.proxy.restoreConnections();

    await assertNothingLost();
  });

  void test("when an app's connection is stalled beyond the request timeout", async () => {
    // Stalling first makes a text time out, after 20 s; an upload would take 60 s.
    member.proxy.stallConnections();
    await startSending();

    await workload.queueBatches();
    await waitUntilUnreachable(member);
    member.proxy.restoreConnections();

    await assertNothingLost();
  });

  void test('when an app is restarted', async () => {
    await startSending();

    await workload.queueBatches();
    await member.restart();

    await assertNothingLost();
  });
});
