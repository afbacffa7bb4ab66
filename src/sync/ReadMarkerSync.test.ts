import { buildMembersQuery } from '@/api/queries';
import { selectActivities } from '@/store/projectActivity';
import { CLIENT, OWNER, PROJECT_ID } from '@dev/testing/builders';
import { createSignedInDevice, type TestDevice } from '@dev/testing/TestDevice';
import { flushTasks } from '@dev/testing/time';

const MARKER_ROUTE = 'PATCH /projects/{projectId}/membership';

let device: TestDevice;

function getUnreadCount() {
  return selectActivities(device.session.stores)[0]?.unreadCount;
}

async function markRead(sequence: number) {
  device.session.sync.readMarkers.markRead(PROJECT_ID, sequence);
  await flushTasks();
}

beforeEach(async () => {
  device = await createSignedInDevice();
  device.project.appendMessages(5);
});

test('the marker only moves forward', async () => {
  await markRead(4);
  await markRead(2);

  expect(getUnreadCount()).toBe(1);
  expect(device.network.getRequestBodies(MARKER_ROUTE)).toEqual([{ lastReadSequence: 4 }]);
});

test('a marker set offline survives a restart and is sent by the next sync', async () => {
  device.network.goOffline();
  await markRead(5);
  await device.restartApp();
  expect(getUnreadCount()).toBe(0);

  await device.goOnline();
  expect(device.network.getRequestBodies(MARKER_ROUTE)).toEqual([{ lastReadSequence: 5 }]);
});

test('markers set during a request are sent as one', async () => {
  const deliverResponses = device.network.delayResponses(MARKER_ROUTE);
  for (const sequence of [1, 2, 3]) await markRead(sequence);

  deliverResponses();
  await flushTasks();

  expect(device.network.getRequestBodies(MARKER_ROUTE)).toEqual([
    { lastReadSequence: 1 },
    { lastReadSequence: 3 },
  ]);
});

test('a slow acknowledgement does not undo a later change of the project', async () => {
  const deliverResponses = device.network.delayResponses(MARKER_ROUTE);
  await markRead(5);
  device.project.updateFields({ status: 'archived' });
  await flushTasks();

  deliverResponses();
  await flushTasks();

  expect(device.getProject()).toMatchObject({ status: 'archived', lastReadSequence: 5 });
});

test("reading on the user's other device lowers the unread count", async () => {
  device.project.setReadMarker(OWNER.id, 3);
  await flushTasks();

  expect(getUnreadCount()).toBe(2);
});

test("another member's marker updates the member list, forward only", () => {
  const { api, queryClient } = device.session;

  device.project.setReadMarker(CLIENT.id, 4);
  device.project.setReadMarker(CLIENT.id, 2);

  expect(queryClient.getQueryData(buildMembersQuery(api, PROJECT_ID).queryKey)).toContainEqual(
    expect.objectContaining({ userId: CLIENT.id, lastReadSequence: 4 }),
  );
});
