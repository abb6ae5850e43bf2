import { favouriteCollection, goalCollection, setGoalDone } from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { buildGoal } from '../../test/support/goalFixtures';
import { setUpStandInBackend } from '../../test/support/standInBackend';

const { server, addPhone, createUserWithPhone } = await setUpStandInBackend();

const saveGoal = (phone, goal) => phone.session.records.saveRecord(goalCollection, goal);
const listPhoneGoals = phone => phone.session.records.listRecords(goalCollection);
const listServerGoals = async user => (await user.sendRequest('GET', '/goals')).body.items;
const buildDoneGoal = fields => setGoalDone(buildGoal(fields), true, server.clock.now());

describe('synchronize', () => {
  it('shows a queued write before the server has it', async () => {
    const { phone } = await createUserWithPhone();
    phone.device.isOffline = true;
    await saveGoal(phone, buildGoal());
    expect(await listPhoneGoals(phone)).toEqual([buildGoal()]);
  });

  it('saves a tick once, on its own date, after a restart offline and a reconnection the next day', async () => {
    const { user, phone } = await createUserWithPhone();
    const goal = buildDoneGoal({ date: '2027-01-11' });
    phone.device.isOffline = true;
    await saveGoal(phone, goal);
    await phone.restartApp();

    server.clock.advanceBy({ days: 1 });
    phone.device.isOffline = false;
    await phone.synchronize();

    expect(await listServerGoals(user)).toEqual([goal]);
  });

  it.each(['serverError', 'dropReply'])('keeps a write queued during the failure %s', async mode => {
    const { phone } = await createUserWithPhone();
    server.failureSwitch.mode = mode;
    await saveGoal(phone, buildGoal());
    await phone.synchronize();
    expect(phone.session.outbox.listEntries().map(entry => entry.refusalCode)).toEqual([undefined]);
  });

  it("does not take a captive portal's page for a confirmation", async () => {
    const { phone } = await createUserWithPhone();
    phone.device.http.defaults.adapter = async config => ({
      config,
      status: 200,
      data: '<html>',
      headers: { 'content-type': 'text/html' },
    });
    await saveGoal(phone, buildGoal());
    await phone.synchronize();
    expect(phone.session.outbox.listEntries()).toHaveLength(1);
  });

  it('sets a refused write aside and sends the next one', async () => {
    const { user, phone } = await createUserWithPhone();
    await phone.session.records.saveRecord(favouriteCollection, { contentId: 'Not An Id' });
    await saveGoal(phone, buildGoal());
    await phone.synchronize();

    expect(phone.session.outbox.listEntries()).toMatchObject([{ refusalCode: 'invalid_request' }]);
    expect(await listServerGoals(user)).toEqual([buildGoal()]);
  });

  it('gives two phones the goal that one of them has done', async () => {
    const { user, phone: firstPhone } = await createUserWithPhone();
    const secondPhone = await addPhone(user);
    const doneGoal = buildDoneGoal({ contentRef: 'second' });
    await saveGoal(firstPhone, buildGoal({ contentRef: 'first' }));
    await firstPhone.synchronize();
    await saveGoal(secondPhone, doneGoal);

    await secondPhone.synchronize();
    await firstPhone.synchronize();

    expect([await listPhoneGoals(firstPhone), await listPhoneGoals(secondPhone)]).toEqual([
      [doneGoal],
      [doneGoal],
    ]);
  });

  it('merges a queued profile change with one from another device', async () => {
    const { user, phone } = await createUserWithPhone();
    phone.device.isOffline = true;
    await phone.session.account.updateProfile({ diets: ['vegan'] });
    await user.sendRequest('PATCH', '/me/profile', { fitnessLevel: 2 });

    phone.device.isOffline = false;
    await phone.synchronize();

    expect(phone.session.account.getAccount().profile).toMatchObject({ diets: ['vegan'], fitnessLevel: 2 });
  });

  it('keeps an allergy that another device added while a change of diets was queued', async () => {
    const { user, phone } = await createUserWithPhone();
    phone.device.isOffline = true;
    await phone.session.account.updateProfile({ diets: ['vegan'] });
    await user.sendRequest('PATCH', '/me/profile', { diets: ['peanut_free'] });

    phone.device.isOffline = false;
    await phone.synchronize();

    expect((await user.sendRequest('GET', '/me')).body.profile.diets).toEqual(['peanut_free', 'vegan']);
  });

  it('removes only the precaution that the user lifted on this device', async () => {
    const { user, phone } = await createUserWithPhone({ profile: { precautions: ['port_or_picc'] } });
    await user.sendRequest('PATCH', '/me/profile', { precautions: ['port_or_picc', 'bone_metastases'] });

    await phone.session.account.updateProfile({ precautions: [] });
    await phone.synchronize();

    expect(phone.session.account.getAccount().profile.precautions).toEqual(['bone_metastases']);
  });

  it('keeps an allergy that was pulled while the profile form was open', async () => {
    const { user, phone } = await createUserWithPhone();
    const baseProfile = phone.session.account.getAccount().profile;
    await user.sendRequest('PATCH', '/me/profile', { diets: ['peanut_free'] });
    await phone.synchronize();

    phone.device.isOffline = true;
    await phone.session.account.updateProfile({ diets: ['vegan'] }, baseProfile);

    expect(phone.session.account.getAccount().profile.diets).toEqual(['peanut_free', 'vegan']);
  });

  it('sends a profile change that an earlier release queued without editedAt and previous', async () => {
    const { user, phone } = await createUserWithPhone({ profile: { diets: ['vegetarian'] } });
    await phone.session.outbox.appendWrite({ kind: 'profile', changes: { diets: ['vegan'] } });
    await phone.synchronize();

    expect((await user.sendRequest('GET', '/me')).body.profile.diets).toEqual(['vegan']);
  });

  it('applies a profile edit from a phone whose clock is behind that of the previous edit', async () => {
    const { user, phone } = await createUserWithPhone();
    await user.sendRequest('PATCH', '/me/profile', { fitnessLevel: 2, editedAt: '2030-01-01T00:00:00.000Z' });
    await phone.synchronize();

    await phone.session.account.updateProfile({ fitnessLevel: 3 });
    await phone.synchronize();

    expect((await user.sendRequest('GET', '/me')).body.profile.fitnessLevel).toBe(3);
  });

  it('sends queued writes after the licence has expired', async () => {
    const { user, phone } = await createUserWithPhone({ licenceDays: 1 });
    server.clock.advanceBy({ days: 2 });
    await saveGoal(phone, buildGoal());
    await phone.synchronize();
    expect(await listServerGoals(user)).toEqual([buildGoal()]);
  });
});
