const INITIAL_BACKOFF_MS = 1_000;
// Long enough to spare the battery, short enough that a recovered server is noticed soon.
export const MAX_BACKOFF_MS = 30_000;
// Spreads the reconnections of all phones after a server restart.
const JITTER_FRACTION = 0.5;

/** The delay after `failureCount` consecutive failures: it doubles from 1 s to 30 s, with jitter. */
export function getBackoffMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (failureCount - 1));
  return ceilingMs * (1 - JITTER_FRACTION * Math.random());
}
