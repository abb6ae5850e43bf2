import { Semaphore, withTimeout, type SemaphoreInterface } from 'async-mutex';

import { ServerBusyError } from '../http/apiError';

interface QueueLimits {
  concurrency: number;
  maxWaitingCount: number;
  /** Needed only where a client controls how long a task takes. */
  maxWaitMs?: number;
}

/** Runs tasks in arrival order, `concurrency` at a time. */
export class BoundedQueue {
  private readonly semaphore: SemaphoreInterface;
  private readonly maxTaskCount: number;
  private taskCount = 0;

  constructor({ concurrency, maxWaitingCount, maxWaitMs }: QueueLimits) {
    const semaphore = new Semaphore(concurrency);
    this.semaphore = maxWaitMs ? withTimeout(semaphore, maxWaitMs, new ServerBusyError()) : semaphore;
    this.maxTaskCount = concurrency + maxWaitingCount;
  }

  isEmpty(): boolean {
    return this.taskCount === 0;
  }

  isFull(): boolean {
    return this.taskCount >= this.maxTaskCount;
  }

  /** Rejects with `ServerBusyError`, without starting `task`, when the queue is full or `maxWaitMs` elapses. */
  async runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    if (this.isFull()) {
      throw new ServerBusyError();
    }
    this.taskCount += 1;
    try {
      return await this.semaphore.runExclusive(task);
    } finally {
      this.taskCount -= 1;
    }
  }
}
