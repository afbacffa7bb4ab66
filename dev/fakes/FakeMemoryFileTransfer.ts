import type {
  DownloadRequest,
  DownloadResult,
  Fetch,
  FileTransfer,
  UploadRequest,
} from '@/services/types';

import type { FakeMemoryFileStore } from './FakeMemoryFileStore';

/** Sends each transfer as a JSON request, so that it meets the same routes and network faults. */
export class FakeMemoryFileTransfer implements FileTransfer {
  downloadSizeBytes = 1024;
  lastUpload: UploadRequest | undefined;

  constructor(
    private readonly fetch: Fetch,
    private readonly fileStore: FakeMemoryFileStore,
  ) {}

  async uploadFile(request: UploadRequest): Promise<Response> {
    this.lastUpload = request;
    const { url, path, fields, method, headers, signal } = request;
    const body = JSON.stringify({ ...fields, file: this.fileStore.readFile(path).source });
    return this.fetch(url, { method, headers, signal, body });
  }

  async downloadFile({ url, path, headers, signal }: DownloadRequest): Promise<DownloadResult> {
    const sizeBytes = this.downloadSizeBytes;
    const { status } = await this.fetch(url, { method: 'GET', headers, signal });
    if (status === 200) this.fileStore.writeFile(path, { source: url, sizeBytes });
    return { status, sizeBytes };
  }
}
