import { advanceTime, flushTasks } from '@dev/testing/time';

import { coalesceCalls, runConcurrently, SerialQueue, waitForDelay } from './async';

const TASK_DURATION_MS = 100;

function createSlowTask() {
  return jest.fn((_key: string) => waitForDelay(TASK_DURATION_MS, new AbortController().signal));
}

test('waitForDelay resolves and clears its timer when the signal aborts', async () => {
  const controller = new AbortController();
  const delay = waitForDelay(60_000, controller.signal);

  controller.abort();
  await delay;

  expect(jest.getTimerCount()).toBe(0);
});

describe('SerialQueue', () => {
  test('starts a task only after the previous task of its key', async () => {
    const queue = new SerialQueue();
    const task = createSlowTask();

    for (const key of ['a', 'a', 'b']) void queue.runTask(key, () => task(key));
    await flushTasks();

    expect(task.mock.calls).toEqual([['a'], ['b']]);
  });

  test('runs the task after a rejected one', async () => {
    const queue = new SerialQueue();
    const rejectedResult = queue.runTask('a', () => Promise.reject(new Error('task failed')));
    const nextResult = queue.runTask('a', async () => 'done');

    await expect(rejectedResult).rejects.toThrow('task failed');
    await expect(nextResult).resolves.toBe('done');
  });
});

test('coalesceCalls merges the calls made during a run into one more run per argument', async () => {
  const task = createSlowTask();
  const runTask = coalesceCalls(task);
  void runTask('a');
  await flushTasks();

  for (const key of ['a', 'a', 'b', 'a']) void runTask(key);
  await advanceTime(10 * TASK_DURATION_MS);

  expect(task.mock.calls).toEqual([['a'], ['b'], ['a']]);
});

test('runConcurrently starts items in order within the concurrency limit', async () => {
  const task = createSlowTask();

  void runConcurrently(['a', 'b', 'c'], 2, task);
  expect(task.mock.calls).toEqual([['a'], ['b']]);

  await advanceTime(TASK_DURATION_MS);
  expect(task.mock.calls).toEqual([['a'], ['b'], ['c']]);
});
