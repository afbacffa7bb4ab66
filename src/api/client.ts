import createClient, { type Client } from 'openapi-fetch';

import type { Services } from '@/services/types';

import type { paths } from './schema';
import type { TokenManager } from './TokenManager';
import { readResponseJson, runWithTimeout } from './transport';

// Enough for a page of messages on one bar of signal.
export const REQUEST_TIMEOUT_MS = 20_000;

/** Every method rejects with a `RequestError` unless the response is a success. */
export type ApiClient = Client<paths>;

export interface Authorization {
  tokenManager: TokenManager;
  /** Aborts every request when the session ends. */
  signal: AbortSignal;
}

/** Creates a client for the public routes, or with `authorization` for all routes. */
export function createApiClient(
  services: Pick<Services, 'apiUrl' | 'fetch'>,
  authorization?: Authorization,
): ApiClient {
  const timeoutOptions = {
    timeoutMs: REQUEST_TIMEOUT_MS,
    signals: authorization ? [authorization.signal] : [],
  };

  async function sendRequest(request: Request): Promise<Response> {
    const body = (await request.text()) || undefined;
    const sendAttempt = (authorizationHeaders: Record<string, string>): Promise<Response> =>
      runWithTimeout(timeoutOptions, async (signal) => {
        const response = await services.fetch(request.url, {
          method: request.method,
          headers: { 'Content-Type': 'application/json', ...authorizationHeaders },
          body,
          signal,
        });
        // The body is parsed here, so that a stalled or truncated one counts as no response.
        const data = await readResponseJson(response);
        return new Response(JSON.stringify(data), { status: response.status });
      });
    return authorization ? authorization.tokenManager.sendAuthorized(sendAttempt) : sendAttempt({});
  }

  return createClient<paths>({ baseUrl: services.apiUrl, fetch: sendRequest });
}

/** Unwraps a response. `data` is always set, because the client rejects on every error status. */
export async function readData<T>(request: Promise<{ data?: T }>): Promise<T> {
  return (await request).data as T;
}
