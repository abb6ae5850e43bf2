import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { BoundedQueue } from './boundedQueue';

const TASK_DURATION_MS = 1000;
const createTask = () => vi.fn(() => new Promise(resolve => setTimeout(resolve, TASK_DURATION_MS)));

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('BoundedQueue', () => {
  it('starts a task beyond concurrency only when an earlier one has ended', async () => {
    const queue = new BoundedQueue({ concurrency: 2, maxWaitingCount: 1 });
    const task = createTask();
    void Promise.all([queue.runTask(task), queue.runTask(task), queue.runTask(task)]);

    await vi.advanceTimersByTimeAsync(TASK_DURATION_MS - 1);
    expect(task).toHaveBeenCalledTimes(2);
    await vi.advanceTimersByTimeAsync(1);
    expect(task).toHaveBeenCalledTimes(3);
  });

  it('rejects a task beyond maxWaitingCount at once', async () => {
    const queue = new BoundedQueue({ concurrency: 1, maxWaitingCount: 1 });
    void Promise.all([queue.runTask(createTask()), queue.runTask(createTask())]);
    await expect(queue.runTask(createTask())).rejects.toMatchObject({ code: 'server_busy' });
  });

  it('rejects a task that has waited for maxWaitMs, and never starts it', async () => {
    const queue = new BoundedQueue({ concurrency: 1, maxWaitingCount: 1, maxWaitMs: TASK_DURATION_MS / 2 });
    const waitingTask = createTask();
    void queue.runTask(createTask());
    const outcome = queue.runTask(waitingTask).catch(error => error);
    await vi.runAllTimersAsync();

    expect(await outcome).toMatchObject({ code: 'server_busy' });
    expect(waitingTask).not.toHaveBeenCalled();
  });

  it('releases the slot of a task that rejects', async () => {
    const queue = new BoundedQueue({ concurrency: 1, maxWaitingCount: 0 });
    await expect(queue.runTask(() => Promise.reject(new Error('Task failed')))).rejects.toThrow(
      'Task failed',
    );
    expect(await queue.runTask(async () => 'result')).toBe('result');
  });
});
