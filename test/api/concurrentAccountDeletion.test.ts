import { RESET_CODE_LENGTH } from '@sorrel/domain';
import { afterAll, afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { issueCode, TEST_PASSWORD } from '../../dev/server/testAccounts';
import { eraseUser } from '../../server/src/features/deletion/eraseUser';
import { createPasswordReset } from '../../server/src/features/passwordResets/passwordResets';
import { OWN_DATA_CONTENT } from '../support/ownDataFixtures';
import { signInOnNewPhone } from '../support/testPhone';
import { createRequester, createUser, startPostgresServer } from '../support/testServer';
import { findRowsContaining } from '../support/userTables';
import { buildUpload } from '../support/walletFixtures';
import { ALL_ROUTE_CASES } from './allRouteCases';

const UNAUTHENTICATED_RESPONSE = { status: 401, body: { code: 'unauthenticated' } };
/** These are no-ops without the caller's rows, so their 204 is also correct after the deletion. */
const NO_OP_ROUTES = ['DELETE /community/blocks/{id}', 'DELETE /posts/{id}/hug', 'PUT /posts/{id}/read'];
const WRITE_CASES = ALL_ROUTE_CASES.filter(
  ({ route, method, access }) => access !== 'public' && method !== 'GET' && !NO_OP_ROUTES.includes(route),
);

// The in-memory stores have no foreign keys.
const server = await startPostgresServer(OWN_DATA_CONTENT);
const { attempts, sessions, users } = server.stores;
const sendAnonymously = createRequester(server);
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

function eraseUserAfterNextCall(user, store, methodName) {
  const originalMethod = store[methodName];
  vi.spyOn(store, methodName).mockImplementationOnce(async (...args) => {
    const result = await originalMethod(...args);
    await eraseUser(server.stores, user.id);
    return result;
  });
}

describe('an account deletion after the access check', () => {
  it.each(WRITE_CASES)('answers $route with unauthenticated', async ({ method, prepareRequest }) => {
    const user = await createUser(server);
    const { url, payload } = await prepareRequest(user);
    eraseUserAfterNextCall(user, sessions, 'findCaller');
    expect(await user.sendRequest(method, url, payload)).toMatchObject(UNAUTHENTICATED_RESPONSE);
  });

  it('leaves no row of an upload', async () => {
    const user = await createUser(server);
    eraseUserAfterNextCall(user, sessions, 'findCaller');
    await user.sendRequest('POST', '/findings', await buildUpload());
    expect(await findRowsContaining(server.database, user.id)).toEqual({});
  });

  it('signs out the uploading phone', async () => {
    const user = await createUser(server);
    const phone = await signInOnNewPhone(server, user.id);
    onTestFinished(() => phone.terminateApp());
    eraseUserAfterNextCall(user, sessions, 'findCaller');

    const upload = phone.session.api.requestBody({
      method: 'POST',
      url: '/findings',
      data: await buildUpload(),
    });

    await expect(upload).rejects.toMatchObject({ code: 'account_deleted' });
    await expect.poll(() => phone.manager.getState().status).toBe('signedOut');
  });

  it('leaves the code of an activation unused', async () => {
    const [user, otherUser] = [await createUser(server), await createUser(server)];
    const code = await issueCode(server);
    eraseUserAfterNextCall(user, sessions, 'findCaller');
    await user.sendRequest('POST', '/licence/activate', { code });
    expect((await otherUser.sendRequest('POST', '/licence/activate', { code })).status).toBe(200);
  });
});

describe('an account deletion during a public request', () => {
  it('answers a sign-in with wrong_credentials', async () => {
    const user = await createUser(server);
    eraseUserAfterNextCall(user, users, 'findByEmail');
    const { body } = await sendAnonymously('POST', '/auth/login', {
      email: user.email,
      password: TEST_PASSWORD,
    });
    expect(body.code).toBe('wrong_credentials');
  });

  it('answers a reset request as it does for an unknown address', async () => {
    const user = await createUser(server);
    eraseUserAfterNextCall(user, users, 'findByEmail');
    expect((await sendAnonymously('POST', '/auth/reset', { email: user.email })).status).toBe(202);
  });

  it('answers a reset confirmation with reset_code_invalid', async () => {
    const user = await createUser(server);
    const [code] = (await createPasswordReset(server, user.email)).text.match(`\\d{${RESET_CODE_LENGTH}}`);
    eraseUserAfterNextCall(user, attempts, 'deleteByKey');
    const confirmation = { email: user.email, code, password: TEST_PASSWORD };
    expect((await sendAnonymously('POST', '/auth/reset/confirm', confirmation)).body.code).toBe(
      'reset_code_invalid',
    );
  });
});
