/** Calls `listener` when `signal` aborts, at once if it already has. Returns the unsubscriber. */
export function onAbort(signal: AbortSignal, listener: () => void): () => void {
  if (signal.aborted) listener();
  signal.addEventListener('abort', listener);
  return () => signal.removeEventListener('abort', listener);
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => {
      unsubscribe();
      resolve();
    }, delayMs);
    const unsubscribe = onAbort(signal, () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Runs tasks one at a time in the order given. A rejected task does not affect the next. */
export class SerialQueue {
  private tail: Promise<unknown> = Promise.resolve();

  runTask<T>(task: () => Promise<T>): Promise<T> {
    const result = this.tail.then(task, task);
    this.tail = result;
    return result;
  }
}

/** Wraps `task` so that runs never overlap, and all calls made during a run share the next one. */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const queue = new SerialQueue();
  let nextRun: Promise<void> | null = null;
  return () =>
    (nextRun ??= queue.runTask(() => {
      nextRun = null;
      return task();
    }));
}

/** Starts `task` for each of `items` in order, with at most `concurrency` running at once. */
export async function runConcurrently<T>(
  items: readonly T[],
  concurrency: number,
  task: (item: T) => Promise<void>,
): Promise<void> {
  const sharedIterator = items.values();
  const runWorker = async (): Promise<void> => {
    for (const item of sharedIterator) await task(item);
  };
  await Promise.all(Array.from({ length: concurrency }, runWorker));
}
