import {
  ApiError,
  getApiErrorCode,
  isRefusal,
  ServerUnreachableError,
  TokenRefreshError,
} from '@/api/errors';
import { getBackoffMs, MAX_BACKOFF_MS } from '@/lib/backoff';
import type { OutboxItem } from '@/store/outboxItem';

const MAX_ATTEMPT_COUNT = 3;

interface FailureOutcome {
  item: OutboxItem;
  /** How long the project's queue waits before its next request. */
  delayMs: number;
  isServerUnreachable: boolean;
}

/** Decides what becomes of `item` after its request failed with `error`. */
export function applyRetryPolicy(item: OutboxItem, error: unknown): FailureOutcome {
  const isServerUnreachable = error instanceof ServerUnreachableError;
  if (error instanceof TokenRefreshError) {
    return { item, delayMs: getBackoffMs(MAX_ATTEMPT_COUNT), isServerUnreachable };
  }
  if (error instanceof ApiError && error.status === 429) {
    return { item, delayMs: error.retryAfterMs ?? MAX_BACKOFF_MS, isServerUnreachable };
  }

  const attemptCount = item.attemptCount + 1;
  const isRefused = isRefusal(error);
  if (isRefused || attemptCount >= MAX_ATTEMPT_COUNT) {
    const failureCode = isRefused ? getApiErrorCode(error) : null;
    const failedItem: OutboxItem = { ...item, attemptCount, state: 'failed', failureCode };
    return { item: failedItem, delayMs: 0, isServerUnreachable };
  }
  const delayMs = getBackoffMs(attemptCount);
  return { item: { ...item, attemptCount }, delayMs, isServerUnreachable };
}
