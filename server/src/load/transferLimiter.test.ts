import { Writable } from 'node:stream';

import times from 'lodash/times';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { TransferLimiter } from './transferLimiter';

const MAX_DURATION_MS = 600_000;

/** A response whose client reads nothing. `emit('timeout')` stands for the socket's idle timeout. */
class StalledResponse extends Writable {
  setTimeout(_timeoutMs, listener) {
    return this.once('timeout', listener);
  }
}

async function createFullLimiter() {
  const limiter = new TransferLimiter({ concurrency: 1, maxDurationMs: MAX_DURATION_MS });
  const response = new StalledResponse();
  await limiter.acquireSlot('first', response);
  return { limiter, response };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('TransferLimiter', () => {
  it('rejects a request that gets no slot in 10 seconds', async () => {
    const { limiter } = await createFullLimiter();
    const outcome = limiter.acquireSlot('second', new StalledResponse()).catch(error => error);
    await vi.advanceTimersByTimeAsync(10_000);
    expect(await outcome).toMatchObject({ code: 'server_busy' });
  });

  it.each([
    ['the response ends', response => response.end()],
    ['the client disconnects', response => response.destroy()],
    ['the socket is idle', response => response.emit('timeout')],
    ['maxDurationMs elapses', () => vi.advanceTimersByTime(MAX_DURATION_MS)],
  ])('closes the response and releases its slot when %s', async (_case, endTransfer) => {
    const { limiter, response } = await createFullLimiter();
    endTransfer(response);
    await limiter.acquireSlot('second', new StalledResponse());
    expect(response.destroyed).toBe(true);
  });

  it('skips a client that disconnected while it waited', async () => {
    const { limiter, response } = await createFullLimiter();
    const abandonedResponse = new StalledResponse();
    void limiter.acquireSlot('second', abandonedResponse);
    abandonedResponse.destroy();
    response.end();
    await expect(limiter.acquireSlot('third', new StalledResponse())).resolves.toBeUndefined();
  });

  it('keeps a slot for others while one client stalls many requests', async () => {
    const limiter = new TransferLimiter({ concurrency: 3, maxDurationMs: MAX_DURATION_MS });
    times(20, () => void limiter.acquireSlot('stalled', new StalledResponse()));
    await expect(limiter.acquireSlot('other', new StalledResponse())).resolves.toBeUndefined();
  });
});
