import { getOrCreate } from './collections';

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

/** Runs the tasks of each key one at a time, in order. A rejected task does not affect the next. */
export class SerialQueue {
  private readonly lastResults = new Map<string, Promise<unknown>>();

  runTask<T>(key: string, task: () => Promise<T>): Promise<T> {
    const result = Promise.resolve(this.lastResults.get(key)).then(task, task);
    this.lastResults.set(key, result);
    return result;
  }
}

/**
 * Wraps `task` so that runs with equal arguments never overlap, and all such calls made during a
 * run share the next one.
 */
export function coalesceCalls<Args extends string[]>(
  task: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  const queue = new SerialQueue();
  const nextRuns = new Map<string, Promise<void>>();
  return (...args) => {
    const key = args.join('/');
    const startRun = (): Promise<void> => {
      nextRuns.delete(key);
      return task(...args);
    };
    return getOrCreate(nextRuns, key, () => queue.runTask(key, startRun));
  };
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
