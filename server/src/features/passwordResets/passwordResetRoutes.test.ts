import times from 'lodash/times';
import { expect, it } from 'vitest';

import { describeApi } from '../../../../test/support/describeApi';
import { createRequester, createUser } from '../../../../test/support/testServer';

const NEW_PASSWORD = 'a new password';

describeApi('password reset', server => {
  const sendRequest = createRequester(server);
  const requestReset = email => sendRequest('POST', '/auth/reset', { email });
  const confirmReset = (email, code) =>
    sendRequest('POST', '/auth/reset/confirm', { email, code, password: NEW_PASSWORD });

  async function createUserWithResetCode() {
    const user = await createUser(server);
    await requestReset(user.email);
    const [code] = server.mailer.sentMails.at(-1).text.match(/\d{8}/);
    return { ...user, code };
  }

  it('sets the new password', async () => {
    const { email, code } = await createUserWithResetCode();
    await confirmReset(email, `${code.slice(0, 4)} ${code.slice(4)}`);
    expect((await sendRequest('POST', '/auth/login', { email, password: NEW_PASSWORD })).status).toBe(200);
  });

  it('ends the other sessions', async () => {
    const { email, code, tokens } = await createUserWithResetCode();
    await confirmReset(email, code);
    expect((await sendRequest('POST', '/auth/refresh', tokens)).body.code).toBe('session_ended');
  });

  it('gives an unknown address the same reply', async () => {
    const { status, body } = await requestReset((await createUser(server)).email);
    expect(await requestReset('unknown@example.com')).toMatchObject({ status, body });
  });

  it('accepts a code only once', async () => {
    const { email, code } = await createUserWithResetCode();
    await confirmReset(email, code);
    expect((await confirmReset(email, code)).body.code).toBe('reset_code_invalid');
  });

  it('expires a code after 30 minutes', async () => {
    const { email, code } = await createUserWithResetCode();
    server.clock.advanceBy({ minutes: 30 });
    expect((await confirmReset(email, code)).body.code).toBe('reset_code_invalid');
  });

  it('invalidates a code after five wrong guesses', async () => {
    const { email, code } = await createUserWithResetCode();
    await Promise.all(times(5, () => confirmReset(email, 'xxxxxxxx')));
    expect((await confirmReset(email, code)).body.code).toBe('reset_code_invalid');
  });

  it('sends at most five mails an hour to one address', async () => {
    const { email } = await createUser(server);
    await Promise.all(times(8, () => requestReset(email)));
    expect(server.mailer.sentMails.filter(mail => mail.to === email)).toHaveLength(5);
  });
});
