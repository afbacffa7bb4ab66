import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
// The app recovers a lost event at its next full sync, up to 60 s later.
const TIMEOUT_MS = 180_000;

/** Resolves once `condition` holds. `description` completes "timed out waiting until …". */
export async function waitUntil(
  description: string,
  condition: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (performance.now() > deadlineMs) {
      throw new Error(`timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
