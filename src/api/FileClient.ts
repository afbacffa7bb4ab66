import type { Services, UploadRequest } from '@/services/types';

import type { Authorization } from './client';
import { createStatusError, readResponseJson, runWithTimeout } from './transport';

// A transfer may take any time while bytes move. This also covers the server storing an upload.
export const TRANSFER_IDLE_TIMEOUT_MS = 60_000;

export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

interface Transfer extends TransferOptions {
  /** The route, from the server's origin. */
  urlPath: string;
  /** The `FileStore` path to read or write. */
  path: string;
}

type Upload = Transfer & Pick<UploadRequest, 'method' | 'mimeType' | 'fields'>;
type PreparedRequest = Pick<UploadRequest, 'url' | 'path' | 'headers' | 'signal' | 'onProgress'>;

/** Authorized uploads and downloads, which stream between the disk and the network. */
export class FileClient {
  constructor(
    private readonly services: Pick<Services, 'apiUrl' | 'fileTransfer'>,
    private readonly authorization: Authorization,
  ) {}

  async uploadFile<Result>({ method, mimeType, fields, ...transfer }: Upload): Promise<Result> {
    // A new token gives the upload its full lifetime to finish.
    await this.authorization.tokenManager.refreshAccessToken();
    return this.runTransfer(transfer, async (request) => {
      const uploadRequest = { ...request, method, mimeType, fields };
      const response = await this.services.fileTransfer.uploadFile(uploadRequest);
      return (await readResponseJson(response)) as Result;
    });
  }

  /** Resolves to the size of the file in bytes. */
  downloadFile(transfer: Transfer): Promise<number> {
    return this.runTransfer(transfer, async (request) => {
      const { status, sizeBytes } = await this.services.fileTransfer.downloadFile(request);
      if (status !== 200) throw createStatusError(status);
      return sizeBytes;
    });
  }

  private runTransfer<T>(
    transfer: Transfer,
    send: (request: PreparedRequest) => Promise<T>,
  ): Promise<T> {
    const { tokenManager, signal: sessionSignal } = this.authorization;
    const signals = transfer.signal ? [sessionSignal, transfer.signal] : [sessionSignal];
    return tokenManager.sendAuthorized((headers) =>
      runWithTimeout({ timeoutMs: TRANSFER_IDLE_TIMEOUT_MS, signals }, (signal, restartTimeout) =>
        send({
          url: this.services.apiUrl + transfer.urlPath,
          path: transfer.path,
          headers,
          signal,
          onProgress: (fraction) => {
            if (signal.aborted) return;
            restartTimeout();
            transfer.onProgress?.(fraction);
          },
        }),
      ),
    );
  }
}
