import { UploadType } from 'expo-file-system';

import { resolveFile } from './fileLocations';
import type { UploadRequest } from './types';

/** Streams the file from disk in native code; `fetch` would hold the whole body in memory. */
export async function uploadFile(request: UploadRequest): Promise<Response> {
  const { body, status, headers } = await resolveFile(request.path).upload(request.url, {
    httpMethod: request.method,
    headers: request.headers,
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: request.mimeType,
    parameters: request.fields,
    // An iOS background session waits for a connection, for up to a week, instead of failing.
    sessionType: 'foreground',
    signal: request.signal,
    onProgress: ({ bytesSent, totalBytes }) => request.onProgress(bytesSent / totalBytes),
  });
  return new Response(body || null, { status, headers });
}
