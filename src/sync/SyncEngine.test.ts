import fc from 'fast-check';

import type { ServerEvent } from '@/api/types';
import { OWNER, PROJECT_ID } from '@dev/testing/builders';
import { createSignedInDevice, type TestDevice } from '@dev/testing/TestDevice';
import { advanceTime, flushTasks, MINUTE_MS, SECOND_MS } from '@dev/testing/time';

const SEED = 20_250_115;
const RUN_COUNT = 60;

const REQUEST_FAULTS = [
  'none',
  'none',
  'dropRequest',
  'dropResponse',
  'repeatRequest',
  'delayResponse',
  'delayResponse',
] as const;

type RequestFault = (typeof REQUEST_FAULTS)[number];

interface Simulation {
  device: TestDevice;
  /** Every event that the server sent. One that no step delivers is lost. */
  events: ServerEvent[];
  responseDeliveries: (() => void)[];
  sentBodies: string[];
}

/** Counts from the end, so that a small `index` selects a recent item. */
function selectItem<Item>(items: Item[], index: number): Item | undefined {
  return items.at(-1 - (index % items.length));
}

const STEPS = {
  async sendText({ device, sentBodies }) {
    const body = `Own message ${sentBodies.length}`;
    sentBodies.push(body);
    await device.sendText(body);
  },
  postMessage: ({ device }) => device.project.appendMessage(),
  postAndDeleteMessage: ({ device: { project } }) =>
    project.deleteMessage(project.appendMessage().id),
  postManyMessages: ({ device }, index) => device.project.appendMessages(index % 2 ? 60 : 210),
  deleteMessage({ device }, index) {
    const otherMessages = device.project.messages.filter(({ senderId }) => senderId !== OWNER.id);
    const message = selectItem(otherMessages, index * index);
    if (message) device.project.deleteMessage(message.id);
  },
  deliverEvent({ device, events }, index) {
    const event = selectItem(events, index);
    if (event) device.network.socket.emitFrame(event);
  },
  deliverRecentEvents({ device, events }, index) {
    const recentEvents = events.slice(-1 - index);
    if (index % 2) recentEvents.reverse();
    recentEvents.forEach((event) => device.network.socket.emitFrame(event));
  },
  deliverResponse: ({ responseDeliveries }, index) => selectItem(responseDeliveries, index % 3)?.(),
  loadOlderPage({ device: { session } }) {
    session.sync.timelines
      .loadAdjacentPage(PROJECT_ID, 'older')
      .catch(session.handleBackgroundError);
  },
  toggleNetwork({ device: { network } }) {
    if (network.connectivity.getValue()) network.goOffline();
    else network.goOnline();
  },
  advanceClock: (_, index) => advanceTime(3 * index * SECOND_MS),
  restartApp: ({ device }) => device.restartApp(),
} satisfies Record<string, (simulation: Simulation, index: number) => unknown>;

/** Applies `faults` to the requests in turn, cyclically. */
function injectFaults({ device, responseDeliveries }: Simulation, faults: RequestFault[]) {
  let requestCount = 0;
  return device.network.interceptRequests('*', async (forwardRequest) => {
    const fault = faults[requestCount++ % faults.length];
    if (fault === 'dropRequest') throw new TypeError('request was dropped');
    if (fault === 'repeatRequest') forwardRequest();
    const response = forwardRequest();
    if (fault === 'dropResponse') throw new TypeError('response was dropped');
    if (fault === 'delayResponse') {
      await new Promise<void>((resolve) => responseDeliveries.push(resolve));
    }
    return response;
  });
}

async function createSimulation(): Promise<Simulation> {
  const device = await createSignedInDevice();
  const events: ServerEvent[] = [];
  device.network.isDroppingEvents = true;
  device.server.eventSent.subscribe(({ userId, event }) => {
    if (userId === OWNER.id) events.push(event);
  });
  return { device, events, responseDeliveries: [], sentBodies: [] };
}

/** The sequences of the messages that the timeline lacks although its range and revision cover them. */
function findMissedSequences({ session, project }: TestDevice): number[] {
  const { messages, revision, hasOlderMessages } = session.stores.timelines.getEntry(PROJECT_ID)!;
  const firstSequence = hasOlderMessages ? messages[0]!.sequence : 0;
  const heldRevisions = new Set(messages.map((message) => message.revision));
  return project.messages
    .filter((message) => message.sequence >= firstSequence && message.revision <= revision)
    .filter((message) => !heldRevisions.has(message.revision))
    .map((message) => message.sequence);
}

/** Does what a user would once the network is sound: waits, taps Retry and scrolls to the top. */
async function recoverFromFaults(device: TestDevice) {
  const { sync, stores } = device.session;
  await device.goOnline();
  await advanceTime(2 * MINUTE_MS);
  device.getOutboxItems().forEach((item) => item.state === 'failed' && sync.outbox.retryItem(item));
  await flushTasks();
  while (stores.timelines.getEntry(PROJECT_ID)?.hasOlderMessages) {
    await sync.timelines.loadAdjacentPage(PROJECT_ID, 'older');
  }
}

test("the timeline converges on the server's under drops, repeats, reordering and restarts", async () => {
  const stepNames = Object.keys(STEPS) as (keyof typeof STEPS)[];
  const property = fc.asyncProperty(
    fc.array(fc.tuple(fc.constantFrom(...stepNames), fc.nat(9)), { maxLength: 50, size: 'max' }),
    fc.array(fc.constantFrom(...REQUEST_FAULTS), { minLength: 1 }),
    async (steps, faults) => {
      const simulation = await createSimulation();
      const { device, sentBodies } = simulation;
      const endFaults = injectFaults(simulation, faults);
      for (const [stepName, index] of steps) {
        await STEPS[stepName](simulation, index);
        await flushTasks();
        expect(findMissedSequences(device)).toEqual([]);
      }
      endFaults();
      await recoverFromFaults(device);
      device.closeApp();

      const ownMessages = device.project.messages.filter(({ senderId }) => senderId === OWNER.id);
      expect(ownMessages.map(({ body }) => body).sort()).toEqual(sentBodies.sort());
      expect(device.getMessages()).toEqual(device.project.messages);
      expect(device.getOutboxItems()).toEqual([]);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
