import type {
  DownloadRequest,
  DownloadResult,
  FileTransfer,
  UploadRequest,
} from '@/services/types';

import type { FakeFileStore } from './FakeFileStore';

/** Uses XMLHttpRequest, because a browser's `fetch` reports no upload progress. */
export class FakeFileTransfer implements FileTransfer {
  constructor(private readonly fileStore: FakeFileStore) {}

  async uploadFile(request: UploadRequest): Promise<Response> {
    const body = new FormData();
    Object.entries(request.fields).forEach(([name, value]) => body.append(name, value));
    const file = new Blob([this.fileStore.readBlob(request.path)], { type: request.mimeType });
    body.append('file', file, request.path.split('/').at(-1));

    const xhr = await sendXhr({ ...request, body });
    const responseBody: Blob | null = xhr.response;
    return new Response(responseBody?.size ? responseBody : null, {
      status: xhr.status,
      headers: parseHeaders(xhr.getAllResponseHeaders()),
    });
  }

  async downloadFile(request: DownloadRequest): Promise<DownloadResult> {
    const { status, response } = await sendXhr({ ...request, method: 'GET' });
    if (status !== 200) return { status, sizeBytes: 0 };
    const { sizeBytes } = await this.fileStore.writeBlob(request.path, response);
    return { status, sizeBytes };
  }
}

/** Reports the progress of `body` when there is one, and of the response otherwise. */
function sendXhr(
  request: DownloadRequest & { method: string; body?: FormData },
): Promise<XMLHttpRequest> {
  const { method, url, headers, body, signal, onProgress } = request;

  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const xhr = new XMLHttpRequest();
    const abortRequest = (): void => xhr.abort();
    signal.addEventListener('abort', abortRequest);

    const progressTarget: XMLHttpRequestEventTarget = body ? xhr.upload : xhr;
    progressTarget.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    xhr.onload = () => resolve(xhr);
    xhr.onerror = () => reject(new TypeError(`${method} ${url} received no complete response`));
    xhr.onabort = () => reject(signal.reason);
    xhr.onloadend = () => signal.removeEventListener('abort', abortRequest);

    xhr.open(method, url);
    xhr.responseType = 'blob';
    Object.entries(headers).forEach(([name, value]) => xhr.setRequestHeader(name, value));
    xhr.send(body);
  });
}

function parseHeaders(rawHeaders: string): Headers {
  const headers = new Headers();
  for (const line of rawHeaders.split('\r\n').filter(Boolean)) {
    const separatorIndex = line.indexOf(':');
    headers.append(line.slice(0, separatorIndex), line.slice(separatorIndex + 1));
  }
  return headers;
}
