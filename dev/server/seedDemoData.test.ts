import { afterAll, describe, expect, it } from 'vitest';

import { getAccount } from '../../server/src/features/accounts/accounts';
import { loadCommunityGroups } from '../../server/src/features/content/communityGroups/loadCommunityGroups';
import { startSession } from '../../server/src/features/sessions/sessions';
import { createRequester, startPostgresServer } from '../../test/support/testServer';
import { CHEMOTHERAPY_LOGIN, DEMO_LOGINS, EXPIRED_LOGIN, SURGERY_LOGIN } from './demoLogins';
import { seedDemoData } from './seedDemoData';
import { loadShippedCatalogue } from './shippedCatalogue';

const server = await startPostgresServer({ community_groups: loadCommunityGroups() });
await seedDemoData(server, loadShippedCatalogue);
afterAll(() => server.close());

const getUserId = async ({ email }) => (await server.stores.users.findByEmail(email)).id;

describe('seedDemoData', () => {
  it.each([
    ['active', CHEMOTHERAPY_LOGIN],
    ['active', SURGERY_LOGIN],
    ['expired', EXPIRED_LOGIN],
  ])('creates login %# with an %s licence', async (expectedStatus, login) => {
    const { licence } = await getAccount(server, await getUserId(login));
    expect(licence.status).toBe(expectedStatus);
  });

  it.each(DEMO_LOGINS)('stores more than two weeks of check-ins for $email', async login => {
    const checkIns = await server.stores.records.listValues(await getUserId(login), 'check-ins', {});
    expect(checkIns.length).toBeGreaterThan(14);
  });

  it('does not duplicate the posts on a second run', async () => {
    await seedDemoData(server, loadShippedCatalogue);

    const { accessToken } = await startSession(server, await getUserId(CHEMOTHERAPY_LOGIN));
    const { body } = await createRequester(server, accessToken)('GET', '/community/groups/surgery/posts');
    expect(body.items).toHaveLength(1);
  });
});
