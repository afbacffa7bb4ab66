import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { buildChangeOrder, PROJECT_ID } from '@dev/testing/builders';
import { createSignedInDevice, TestDevice } from '@dev/testing/TestDevice';
import { advanceTime, flushTasks, MINUTE_MS } from '@dev/testing/time';

const PAGE_ROUTE = 'GET /projects/{projectId}/messages';
const CHANGES_ROUTE = 'GET /projects/{projectId}/messages/changes';

async function createDeviceWithMessages(messageCount: number) {
  const device = new TestDevice();
  device.project.appendMessages(messageCount);
  await device.signIn();
  device.network.clearRequests();
  return device;
}

/** Posts `missedCount` messages whose events are lost, then one whose event arrives. */
async function postAfterGap({ network, project }: TestDevice, missedCount: number) {
  network.isDroppingEvents = true;
  project.appendMessages(missedCount);
  network.isDroppingEvents = false;
  project.appendMessage();
  await flushTasks();
}

describe('events', () => {
  test('consecutive messages are applied with no request', async () => {
    const device = await createSignedInDevice();

    device.project.appendMessages(3);
    await flushTasks();

    expect(device.getMessages()).toEqual(device.project.messages);
    expect(device.network.getRequests('*')).toEqual([]);
  });

  test('reordered messages are stored in server order', async () => {
    const device = await createSignedInDevice();
    device.network.isDroppingEvents = true;
    const messages = device.project.appendMessages(3);

    for (const index of [2, 0, 1]) device.network.socket.emitCreatedMessage(messages[index]!);
    await device.restartOffline();

    expect(device.getMessages()).toEqual(messages);
  });

  test.each([2, 120])('a gap of %i messages is filled by one request', async (missedCount) => {
    const device = await createSignedInDevice();

    await postAfterGap(device, missedCount);

    expect(device.getMessages()).toEqual(device.project.messages);
    expect(device.network.getRequests('*')).toHaveLength(1);
  });

  test('a gap of 500 messages replaces the timeline with the newest page', async () => {
    const device = await createDeviceWithMessages(5);

    await postAfterGap(device, 500);

    expect(device.session.stores.timelines.getEntry(PROJECT_ID)).toEqual({
      messages: device.project.messages.slice(-50),
      revision: 506,
      hasOlderMessages: true,
      hasNewerMessages: false,
    });
  });

  test('a lost last event is recovered by the next poll', async () => {
    const device = await createSignedInDevice();
    device.network.isDroppingEvents = true;
    const message = device.project.appendMessage();

    await advanceTime(MINUTE_MS);

    expect(device.getMessages()).toEqual([message]);
  });
});

describe('a change made while the device is offline', () => {
  test('erases a deleted text from storage, even when its creation is replayed', async () => {
    const device = await createSignedInDevice();
    const original = device.project.appendMessage({ body: 'Gate code 4471' });
    const quote = { ...original, title: '' };
    const reply = device.project.appendMessage({ replyTo: quote });
    await device.runFullSync();
    device.network.goOffline();

    device.project.deleteMessage(original.id);
    device.project.updateMessage(reply.id, { replyTo: { ...quote, body: '', deleted: true } });
    await device.goOnline();
    device.network.socket.emitCreatedMessage(original);

    expect(device.getMessages()[0]).toMatchObject({ deleted: true });
    expect(device.dumpStorage()).not.toContain('Gate code');
  });

  test('updates a cached change order', async () => {
    const device = await createSignedInDevice();
    const changeOrder = buildChangeOrder();
    const { id } = device.project.appendMessage({ type: 'changeOrder', changeOrder });
    device.network.goOffline();

    device.project.updateMessage(id, { changeOrder: { ...changeOrder, state: 'withdrawn' } });
    await device.goOnline();

    expect(device.getMessages()).toMatchObject([{ changeOrder: { state: 'withdrawn' } }]);
  });
});

describe('requests', () => {
  test('a page waits for the changes request in flight', async () => {
    const device = await createDeviceWithMessages(60);
    device.network.stallRequests(CHANGES_ROUTE);
    await postAfterGap(device, 1);

    const pageLoad = device.session.sync.timelines.loadAdjacentPage(PROJECT_ID, 'older');
    await flushTasks();
    expect(device.network.getRequests(PAGE_ROUTE)).toEqual([]);

    await advanceTime(REQUEST_TIMEOUT_MS);
    await pageLoad;
    expect(device.getMessageBodies()).toContain('Message 1');
  });

  test('a burst of events behind a gap queues one more changes request', async () => {
    const device = await createSignedInDevice();
    device.network.stallRequests(CHANGES_ROUTE);
    await postAfterGap(device, 1);

    device.project.appendMessages(20);
    device.network.failRequests(CHANGES_ROUTE, { status: 500 });
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(device.network.getRequests(CHANGES_ROUTE)).toHaveLength(2);
  });

  test('a response after its timeout is ignored', async () => {
    const device = await createSignedInDevice();
    const deliverResponses = device.network.delayResponses(CHANGES_ROUTE);
    await postAfterGap(device, 1);
    await advanceTime(REQUEST_TIMEOUT_MS);

    deliverResponses();
    await flushTasks();

    expect(device.getMessageBodies()).toEqual(['Message 2']);
  });

  test('a deletion that overtakes its page is fetched again', async () => {
    const device = await createDeviceWithMessages(60);
    const deliverResponses = device.network.delayResponses(PAGE_ROUTE);
    void device.session.sync.timelines.loadAdjacentPage(PROJECT_ID, 'older');
    await flushTasks();

    device.project.deleteMessage(device.project.messages[0]!.id);
    deliverResponses();
    await flushTasks();

    expect(device.getMessages()).toEqual(device.project.messages);
  });
});

describe('a jump timeline', () => {
  let device: TestDevice;
  const getJumpMessages = () => device.session.stores.jumpTimelines.getEntry(PROJECT_ID)?.messages;

  beforeEach(async () => {
    device = await createDeviceWithMessages(300);
    await device.session.sync.timelines.openJumpTimeline(PROJECT_ID, 26, device.session.signal);
  });

  test('is never stored', () => {
    expect(getJumpMessages()).toEqual(device.project.messages.slice(0, 50));
    expect(device.dumpStorage()).not.toContain('"Message 26"');
  });

  test('receives changes, but no message beyond its end', () => {
    device.project.deleteMessage(device.project.messages[0]!.id);
    device.project.appendMessage();

    expect(getJumpMessages()).toEqual(device.project.messages.slice(0, 50));
  });

  test('grows by newer pages', async () => {
    await device.session.sync.timelines.loadAdjacentPage(PROJECT_ID, 'newer');

    expect(getJumpMessages()).toEqual(device.project.messages.slice(0, 100));
  });

  test("that closes does not pass its queued page to the project's timeline", async () => {
    const { timelines } = device.session.sync;
    device.network.clearRequests();
    const pageLoad = timelines.loadAdjacentPage(PROJECT_ID, 'newer');

    timelines.closeJumpTimeline(PROJECT_ID);
    await pageLoad;

    expect(device.network.getRequests(PAGE_ROUTE)).toEqual([]);
  });
});
