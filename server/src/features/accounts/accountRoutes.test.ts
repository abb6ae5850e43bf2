import { expect, it } from 'vitest';

import { describeApi } from '../../../../test/support/describeApi';
import { createUser } from '../../../../test/support/testServer';

function patchProfile(user, changes) {
  return user.sendRequest('PATCH', '/me/profile', changes);
}

describeApi('profile', server => {
  it('keeps parallel changes to different fields', async () => {
    const user = await createUser(server);
    await Promise.all([patchProfile(user, { diets: ['vegan'] }), patchProfile(user, { fitnessLevel: 2 })]);
    expect((await user.sendRequest('GET', '/me')).body.profile).toEqual({
      ...user.profile,
      diets: ['vegan'],
      fitnessLevel: 2,
    });
  });

  it('refuses a partial profile before setup', async () => {
    const user = await createUser(server, { profile: null });
    expect((await patchProfile(user, { fitnessLevel: 2 })).body.code).toBe('profile_required');
  });

  it('normalises the spaces in a nickname', async () => {
    expect((await patchProfile(await createUser(server), { nickname: '  Zoë   May ' })).body.nickname).toBe(
      'Zoë May',
    );
  });

  it('refuses a nickname that is taken in another case', async () => {
    await createUser(server, { profile: { nickname: 'Linnet' } });
    expect((await patchProfile(await createUser(server), { nickname: 'LINNET ' })).body.code).toBe(
      'nickname_taken',
    );
  });

  it.each(['ab', 'x'.repeat(21), 'Moderator', 'former  member', '<b>bold</b>', 'wren\u200b'])(
    'refuses the nickname %j',
    async nickname => {
      expect((await patchProfile(await createUser(server), { nickname })).status).toBe(400);
    },
  );

  it('accepts a pasted phone number with invisible direction marks', async () => {
    const careTeamPhone = '\u202d+44 20 7946 0000\u202c';
    expect((await patchProfile(await createUser(server), { careTeamPhone })).status).toBe(200);
  });

  it.each(['+44 (0)20 7946 0000', '(020) 7946-0000 ', '030/1234567'])(
    'accepts the phone number %j',
    async careTeamPhone => {
      expect((await patchProfile(await createUser(server), { careTeamPhone })).status).toBe(200);
    },
  );
});
