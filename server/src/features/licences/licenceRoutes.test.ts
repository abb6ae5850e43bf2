import { differenceInHours } from 'date-fns';
import countBy from 'lodash/countBy';
import times from 'lodash/times';
import { expect, it } from 'vitest';

import { issueCode } from '../../../../dev/server/testAccounts';
import { describeApi } from '../../../../test/support/describeApi';
import { createUser } from '../../../../test/support/testServer';

const UNKNOWN_CODE = 'A'.repeat(16);

function activateCode(user, code) {
  return user.sendRequest('POST', '/licence/activate', { code });
}

async function failActivation(user, failureCount) {
  let response;
  for (let index = 0; index < failureCount; index += 1) {
    response = await activateCode(user, UNKNOWN_CODE);
  }
  return response;
}

describeApi('activation', server => {
  const createUnlicensedUser = () => createUser(server, { licenceDays: null });
  const countRemainingDays = ({ body }) =>
    Math.round(differenceInHours(body.validUntil, server.clock.now()) / 24);

  it("starts a licence of the code's duration", async () => {
    const response = await activateCode(await createUnlicensedUser(), await issueCode(server, 30));
    expect(countRemainingDays(response)).toBe(30);
  });

  it('ignores case, spaces and dashes, and reads 0 as O and 1 as I', async () => {
    const code = await issueCode(server);
    const typedCode = ` ${code.replace(/O/g, '0').replace(/I/g, '1').toLowerCase().match(/.{4}/g).join(' – ')}\n`;
    expect((await activateCode(await createUnlicensedUser(), typedCode)).body.status).toBe('active');
  });

  it('refuses an unknown code', async () => {
    expect((await activateCode(await createUnlicensedUser(), UNKNOWN_CODE)).body.code).toBe('code_invalid');
  });

  it('refuses an expired code', async () => {
    const code = await issueCode(server);
    server.clock.advanceBy({ days: 367 });
    expect((await activateCode(await createUnlicensedUser(), code)).body.code).toBe('code_expired');
  });

  it('gives a code to exactly one of twenty racing accounts', async () => {
    const code = await issueCode(server);
    const users = await Promise.all(times(20, createUnlicensedUser));
    const responses = await Promise.all(users.map(user => activateCode(user, code)));
    expect(countBy(responses, ({ body }) => body.message ?? body.status)).toEqual({
      active: 1,
      'Code already used': 19,
    });
  });

  it('adds a renewal to the end of a running licence', async () => {
    const user = await createUser(server, { licenceDays: 10 });
    expect(countRemainingDays(await activateCode(user, await issueCode(server, 90)))).toBe(100);
  });

  it('starts a renewal now when the licence has expired', async () => {
    const user = await createUser(server, { licenceDays: 10 });
    server.clock.advanceBy({ days: 50 });
    expect(countRemainingDays(await activateCode(user, await issueCode(server, 90)))).toBe(90);
  });

  it('returns the running licence unextended when its code is sent again', async () => {
    const [user, code] = [await createUnlicensedUser(), await issueCode(server)];
    const firstResponse = await activateCode(user, code);
    expect((await activateCode(user, code)).body).toEqual(firstResponse.body);
  });

  it('refuses the code of an expired licence', async () => {
    const [user, code] = [await createUnlicensedUser(), await issueCode(server, 1)];
    await activateCode(user, code);
    server.clock.advanceBy({ days: 2 });
    expect((await activateCode(user, code)).body.code).toBe('code_used');
  });

  it('answers the fifth failure with 429 and Retry-After', async () => {
    expect(await failActivation(await createUnlicensedUser(), 5)).toMatchObject({
      status: 429,
      headers: { 'retry-after': '900' },
    });
  });

  it.each([
    [14, 429],
    [15, 200],
  ])('answers a valid code %i minutes into a block with %i', async (minutes, expectedStatus) => {
    const user = await createUnlicensedUser();
    await failActivation(user, 5);
    server.clock.advanceBy({ minutes });
    expect((await activateCode(user, await issueCode(server))).status).toBe(expectedStatus);
  });

  it('does not count failures older than 10 minutes', async () => {
    const user = await createUnlicensedUser();
    await failActivation(user, 4);
    server.clock.advanceBy({ minutes: 10 });
    expect((await failActivation(user, 1)).status).toBe(400);
  });

  it('holds the limit under parallel attempts', async () => {
    const user = await createUnlicensedUser();
    const responses = await Promise.all(times(20, () => activateCode(user, UNKNOWN_CODE)));
    expect(countBy(responses, 'status')).toEqual({ 400: 4, 429: 16 });
  });
});
