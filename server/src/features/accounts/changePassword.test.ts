import { expect, it } from 'vitest';

import { TEST_PASSWORD } from '../../../../dev/server/testAccounts';
import { describeApi } from '../../../../test/support/describeApi';
import { createRequester, createUser } from '../../../../test/support/testServer';
import { createPasswordReset } from '../passwordResets/passwordResets';
import { PASSWORD_RATE_LIMIT } from './passwords';

const NEW_PASSWORD = 'leaves open each morning';

describeApi('POST /me/password', server => {
  const sendAnonymously = createRequester(server);

  function changePassword(user, overrides = {}) {
    const change = { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD, ...overrides };
    return createRequester(server, user.tokens.accessToken)('POST', '/me/password', change);
  }
  const logIn = ({ email }, password) => sendAnonymously('POST', '/auth/login', { email, password });
  const refreshTokens = ({ refreshToken }) => sendAnonymously('POST', '/auth/refresh', { refreshToken });

  it('replaces the password', async () => {
    const user = await createUser(server);
    await changePassword(user);
    expect((await logIn(user, TEST_PASSWORD)).status).toBe(401);
    expect((await logIn(user, NEW_PASSWORD)).status).toBe(200);
  });

  it("keeps the caller's session", async () => {
    const user = await createUser(server);
    await changePassword(user);
    expect((await refreshTokens(user.tokens)).status).toBe(200);
  });

  it("ends the user's other sessions", async () => {
    const user = await createUser(server);
    const { body: otherTokens } = await logIn(user, TEST_PASSWORD);
    await changePassword(user);
    expect((await refreshTokens(otherTokens)).body.code).toBe('session_ended');
  });

  it("keeps another user's session", async () => {
    const otherUser = await createUser(server);
    await changePassword(await createUser(server));
    expect((await refreshTokens(otherUser.tokens)).status).toBe(200);
  });

  it('invalidates a pending reset code', async () => {
    const user = await createUser(server);
    const [code] = /\d{8}/.exec((await createPasswordReset(server, user.email)).text);
    await changePassword(user);
    const confirmation = { email: user.email, code, password: 'a third password' };
    expect((await sendAnonymously('POST', '/auth/reset/confirm', confirmation)).body.code).toBe(
      'reset_code_invalid',
    );
  });

  it('refuses a wrong current password with a 403 and keeps the password', async () => {
    const user = await createUser(server);
    const response = await changePassword(user, { currentPassword: 'wrong' });
    expect(response).toMatchObject({ status: 403, body: { code: 'wrong_password' } });
    expect((await logIn(user, TEST_PASSWORD)).status).toBe(200);
  });

  it('refuses even the correct password after too many wrong ones', async () => {
    const user = await createUser(server);
    for (let index = 0; index < PASSWORD_RATE_LIMIT.maxAttempts; index += 1) {
      await changePassword(user, { currentPassword: 'wrong' });
    }
    expect((await changePassword(user)).status).toBe(429);
  });

  it('refuses a new password that is too short', async () => {
    const { body } = await changePassword(await createUser(server), { newPassword: 'short' });
    expect(body.message).toContain('newPassword must have at least 8 characters');
  });
});
