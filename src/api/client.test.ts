import { PROJECT_ID } from '@dev/testing/builders';
import { createSignedInDevice } from '@dev/testing/TestDevice';
import { advanceTime } from '@dev/testing/time';

import { readData, REQUEST_TIMEOUT_MS } from './client';
import { ServerUnreachableError } from './errors';

async function getErrorFor(response: Response) {
  const { network, session } = await createSignedInDevice();
  network.interceptRequests('GET /me', () => response);
  const result = session.api.GET('/api/v1/me').catch((error) => error);
  await advanceTime(REQUEST_TIMEOUT_MS);
  return result;
}

test('returns the data of a successful response', async () => {
  const { session } = await createSignedInDevice();

  expect(await readData(session.api.GET('/api/v1/projects'))).toMatchObject([{ id: PROJECT_ID }]);
});

test('rejects with the status, code and Retry-After of an error response', async () => {
  const response = Response.json(
    { errors: [{ code: 'throttled' }] },
    { status: 429, headers: { 'Retry-After': '90' } },
  );

  expect(await getErrorFor(response)).toMatchObject({
    status: 429,
    code: 'throttled',
    retryAfterMs: 90_000,
  });
});

test("keeps the status of a proxy's HTML error page", async () => {
  const response = new Response('<h1>Too large</h1>', { status: 413 });

  expect(await getErrorFor(response)).toMatchObject({ status: 413, code: null });
});

test.each([
  ['status 502', new Response('', { status: 502 })],
  ['status 503', new Response('', { status: 503 })],
  ['status 504', new Response('', { status: 504 })],
  ["a captive portal's page", new Response('<h1>Wi-Fi sign-in</h1>')],
  ['a truncated body', new Response('{"id":', { headers: { 'Content-Type': 'application/json' } })],
  ['a stalled body', Object.assign(Response.json({}), { text: () => new Promise(() => {}) })],
])('treats %s as an unreachable server', async (_, response) => {
  expect(await getErrorFor(response)).toBeInstanceOf(ServerUnreachableError);
});
