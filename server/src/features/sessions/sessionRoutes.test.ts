import countBy from 'lodash/countBy';
import times from 'lodash/times';
import { expect, it } from 'vitest';

import { TEST_PASSWORD } from '../../../../dev/server/testAccounts';
import { describeApi } from '../../../../test/support/describeApi';
import { createRequester, createUser } from '../../../../test/support/testServer';

describeApi('sessions', server => {
  const sendRequest = createRequester(server);
  const registerAccount = fields =>
    sendRequest('POST', '/auth/register', {
      email: 'new@example.com',
      password: TEST_PASSWORD,
      consent: true,
      ...fields,
    });
  const logIn = (email, password = TEST_PASSWORD) => sendRequest('POST', '/auth/login', { email, password });
  const refreshTokens = ({ refreshToken }) => sendRequest('POST', '/auth/refresh', { refreshToken });
  const getAccount = ({ accessToken }) => createRequester(server, accessToken)('GET', '/me');

  it('registers an account without a licence or a profile', async () => {
    const { body: tokens } = await registerAccount({ email: ' First@Example.com ' });
    expect((await getAccount(tokens)).body).toMatchObject({
      email: 'first@example.com',
      licence: null,
      profile: null,
    });
  });

  it('stores the password as an argon2id hash', async () => {
    const { id } = await createUser(server);
    expect((await server.stores.users.findById(id)).passwordHash).toMatch(/^\$argon2id\$/);
  });

  it.each([
    [{ consent: false }, 'consent to store health data must be true'],
    [{ password: '1234567' }, 'password must have at least 8 characters'],
    [{ email: 'nobody' }, 'email must be an e-mail address'],
  ])('refuses a registration with %o', async (fields, message) => {
    expect(await registerAccount(fields)).toMatchObject({ status: 400, body: { message } });
  });

  it('refuses a registered address in another case', async () => {
    const { email } = await createUser(server);
    expect((await registerAccount({ email: email.toUpperCase() })).body.code).toBe('email_taken');
  });

  it('signs in with an address in another case and with spaces', async () => {
    const { id, email } = await createUser(server);
    expect((await logIn(` ${email.toUpperCase()} `)).body.userId).toBe(id);
  });

  it('answers a wrong password like an unknown address', async () => {
    const { email } = await createUser(server);
    const responses = [await logIn(email, 'wrong password'), await logIn('unknown@example.com')];
    expect(responses.map(({ body }) => body.code)).toEqual(['wrong_credentials', 'wrong_credentials']);
  });

  it('limits parallel password guesses to ten', async () => {
    const { email } = await createUser(server);
    const responses = await Promise.all(times(15, () => logIn(email, 'wrong password')));
    expect(countBy(responses, 'status')).toEqual({ 401: 10, 429: 5 });
  });

  it('lifts the sign-in limit after 15 minutes', async () => {
    const { email } = await createUser(server);
    await Promise.all(times(10, () => logIn(email, 'wrong password')));
    server.clock.advanceBy({ minutes: 15 });
    expect((await logIn(email)).status).toBe(200);
  });

  it('expires an access token after 15 minutes', async () => {
    const { tokens } = await createUser(server);
    server.clock.advanceBy({ minutes: 15 });
    expect((await getAccount(tokens)).status).toBe(401);
  });

  it('expires an access token that it has already verified', async () => {
    const { tokens } = await createUser(server);
    await getAccount(tokens);
    server.clock.advanceBy({ minutes: 15 });
    expect((await getAccount(tokens)).status).toBe(401);
  });

  it('rejects an already verified access token after sign-out', async () => {
    const { tokens } = await createUser(server);
    await getAccount(tokens);
    await sendRequest('POST', '/auth/logout', { refreshToken: tokens.refreshToken });
    expect((await getAccount(tokens)).status).toBe(401);
  });

  it('returns the same refresh token when a refresh is retried', async () => {
    const { tokens } = await createUser(server);
    const [first, retry] = [await refreshTokens(tokens), await refreshTokens(tokens)];
    expect(retry).toMatchObject({ status: 200, body: { refreshToken: first.body.refreshToken } });
  });

  it('rejects a refresh token once its successor has been used', async () => {
    const { tokens } = await createUser(server);
    await refreshTokens((await refreshTokens(tokens)).body);
    expect((await refreshTokens(tokens)).body.code).toBe('session_ended');
  });

  it('ends a session that was idle for 180 days', async () => {
    const { tokens } = await createUser(server);
    server.clock.advanceBy({ days: 181 });
    expect((await refreshTokens(tokens)).body.code).toBe('session_ended');
  });

  it('invalidates both tokens at sign-out', async () => {
    const { tokens } = await createUser(server);
    await sendRequest('POST', '/auth/logout', { refreshToken: tokens.refreshToken });
    expect([(await getAccount(tokens)).status, (await refreshTokens(tokens)).status]).toEqual([401, 401]);
  });
});
