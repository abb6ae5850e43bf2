import { beforeAll, describe, expect, it } from 'vitest';

import { loadCommunityGroups } from '../../server/src/features/content/communityGroups/loadCommunityGroups';
import { describeApi } from '../support/describeApi';
import { buildGoal } from '../support/goalFixtures';
import { createRequester, createUser } from '../support/testServer';
import { ALL_ROUTE_CASES } from './allRouteCases';
import { PRIVATE_TEXT } from './routeCase';

const ACCESS_ERROR_CODES = ['unauthenticated', 'licence_required', 'licence_expired'];

const EXPECTED_ERROR_CODES = {
  public: {},
  account: { anonymous: 'unauthenticated' },
  anyLicence: { anonymous: 'unauthenticated', unlicensed: 'licence_required' },
  activeLicence: { anonymous: 'unauthenticated', unlicensed: 'licence_required', expired: 'licence_expired' },
};

/** The routes that together return all of a user's private data. */
const PRIVATE_DATA_PATHS = ['/sync', '/findings', '/shares'];

function readPrivateData(user) {
  return Promise.all(PRIVATE_DATA_PATHS.map(async path => (await user.sendRequest('GET', path)).body));
}

describeApi(
  'route access',
  server => {
    let owner;
    let requesters;

    beforeAll(async () => {
      server.clock.advanceBy({ days: -2 });
      const expiredUser = await createUser(server, { licenceDays: 1 });
      server.clock.offsetMs = 0;
      const unlicensedUser = await createUser(server, { licenceDays: null });
      requesters = {
        anonymous: createRequester(server),
        unlicensed: unlicensedUser.sendRequest,
        expired: expiredUser.sendRequest,
      };
      owner = await createUser(server);
      await owner.sendRequest('PUT', '/goals', buildGoal({ text: PRIVATE_TEXT }));
    });

    it('has a case for every route of the server', () => {
      const routes = Object.entries(server.api.swagger().paths).flatMap(([path, operations]) =>
        Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
      );
      expect(ALL_ROUTE_CASES.map(({ route }) => route).sort()).toEqual(routes.sort());
    });

    describe.each(ALL_ROUTE_CASES)('$route', ({ method, access, prepareRequest }) => {
      it.each(['anonymous', 'unlicensed', 'expired'])(
        `applies the access level ${access} to an %s caller`,
        async caller => {
          const { url, payload } = await prepareRequest(owner);
          const { body } = await requesters[caller](method, url, payload);
          expect(ACCESS_ERROR_CODES.find(code => code === body?.code)).toBe(
            EXPECTED_ERROR_CODES[access][caller],
          );
        },
      );

      if (access !== 'public') {
        it("lets another user neither read nor change the owner's data", async () => {
          const { url, payload } = await prepareRequest(owner);
          const dataBefore = await readPrivateData(owner);
          const otherUser = await createUser(server);

          const { body, bytes } = await otherUser.sendRequest(method, url, payload);

          expect(['invalid_request', 'internal_error']).not.toContain(body?.code);
          expect(bytes.toString()).not.toMatch(new RegExp([PRIVATE_TEXT, owner.id, owner.email].join('|')));
          expect(await readPrivateData(owner)).toEqual(dataBefore);
        });
      }
    });
  },
  { community_groups: loadCommunityGroups() },
);
