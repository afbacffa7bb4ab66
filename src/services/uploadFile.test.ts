import { File, Paths, UploadType } from 'expo-file-system';

import type { UploadRequest } from './types';
import { uploadFile } from './uploadFile';

const upload = jest.spyOn(File.prototype, 'upload');

const request: UploadRequest = {
  url: 'https://chalkline.test/documents',
  method: 'POST',
  path: 'outbox/a',
  mimeType: 'application/pdf',
  headers: { Authorization: 'Bearer token' },
  fields: { fileName: '12" план.pdf', body: 'Line 1\nLine 2 🔨' },
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

test('uploads the stored file as multipart', async () => {
  await uploadFile(request);

  expect(upload.mock.contexts[0].uri).toBe(`${Paths.document.uri}outbox/a`);
  expect(upload).toHaveBeenCalledWith(
    request.url,
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      httpMethod: 'POST',
      mimeType: 'application/pdf',
      headers: request.headers,
      parameters: request.fields,
    }),
  );
});

test('uses a foreground session, which fails when offline', async () => {
  await uploadFile(request);

  expect(upload.mock.lastCall?.[1]?.sessionType).toBe('foreground');
});

test('resolves with the response of a refused upload', async () => {
  upload.mockResolvedValueOnce({
    status: 429,
    headers: { 'retry-after': '7' },
    body: '{"errors":[]}',
  });

  const response = await uploadFile(request);

  expect(response.status).toBe(429);
  expect(response.headers.get('Retry-After')).toBe('7');
  expect(await response.json()).toEqual({ errors: [] });
});

test('reports progress as a fraction', async () => {
  await uploadFile(request);

  upload.mock.lastCall?.[1]?.onProgress?.({ bytesSent: 25, totalBytes: 100 });

  expect(request.onProgress).toHaveBeenCalledWith(0.25);
});

test('rejects when aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(uploadFile({ ...request, signal: controller.signal })).rejects.toMatchObject({
    name: 'AbortError',
  });
});
