import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';

import { getPartialDownloadDirectory } from './fileLocations';
import { deleteIfPresent, moveIntoFileStore } from './fileStore';
import type { DownloadRequest, DownloadResult } from './types';

/**
 * Streams a response to disk. `File.downloadFileAsync` does not fit: it reports the HTTP status
 * only in its error text, and offers no control over redirects.
 */
export async function downloadFile(request: DownloadRequest): Promise<DownloadResult> {
  const response = await fetchFile(request);
  if (response.status !== 200) return { status: response.status, sizeBytes: 0 };

  const partialFile = new File(getPartialDownloadDirectory(), randomUUID());
  partialFile.create({ intermediates: true });
  try {
    const sizeBytes = await writeBody(response, partialFile, request);
    await moveIntoFileStore(partialFile, request.path);
    return { status: response.status, sizeBytes };
  } catch (error) {
    deleteIfPresent(partialFile);
    throw error;
  }
}

/** Follows a redirect without `headers`, so that an object store never sees the access token. */
async function fetchFile({ url, headers, signal }: DownloadRequest): Promise<Response> {
  const response = await fetch(url, { headers, signal, redirect: 'manual' });
  const location = response.headers.get('Location');
  return location === null ? response : fetch(new URL(location, url).href, { signal });
}

/** Returns the number of bytes written. */
async function writeBody(
  response: Response,
  file: File,
  { signal, onProgress }: DownloadRequest,
): Promise<number> {
  const expectedBytes = getExpectedBytes(response.headers);
  let writtenBytes = 0;

  const fileHandle = file.open();
  const destination = new WritableStream<Uint8Array>({
    write(chunk) {
      fileHandle.writeBytes(chunk);
      writtenBytes += chunk.byteLength;
      onProgress(expectedBytes > 0 ? writtenBytes / expectedBytes : 0);
    },
  });
  try {
    await response.body?.pipeTo(destination, { signal });
  } finally {
    fileHandle.close();
  }

  // On Android, a connection that drops before the first read ends the stream without an error.
  if (writtenBytes < expectedBytes) {
    throw new Error(`response body ended after ${writtenBytes} of ${expectedBytes} bytes`);
  }
  return writtenBytes;
}

/** Returns 0 when the decoded size is unknown. */
function getExpectedBytes(headers: Headers): number {
  return headers.has('Content-Encoding') ? 0 : Number(headers.get('Content-Length'));
}
