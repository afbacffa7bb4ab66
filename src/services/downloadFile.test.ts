import { Paths } from 'expo-file-system';

import { downloadFile } from './downloadFile';
import { resolveFile } from './fileLocations';
import type { DownloadRequest } from './types';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const fetchMock = jest.fn();
Object.assign(globalThis, { fetch: fetchMock });

const request: DownloadRequest = {
  url: 'https://chalkline.test/content',
  path: 'cache/a/content',
  headers: { Authorization: 'Bearer token' },
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

afterEach(() => Paths.document.list().forEach((entry) => entry.delete()));

/** Queues a response that streams `chunks`, and fails at the first one that is an error. */
function mockResponse({
  status = 200,
  headers = {},
  chunks = ['pl', 'an'] as (string | Error)[],
} = {}) {
  const body = new ReadableStream({
    pull(controller) {
      const chunk = chunks.shift();
      if (chunk === undefined) {
        controller.close();
      } else if (chunk instanceof Error) {
        controller.error(chunk);
      } else {
        controller.enqueue(new TextEncoder().encode(chunk));
      }
    },
  });
  fetchMock.mockResolvedValueOnce({ status, headers: new Headers(headers), body });
}

test('writes the response body to path', async () => {
  mockResponse();

  expect(await downloadFile(request)).toEqual({ status: 200, sizeBytes: 4 });
  expect(resolveFile(request.path).textSync()).toBe('plan');
});

test('reports progress for each chunk', async () => {
  mockResponse({ headers: { 'Content-Length': '4' } });

  await downloadFile(request);

  expect(jest.mocked(request.onProgress).mock.calls).toEqual([[0.5], [1]]);
});

test('creates path only when the body is complete', async () => {
  mockResponse();
  const existsAtProgress: boolean[] = [];

  await downloadFile({
    ...request,
    onProgress: () => existsAtProgress.push(resolveFile(request.path).exists),
  });

  expect(existsAtProgress).toEqual([false, false]);
});

test('resolves with an error status and stores nothing', async () => {
  mockResponse({ status: 401 });

  expect(await downloadFile(request)).toEqual({ status: 401, sizeBytes: 0 });
  expect(Paths.document.size).toBe(0);
});

test('follows a redirect without the Authorization header', async () => {
  mockResponse({ status: 302, headers: { Location: 'https://storage.test/a?signature=1' } });
  mockResponse();

  await downloadFile(request);

  expect(fetchMock.mock.calls).toEqual([
    [request.url, { headers: request.headers, signal: request.signal, redirect: 'manual' }],
    ['https://storage.test/a?signature=1', { signal: request.signal }],
  ]);
});

test('rejects and stores nothing when the connection drops', async () => {
  mockResponse({ chunks: ['pl', 'a', new Error('connection reset')] });

  await expect(downloadFile(request)).rejects.toThrow('connection reset');
  expect(Paths.document.size).toBe(0);
});

test('rejects and stores nothing when the body is shorter than Content-Length', async () => {
  mockResponse({ headers: { 'Content-Length': '10' } });

  await expect(downloadFile(request)).rejects.toThrow('4 of 10 bytes');
  expect(Paths.document.size).toBe(0);
});

test('ignores the Content-Length of a compressed body', async () => {
  mockResponse({ headers: { 'Content-Length': '24', 'Content-Encoding': 'gzip' } });

  expect(await downloadFile(request)).toEqual({ status: 200, sizeBytes: 4 });
});

test('rejects and stores nothing when a stalled download is aborted', async () => {
  const body = new ReadableStream({ start: (stream) => stream.enqueue(new Uint8Array(2)) });
  fetchMock.mockResolvedValueOnce({ status: 200, headers: new Headers(), body });
  const controller = new AbortController();

  const download = downloadFile({
    ...request,
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(download).rejects.toMatchObject({ name: 'AbortError' });
  expect(Paths.document.size).toBe(0);
});
