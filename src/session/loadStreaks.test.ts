import {
  addLocalDays,
  countBestStreakDays,
  countStreakDays,
  goalCollection,
  setGoalDone,
} from '@sorrel/domain';
import fc from 'fast-check';
import range from 'lodash/range';
import { describe, expect, it, vi } from 'vitest';

import { PROPERTY_OPTIONS } from '../../test/support/goalArbitraries';
import { buildGoal } from '../../test/support/goalFixtures';
import { setUpStandInBackend } from '../../test/support/standInBackend';
import { loadStreaks } from './loadStreaks';

const TODAY = '2027-01-11';

const { server, addPhone, createUserWithPhone } = await setUpStandInBackend();

function saveGoals(phone, dayOffsets, done) {
  server.clock.advanceBy({ seconds: 1 });
  const goals = dayOffsets.map(offset =>
    setGoalDone(buildGoal({ date: addLocalDays(TODAY, offset) }), done, server.clock.now()),
  );
  return phone.session.records.saveRecords(goalCollection, goals);
}

async function createPhoneWithCheckpoint() {
  const { user, phone } = await createUserWithPhone();
  await saveGoals(phone, range(-50, 0), true);
  await phone.synchronize();
  await loadStreaks(phone.session, TODAY);
  return { user, phone };
}

describe('loadStreaks', () => {
  it("reads only this month's goals after a restart", async () => {
    const { phone } = await createPhoneWithCheckpoint();
    await phone.restartApp();
    await phone.session.reminders.requestReconciliation();
    const listRecords = vi.spyOn(phone.session.records, 'listRecords');

    expect(await loadStreaks(phone.session, TODAY)).toEqual({ dayCount: 50, bestDayCount: 50 });
    expect(listRecords.mock.calls.map(([, keyRange]) => keyRange.from)).toEqual(['2027-01-01']);
  });

  it('recounts after another device changes a goal before the checkpoint', async () => {
    const { user, phone } = await createPhoneWithCheckpoint();
    const otherPhone = await addPhone(user);
    await saveGoals(otherPhone, [-20], false);
    await otherPhone.synchronize();
    await phone.synchronize();

    expect(await loadStreaks(phone.session, TODAY)).toEqual({ dayCount: 19, bestDayCount: 30 });
  });

  it('recounts after a queued write changes a goal before the checkpoint', async () => {
    const { phone } = await createPhoneWithCheckpoint();
    phone.device.isOffline = true;
    await saveGoals(phone, [-20], false);

    expect(await loadStreaks(phone.session, TODAY)).toEqual({ dayCount: 19, bestDayCount: 30 });
  });

  it('equals a count of the whole history, whichever way the date moves', async () => {
    const { phone } = await createPhoneWithCheckpoint();
    await saveGoals(phone, [-44, -5], false);
    const goals = await phone.session.records.listRecords(goalCollection);

    await fc.assert(
      fc.asyncProperty(fc.integer({ min: -55, max: 25 }), async dayOffset => {
        const date = addLocalDays(TODAY, dayOffset);
        expect(await loadStreaks(phone.session, date)).toEqual({
          dayCount: countStreakDays(goals, date),
          bestDayCount: countBestStreakDays(goals, date),
        });
      }),
      { ...PROPERTY_OPTIONS, numRuns: 500 },
    );
  });
});
