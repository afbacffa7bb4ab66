export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;

/** Moves the fake clock, running each timer that is due and every promise that it starts. */
export function advanceTime(durationMs: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Runs all work that waits for no delay, such as requests to the in-memory server. */
export function flushTasks(): Promise<void> {
  return advanceTime(0);
}
