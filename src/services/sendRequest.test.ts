import { AxiosError } from 'axios';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { isRefusal } from './requestError';
import { sendRequest } from './sendRequest';

function createHttpError(status: number, code: string) {
  return new AxiosError(code, undefined, {}, {}, { status, data: { code }, headers: { 'retry-after': '2' } });
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('sendRequest', () => {
  const busyError = createHttpError(503, 'server_busy');

  async function getOutcome(request) {
    const outcome = sendRequest({ request }, { url: '/me' }).catch(error => error);
    await vi.runAllTimersAsync();
    return outcome;
  }

  it('retries after server_busy', async () => {
    const request = vi.fn().mockRejectedValueOnce(busyError).mockResolvedValue({ status: 200, headers: {} });
    expect(await getOutcome(request)).toMatchObject({ status: 200 });
  });

  it('does not retry before Retry-After', async () => {
    const request = vi.fn().mockRejectedValue(busyError);
    void sendRequest({ request }, { url: '/me' });
    await vi.advanceTimersByTimeAsync(1999);
    expect(request).toHaveBeenCalledTimes(1);
  });

  it('rejects with server_busy after three attempts', async () => {
    const request = vi.fn().mockRejectedValue(busyError);
    expect(await getOutcome(request)).toMatchObject({ code: 'server_busy' });
    expect(request).toHaveBeenCalledTimes(3);
  });

  it('does not report server_busy as a refusal, which would stop a queued write from syncing', async () => {
    expect(isRefusal(await getOutcome(vi.fn().mockRejectedValue(busyError)))).toBe(false);
  });

  it('does not retry after another error', async () => {
    const request = vi.fn().mockRejectedValue(createHttpError(500, 'internal_error'));
    await getOutcome(request);
    expect(request).toHaveBeenCalledTimes(1);
  });
});
