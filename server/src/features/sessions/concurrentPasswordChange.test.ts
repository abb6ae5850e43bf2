import { expect, it, vi } from 'vitest';

import { TEST_PASSWORD } from '../../../../dev/server/testAccounts';
import { describeApi } from '../../../../test/support/describeApi';
import { createRequester, createUser } from '../../../../test/support/testServer';
import { hashPassword } from '../accounts/passwords';

describeApi('POST /auth/login', server => {
  it('refuses a password that another process replaces while it is being verified', async () => {
    const user = await createUser(server);
    const { users } = server.stores;
    vi.spyOn(users, 'findByEmail').mockImplementationOnce(async email => {
      const row = structuredClone(await users.findByEmail(email));
      await users.updatePasswordHash(user.id, await hashPassword('a new password'));
      return row;
    });

    const credentials = { email: user.email, password: TEST_PASSWORD };
    const { body } = await createRequester(server)('POST', '/auth/login', credentials);

    expect(body.code).toBe('wrong_credentials');
  });
});
