import type { ErrorCode, ErrorResponse } from './types';

/** The base of every expected request failure. Any other error is a defect. */
export class RequestError extends Error {}

/** No usable response: a network failure, a timeout, a gateway error or a captive portal's page. */
export class ServerUnreachableError extends RequestError {}

/** No access token could be obtained, so the server never acted on the request. */
export class TokenRefreshError extends ServerUnreachableError {}

/** The server answered with an error status. */
export class ApiError extends RequestError {
  readonly code: ErrorCode | null;

  constructor(
    readonly status: number,
    readonly errors: ErrorResponse['errors'] = [],
    readonly retryAfterMs: number | null = null,
  ) {
    super(`request failed with status ${status} and code '${errors[0]?.code}'`);
    this.code = errors[0]?.code ?? null;
  }
}

export function getApiErrorCode(error: unknown): ErrorCode | null {
  return error instanceof ApiError ? error.code : null;
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** Whether repeating the request unchanged would fail the same way. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status < 500 && error.status !== 429;
}
