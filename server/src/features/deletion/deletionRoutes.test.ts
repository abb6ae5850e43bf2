import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { issueCode, TEST_PASSWORD } from '../../../../dev/server/testAccounts';
import { describeApi } from '../../../../test/support/describeApi';
import { createUserWithData, OWN_DATA_CONTENT } from '../../../../test/support/ownDataFixtures';
import { createRequester, createUser } from '../../../../test/support/testServer';
import { PASSWORD_RATE_LIMIT } from '../accounts/passwords';

function requestDeletion(user, password = TEST_PASSWORD) {
  return user.sendRequest('POST', '/me/deletion', { password });
}

describeApi(
  'POST /me/deletion',
  server => {
    const sendAnonymously = createRequester(server);

    it('refuses a wrong password with a 403 and keeps the account', async () => {
      const user = await createUser(server);
      expect(await requestDeletion(user, 'wrong')).toMatchObject({
        status: 403,
        body: { code: 'wrong_password' },
      });
      expect((await user.sendRequest('GET', '/me')).body.email).toBe(user.email);
    });

    it('refuses even the correct password after too many wrong ones', async () => {
      const user = await createUser(server);
      for (let index = 0; index < PASSWORD_RATE_LIMIT.maxAttempts; index += 1) {
        await requestDeletion(user, 'wrong');
      }
      expect((await requestDeletion(user)).status).toBe(429);
    });

    it('works before activation', async () => {
      expect((await requestDeletion(await createUser(server, { licenceDays: null }))).status).toBe(204);
    });

    it('works after the licence has expired', async () => {
      const user = await createUser(server, { licenceDays: 1 });
      server.clock.advanceBy({ days: 2 });
      expect((await requestDeletion(user)).status).toBe(204);
    });

    it('invalidates an unexpired access token', async () => {
      const user = await createUser(server);
      await requestDeletion(user);
      expect((await createRequester(server, user.tokens.accessToken)('GET', '/sync')).status).toBe(401);
    });

    it('answers a later refresh with account_deleted', async () => {
      const user = await createUser(server);
      await requestDeletion(user);
      const { body } = await sendAnonymously('POST', '/auth/refresh', {
        refreshToken: user.tokens.refreshToken,
      });
      expect(body.code).toBe('account_deleted');
    });

    it('answers a refresh for an unknown user id as it does for an ended session', async () => {
      const { body } = await sendAnonymously('POST', '/auth/refresh', {
        refreshToken: `${randomUUID()}.secret`,
      });
      expect(body.code).toBe('session_ended');
    });

    it('frees the e-mail address', async () => {
      const user = await createUser(server);
      await requestDeletion(user);
      const registration = { email: user.email, password: TEST_PASSWORD, consent: true };
      expect((await sendAnonymously('POST', '/auth/register', registration)).status).toBe(201);
    });

    it('keeps the activation code spent', async () => {
      const code = await issueCode(server);
      const user = await createUser(server, { licenceDays: null });
      await user.sendRequest('POST', '/licence/activate', { code });
      await requestDeletion(user);

      const otherUser = await createUser(server, { licenceDays: null });
      expect((await otherUser.sendRequest('POST', '/licence/activate', { code })).body.code).toBe(
        'code_used',
      );
    });

    it('ends the share links', async () => {
      const { user, share } = await createUserWithData(server);
      await requestDeletion(user);
      expect((await sendAnonymously('GET', share.path)).body).toContain('Link no longer available.');
    });

    it('shows the posts as by a former member', async () => {
      const { user, member, post } = await createUserWithData(server);
      await requestDeletion(user);
      const { body } = await member.sendRequest('GET', `/posts/${post.id}`);
      expect(body).toMatchObject({ body: post.body, nickname: 'former member' });
    });

    it('shows the comments as by a former member', async () => {
      const { user, member, memberPost } = await createUserWithData(server);
      await requestDeletion(user);
      const { body } = await member.sendRequest('GET', `/posts/${memberPost.id}/comments`);
      expect(body.items).toMatchObject([{ nickname: 'former member' }]);
    });
  },
  OWN_DATA_CONTENT,
);

describeApi('POST /auth/deletion-status', server => {
  const getStatus = (userId: string) => createRequester(server)('POST', '/auth/deletion-status', { userId });

  it('is true for a deleted account', async () => {
    const user = await createUser(server);
    await requestDeletion(user);
    expect((await getStatus(user.id)).body).toEqual({ isDeleted: true });
  });

  it('is false for a live and an unknown account alike', async () => {
    const user = await createUser(server);
    const expected = { status: 200, body: { isDeleted: false } };
    expect([await getStatus(user.id), await getStatus(randomUUID())]).toMatchObject([expected, expected]);
  });
});
