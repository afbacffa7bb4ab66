import type { Post } from '@/store/outboxItem';
import type { Route } from '@dev/fakes/routes';
import { buildMessage } from '@dev/testing/builders';
import { buildPickedFile } from '@dev/testing/documentBuilders';
import { createSignedInDevice, type TestDevice } from '@dev/testing/TestDevice';
import { advanceTime, flushTasks, MINUTE_MS, SECOND_MS } from '@dev/testing/time';

const TEXT_ROUTE = 'POST /projects/{projectId}/messages';
const UPLOAD_ROUTE = 'POST /projects/{projectId}/documents';

let device: TestDevice;

beforeEach(async () => {
  device = await createSignedInDevice();
});

describe('offline', () => {
  beforeEach(() => device.network.goOffline());

  test('time and restarts cost no attempt', async () => {
    await device.sendText('On my way');

    await advanceTime(10 * MINUTE_MS);
    await device.restartApp();

    expect(device.getOutboxItems()).toMatchObject([{ state: 'sending', attemptCount: 0 }]);
  });

  test('posts are sent once and in order on reconnection, whatever the clock did', async () => {
    for (const body of ['1', '2', '3']) {
      await device.sendText(body);
      jest.setSystemTime(Date.now() - 10 * MINUTE_MS);
    }
    await device.restartApp();

    await device.goOnline();

    expect(device.getMessageBodies()).toEqual(['1', '2', '3']);
    expect(device.network.getRequests(TEXT_ROUTE)).toHaveLength(3);
  });
});

describe('a lost response', () => {
  test.each<[Route, Post]>([
    [TEXT_ROUTE, { type: 'text', body: 'On my way' }],
    [UPLOAD_ROUTE, { type: 'upload', kind: 'plan', body: '', planName: 'Level 1' }],
    [
      'POST /projects/{projectId}/change-orders',
      { type: 'changeOrder', title: 'Trim', description: '', amount: '40.00', currency: 'USD' },
    ],
  ])('of %s is repeated unchanged and yields one message', async (route, post) => {
    device.network.isDroppingEvents = true;
    device.network.stallRequests('GET /projects/{projectId}/messages/changes');
    const endFault = device.network.dropResponses(route);
    await device.sendPost(post, post.type === 'upload' ? buildPickedFile() : undefined);
    endFault();

    await advanceTime(SECOND_MS);

    const [firstBody, ...laterBodies] = device.network.getRequestBodies(route);
    expect(laterBodies).toEqual([firstBody]);
    expect(device.getMessages()).toHaveLength(1);
    expect(device.getOutboxItems()).toEqual([]);
  });

  test.each([60, 500])('followed by %i messages leaves no pending copy', async (messageCount) => {
    device.network.isDroppingEvents = true;
    const endFault = device.network.dropResponses('*');
    await device.sendText('On my way');
    device.project.appendMessages(messageCount);
    endFault();

    await advanceTime(MINUTE_MS);

    expect(device.getOutboxItems()).toEqual([]);
    expect(device.getMessages()).toEqual(
      device.project.messages.slice(-device.getMessages().length),
    );
  });

  test('is not repeated when the event confirms the post', async () => {
    device.network.dropResponses(TEXT_ROUTE);

    await device.sendText('On my way');
    await advanceTime(MINUTE_MS);

    expect(device.network.getRequests(TEXT_ROUTE)).toHaveLength(1);
  });
});

describe('attempts', () => {
  test('the third failure marks the item as failed, also after a restart', async () => {
    device.network.failRequests(TEXT_ROUTE, { status: 500 });
    await device.sendText('On my way');

    await advanceTime(MINUTE_MS);
    await device.restartApp();

    expect(device.getOutboxItems()).toMatchObject([{ state: 'failed', failureCode: null }]);
    expect(device.network.getRequests(TEXT_ROUTE)).toHaveLength(3);
  });

  test.each([
    [409, 'project_archived'],
    [424, 'measurement_unreachable'],
  ] as const)('status %i fails the item at once with its reason', async (status, code) => {
    device.network.failRequests(TEXT_ROUTE, { status, code });

    await device.sendText('On my way');

    expect(device.getOutboxItems()).toMatchObject([{ state: 'failed', failureCode: code }]);
  });

  test('a gateway error pauses the queue until a sync succeeds', async () => {
    const endFault = device.network.failRequests('*', { status: 502 });
    await device.sendText('On my way');
    await advanceTime(5 * MINUTE_MS);
    expect(device.getOutboxItems()).toMatchObject([{ state: 'sending', attemptCount: 1 }]);

    endFault();
    await advanceTime(30 * SECOND_MS);
    expect(device.getMessageBodies()).toEqual(['On my way']);
  });

  test('a 429 costs no attempt and waits for Retry-After', async () => {
    device.network.failRequests(TEXT_ROUTE, { status: 429, headers: { 'Retry-After': '40' } });

    await device.sendText('On my way');
    await advanceTime(159 * SECOND_MS);

    expect(device.network.getRequests(TEXT_ROUTE)).toHaveLength(4);
    expect(device.getOutboxItems()).toMatchObject([{ state: 'sending', attemptCount: 0 }]);
  });

  test('a failed token refresh costs no attempt', async () => {
    device.network.failRequests('POST /auth/refresh', { status: 500 });

    await device.sendFile();
    await advanceTime(MINUTE_MS);

    expect(device.getOutboxItems()).toMatchObject([{ state: 'sending', attemptCount: 0 }]);
  });

  test('a success that does not confirm the item costs an attempt', async () => {
    const reportError = device.captureCrashReports();
    device.server.setRoute(TEXT_ROUTE, () => buildMessage({ clientTempId: null }));

    await device.sendText('On my way');
    await advanceTime(MINUTE_MS);

    expect(device.getOutboxItems()).toMatchObject([{ state: 'failed' }]);
    expect(reportError).toHaveBeenCalledTimes(3);
  });

  test('Retry grants three new attempts', async () => {
    device.network.failRequests(TEXT_ROUTE, { status: 400 });
    await device.sendText('On my way');
    device.network.failRequests(TEXT_ROUTE, { status: 500 });
    device.network.clearRequests();

    device.session.sync.outbox.retryItem(device.getOutboxItems()[0]!);
    await advanceTime(MINUTE_MS);

    expect(device.network.getRequests(TEXT_ROUTE)).toHaveLength(3);
  });
});

describe('blocking', () => {
  async function sendTextBehindFailure(status: number) {
    const endFault = device.network.failRequests(TEXT_ROUTE, { status });
    await device.sendText('1');
    endFault();
    await device.sendText('2');
    await advanceTime(SECOND_MS);
  }

  test('an item in backoff blocks those behind it', async () => {
    await sendTextBehindFailure(500);

    expect(device.getMessageBodies()).toEqual(['1', '2']);
  });

  test('a failed item blocks nothing', async () => {
    await sendTextBehindFailure(400);

    expect(device.getMessageBodies()).toEqual(['2']);
  });

  test('a stalled upload delays its own project only', async () => {
    const otherProject = device.addProject();
    await device.runFullSync();
    device.network.stallRequests(UPLOAD_ROUTE);
    await device.sendFile();

    await device.sendText('Same project');
    await device.sendText('Other project', otherProject.id);

    expect(device.network.getRequestBodies(TEXT_ROUTE)).toMatchObject([{ body: 'Other project' }]);
  });

  test('canceling an upload aborts it and releases the queue', async () => {
    device.network.stallRequests(UPLOAD_ROUTE);
    await device.sendFile();
    await device.sendText('On my way');

    device.session.sync.outbox.discardItem(device.getOutboxItems()[0]!);
    await flushTasks();

    expect(device.services.fileTransfer.lastUpload?.signal.aborted).toBe(true);
    expect(device.getMessageBodies()).toEqual(['On my way']);
  });
});
