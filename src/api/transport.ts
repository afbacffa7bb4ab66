import { onAbort } from '@/lib/async';

import { ApiError, RequestError, ServerUnreachableError } from './errors';
import type { ErrorResponse } from './types';

const GATEWAY_ERROR_STATUSES = [502, 503, 504];

interface TimeoutOptions {
  timeoutMs: number;
  /** The operation is also abandoned when any of these aborts. */
  signals: AbortSignal[];
}

/**
 * Runs a network operation, and rejects with `ServerUnreachableError` when it gets no response.
 * A result that arrives after the timeout is ignored.
 */
export async function runWithTimeout<T>(
  { timeoutMs, signals }: TimeoutOptions,
  operation: (signal: AbortSignal, restartTimeout: () => void) => Promise<T>,
): Promise<T> {
  if (signals.some((signal) => signal.aborted)) {
    throw new ServerUnreachableError('request was aborted before it started');
  }
  const controller = new AbortController();
  const abortOperation = (): void => controller.abort();
  const unsubscribers = signals.map((signal) => onAbort(signal, abortOperation));
  let timer = setTimeout(abortOperation, timeoutMs);
  const restartTimeout = (): void => {
    clearTimeout(timer);
    timer = setTimeout(abortOperation, timeoutMs);
  };

  try {
    return await new Promise<T>((resolve, reject) => {
      onAbort(controller.signal, () => reject(new Error(`aborted or idle for ${timeoutMs} ms`)));
      operation(controller.signal, restartTimeout).then(resolve, reject);
    });
  } catch (error) {
    if (error instanceof RequestError) throw error;
    throw new ServerUnreachableError('request got no response', { cause: error });
  } finally {
    clearTimeout(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  }
}

export function createStatusError(...args: ConstructorParameters<typeof ApiError>): RequestError {
  const [status] = args;
  return GATEWAY_ERROR_STATUSES.includes(status)
    ? new ServerUnreachableError(`gateway answered with status ${status}`)
    : new ApiError(...args);
}

/** Returns the parsed JSON of a successful response, and throws for anything else. */
export async function readResponseJson(response: Response): Promise<unknown> {
  if (response.status === 204) return undefined;

  const body = await response.text();
  const contentType = response.headers.get('Content-Type');
  const isJson = contentType?.startsWith('application/json');
  if (response.ok) {
    if (isJson) return JSON.parse(body);
    throw new ServerUnreachableError(`Content-Type must be JSON, got '${contentType}'`);
  }

  const errors = isJson ? (JSON.parse(body) as ErrorResponse).errors : [];
  const retryAfterMs = Number(response.headers.get('Retry-After')) * 1000 || null;
  throw createStatusError(response.status, errors, retryAfterMs);
}
