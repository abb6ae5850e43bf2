import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';

import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { TEST_PASSWORD } from '../../dev/server/testAccounts';
import { PASSWORD_RATE_LIMIT } from '../../server/src/features/accounts/passwords';
import { ServerBusyError } from '../../server/src/http/apiError';
import { passwordQueue, renderQueue } from '../../server/src/load/jobQueues';
import { TransferLimiter } from '../../server/src/load/transferLimiter';
import { SUMMARY_REQUEST } from '../support/progressFixtures';
import { createUser, startMemoryServer } from '../support/testServer';
import { buildUpload, shareFinding, uploadFinding } from '../support/walletFixtures';

const BUSY_REPLY = { status: 503, headers: { 'retry-after': '2' }, body: { code: 'server_busy' } };

const server = await startMemoryServer();
afterAll(() => server.close());
const user = await createUser(server);
const finding = await uploadFinding(user);
const upload = await buildUpload();
const credentials = { email: user.email, password: TEST_PASSWORD };

/** Returns the function that empties `queue` again. */
function fillQueue(queue) {
  const controller = new AbortController();
  const release = once(controller.signal, 'abort');
  const tasks = [];
  while (!queue.isFull()) {
    tasks.push(queue.runTask(() => release));
  }
  async function drainQueue() {
    controller.abort();
    await Promise.all(tasks);
  }
  onTestFinished(drainQueue);
  return drainQueue;
}

function spyOnSlotRequests() {
  const spy = vi.spyOn(TransferLimiter.prototype, 'acquireSlot');
  onTestFinished(() => spy.mockRestore());
  return spy;
}

describe('with a full password queue', () => {
  it.each([
    ['/auth/register', { ...credentials, consent: true }],
    ['/auth/login', credentials],
    ['/auth/reset/confirm', { ...credentials, code: '12345678' }],
    ['/me/password', { currentPassword: TEST_PASSWORD, newPassword: 'another password' }],
    ['/me/deletion', credentials],
  ])('POST %s answers 503', async (path, payload) => {
    fillQueue(passwordQueue);
    expect(await user.sendRequest('POST', path, payload)).toMatchObject(BUSY_REPLY);
  });

  it('a refused sign-in does not count as a wrong password', async () => {
    const drainQueue = fillQueue(passwordQueue);
    for (let index = 0; index < PASSWORD_RATE_LIMIT.maxAttempts; index += 1) {
      await user.sendRequest('POST', '/auth/login', credentials);
    }
    await drainQueue();
    expect((await user.sendRequest('POST', '/auth/login', credentials)).status).toBe(200);
  });
});

describe('with a full render queue', () => {
  it.each([
    ['GET', '/me/export', undefined],
    ['POST', '/summary', SUMMARY_REQUEST],
    ['POST', '/findings', upload],
  ])('%s %s answers 503', async (method, path, payload) => {
    fillQueue(renderQueue);
    expect(await user.sendRequest(method, path, payload)).toMatchObject(BUSY_REPLY);
  });

  it('sign-in still works', async () => {
    fillQueue(renderQueue);
    expect((await user.sendRequest('POST', '/auth/login', credentials)).status).toBe(200);
  });
});

describe('without a free transfer slot', () => {
  it.each([
    ['GET', '/me/export', undefined],
    ['GET', '/findings', undefined],
    ['GET', '/findings/:id', undefined],
    ['POST', '/findings', upload],
  ])('%s %s answers 503', async (method, path, payload) => {
    spyOnSlotRequests().mockRejectedValue(new ServerBusyError());
    expect(await user.sendRequest(method, path.replace(':id', finding.id), payload)).toMatchObject(
      BUSY_REPLY,
    );
  });

  it('a share link shows a page that offers to try again', async () => {
    const share = await shareFinding(user, finding.id);
    spyOnSlotRequests().mockRejectedValue(new ServerBusyError());
    expect(await user.sendRequest('POST', share.path)).toMatchObject({
      ...BUSY_REPLY,
      body: expect.stringContaining('Try again</button>'),
    });
  });
});

it('releases the slots of uploads whose connection is lost before the body arrives', async () => {
  const slotRequests = spyOnSlotRequests();
  for (let uploadCount = 1; uploadCount <= 10; uploadCount += 1) {
    const request = createHttpRequest(`${server.url}/findings`, {
      method: 'POST',
      headers: { authorization: `Bearer ${user.tokens.accessToken}`, 'content-type': 'application/json' },
    });
    request.write('{');
    await vi.waitFor(() => expect(slotRequests).toHaveResolvedTimes(uploadCount), { timeout: 30_000 });
    await once(request.destroy(), 'error');
  }
  expect((await user.sendRequest('POST', '/findings', await buildUpload())).status).toBe(201);
});
