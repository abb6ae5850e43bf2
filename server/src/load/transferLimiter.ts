import type { ServerResponse } from 'node:http';
import { finished } from 'node:stream/promises';

import { BoundedQueue } from './boundedQueue';

const CONCURRENCY_PER_CLIENT = 2;
const WAIT_LIMITS = { maxWaitingCount: 32, maxWaitMs: 10_000 };
const IDLE_TIMEOUT_MS = 60_000;

interface TransferLimits {
  concurrency: number;
  /** Ends a transfer that is too slow but never idle. */
  maxDurationMs: number;
}

/** Never rejects. Destroys a response that is idle for `IDLE_TIMEOUT_MS` or unfinished after `maxDurationMs`. */
async function waitForResponseEnd(response: ServerResponse, maxDurationMs: number): Promise<void> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  const deadlineTimer = setTimeout(abortTransfer, maxDurationMs).unref();
  response.setTimeout(IDLE_TIMEOUT_MS, abortTransfer);
  try {
    await finished(response, { signal: controller.signal });
  } catch {
    response.destroy();
  } finally {
    clearTimeout(deadlineTimer);
  }
}

/** Bounds the requests that hold a large body in memory for as long as the client takes to send or read it. */
export class TransferLimiter {
  private readonly sharedQueue: BoundedQueue;
  private readonly queuesByClient = new Map<string, BoundedQueue>();

  constructor(private readonly limits: TransferLimits) {
    this.sharedQueue = new BoundedQueue({ ...WAIT_LIMITS, concurrency: limits.concurrency });
  }

  /** Resolves once `response` has a slot, which it keeps until it ends. Rejects with `ServerBusyError`. */
  acquireSlot(clientKey: string, response: ServerResponse): Promise<void> {
    return new Promise((resolve, reject) => {
      this.runInSlot(clientKey, () => {
        resolve();
        return waitForResponseEnd(response, this.limits.maxDurationMs);
      }).catch(reject);
    });
  }

  /** A client's further requests wait in its own queue, so that it cannot fill the shared one. */
  private async runInSlot(clientKey: string, task: () => Promise<void>): Promise<void> {
    const clientQueue =
      this.queuesByClient.get(clientKey) ??
      new BoundedQueue({ ...WAIT_LIMITS, concurrency: CONCURRENCY_PER_CLIENT });
    this.queuesByClient.set(clientKey, clientQueue);
    try {
      await clientQueue.runTask(() => this.sharedQueue.runTask(task));
    } finally {
      if (clientQueue.isEmpty()) {
        this.queuesByClient.delete(clientKey);
      }
    }
  }
}
