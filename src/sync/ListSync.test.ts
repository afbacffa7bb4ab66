import { buildChangeOrdersQuery, buildMembersQuery, buildPlansQuery } from '@/api/queries';
import {
  buildChangeOrder,
  buildChangeOrderList,
  buildSystemEvent,
  CLIENT,
  PROJECT_ID,
} from '@dev/testing/builders';
import { buildDocument, buildPlan } from '@dev/testing/documentBuilders';
import { createSignedInDevice, TestDevice } from '@dev/testing/TestDevice';
import { flushTasks } from '@dev/testing/time';

const DOCUMENTS_ROUTE = 'GET /projects/{projectId}/documents';
// The list of all documents and the list of plans.
const DOCUMENT_LIST_COUNT = 2;

function getPlanVersions({ session: { api, queryClient } }: TestDevice) {
  const plans = queryClient.getQueryData(buildPlansQuery(api, PROJECT_ID).queryKey);
  return plans?.map(({ document }) => document?.version);
}

async function postPlan(device: TestDevice, version: number) {
  const document = buildPlan({ version });
  device.setDocuments([document]);
  device.project.appendMessage({ type: 'planUpdate', document });
  await flushTasks();
}

test('the first sync fetches each list once', async () => {
  const device = new TestDevice();

  await device.signIn();

  expect(device.network.getRequests('GET /projects/{projectId}/members')).toHaveLength(1);
  expect(device.network.getRequests('GET /projects/{projectId}/change-orders')).toHaveLength(1);
  expect(device.network.getRequests(DOCUMENTS_ROUTE)).toHaveLength(DOCUMENT_LIST_COUNT);
});

test('a restart refetches no list that is current', async () => {
  const device = await createSignedInDevice();

  await device.restartApp();

  expect(device.network.getRequests(DOCUMENTS_ROUTE)).toEqual([]);
});

test('a system notice refreshes the members', async () => {
  const { project, session } = await createSignedInDevice();
  project.removeMember(CLIENT.id);

  project.appendMessage({ type: 'system', systemEvent: buildSystemEvent({ kind: 'memberLeft' }) });
  await flushTasks();

  const { queryKey } = buildMembersQuery(session.api, PROJECT_ID);
  expect(session.queryClient.getQueryData(queryKey)).toEqual(project.members);
});

test('a change order refreshes the change order list', async () => {
  const { server, project, session } = await createSignedInDevice();
  const changeOrder = buildChangeOrder();
  const list = buildChangeOrderList({ results: [changeOrder] });
  server.setRoute('GET /projects/{projectId}/change-orders', () => list);

  project.appendMessage({ type: 'changeOrder', changeOrder });
  await flushTasks();

  const { queryKey } = buildChangeOrdersQuery(session.api, PROJECT_ID);
  expect(session.queryClient.getQueryData(queryKey)).toEqual(list);
});

test('a response that predates a change does not count as current', async () => {
  const device = await createSignedInDevice();
  const deliverResponses = device.network.delayResponses(DOCUMENTS_ROUTE);
  await postPlan(device, 1);
  await postPlan(device, 2);

  deliverResponses();
  await flushTasks();

  expect(getPlanVersions(device)).toEqual([2]);
});

test('ten photos on a slow connection refresh the document lists twice', async () => {
  const { network, project } = await createSignedInDevice();
  const deliverResponses = network.delayResponses(DOCUMENTS_ROUTE);

  for (let index = 0; index < 10; index += 1) {
    project.appendMessage({ type: 'photo', document: buildDocument({ kind: 'photo' }) });
    await flushTasks();
  }
  deliverResponses();
  await flushTasks();

  expect(network.getRequests(DOCUMENTS_ROUTE)).toHaveLength(2 * DOCUMENT_LIST_COUNT);
});

test('a failed refresh is repeated after a restart', async () => {
  const device = await createSignedInDevice();
  const endFault = device.network.failRequests(DOCUMENTS_ROUTE, { status: 500 });
  await postPlan(device, 1);
  endFault();

  await device.restartApp();

  expect(getPlanVersions(device)).toEqual([1]);
});
