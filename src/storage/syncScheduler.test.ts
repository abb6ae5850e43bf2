import { beforeEach, describe, expect, it, vi } from 'vitest';

import { RequestError } from '../services/requestError';
import { SyncScheduler } from './syncScheduler';

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

async function startFailingScheduler(error = new RequestError('unreachable')) {
  const synchronize = vi.fn().mockRejectedValue(error);
  const scheduler = new SyncScheduler(synchronize, vi.fn());
  await scheduler.requestSync();
  return { scheduler, synchronize };
}

describe('SyncScheduler', () => {
  it('combines the requests made during a sync into one more', async () => {
    const synchronize = vi.fn().mockResolvedValue(undefined);
    const scheduler = new SyncScheduler(synchronize, vi.fn());
    await Promise.all([scheduler.requestSync(), scheduler.requestSync(), scheduler.requestSync()]);
    expect(synchronize).toHaveBeenCalledTimes(2);
  });

  it('doubles the delay after each failure', async () => {
    const { synchronize } = await startFailingScheduler();
    // Delays of 1-2, 2-4, 4-8 and 8-16 seconds: three retries fit in 14 seconds, a fourth never does.
    await vi.advanceTimersByTimeAsync(14_000);
    expect(synchronize).toHaveBeenCalledTimes(4);
  });

  it('does not retry before Retry-After', async () => {
    const { synchronize } = await startFailingScheduler(new RequestError('rate_limited', 60));
    await vi.advanceTimersByTimeAsync(59_000);
    expect(synchronize).toHaveBeenCalledTimes(1);
  });

  it('does not retry once stopped', async () => {
    const { scheduler, synchronize } = await startFailingScheduler();
    scheduler.stop();
    await vi.advanceTimersByTimeAsync(60_000);
    expect(synchronize).toHaveBeenCalledTimes(1);
  });
});
