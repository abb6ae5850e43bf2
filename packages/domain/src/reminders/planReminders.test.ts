import { afterAll, describe, expect, it, vi } from 'vitest';

import { buildAppointment } from '../../../../test/support/appointmentFixtures';
import { buildGoal } from '../../../../test/support/goalFixtures';
import { AREAS } from '../goals/goal';
import { planReminders } from './planReminders';

vi.stubEnv('TZ', 'Europe/Berlin');
afterAll(() => vi.unstubAllEnvs());

// 07:00 in Berlin, on the day before the clocks go forward.
const NOW = new Date('2027-03-27T06:00:00Z');

function listFireTimes(
  { appointments = [], todaysGoals = [], appointmentReminders = true, dailyNudgeTime = null },
  now = NOW,
) {
  const sources = { appointments, todaysGoals, preferences: { appointmentReminders, dailyNudgeTime } };
  return planReminders(sources, now).map(({ fireAt }) => fireAt.toISOString());
}

const buildGoals = doneCount => AREAS.map((area, index) => buildGoal({ area, done: index < doneCount }));

describe('appointment reminders', () => {
  const startsAt = '2027-04-10T09:00:00.000Z';

  it.each([
    [null, []],
    [60, ['2027-04-10T08:00:00.000Z']],
    [1440, ['2027-04-09T09:00:00.000Z']],
    [2880, ['2027-04-08T09:00:00.000Z']],
  ])('plans a lead of %s minutes at %j', (reminderLeadMin, expectedTimes) => {
    expect(listFireTimes({ appointments: [buildAppointment({ startsAt, reminderLeadMin })] })).toEqual(
      expectedTimes,
    );
  });

  it('skips a reminder whose time has passed', () => {
    expect(
      listFireTimes({ appointments: [buildAppointment({ startsAt: '2027-03-27T06:30:00.000Z' })] }),
    ).toEqual([]);
  });

  it('plans none when the preference is off', () => {
    expect(
      listFireTimes({ appointments: [buildAppointment({ startsAt })], appointmentReminders: false }),
    ).toEqual([]);
  });
});

describe('daily nudge', () => {
  it.each([
    ['2027-03-27T05:00:00Z', ['2027-03-27T07:00:00.000Z', '2027-03-28T06:00:00.000Z']],
    ['2027-10-30T05:00:00Z', ['2027-10-30T06:00:00.000Z', '2027-10-31T07:00:00.000Z']],
  ])('stays at 08:00 local time across the daylight-saving change after %s', (now, expectedTimes) => {
    expect(listFireTimes({ dailyNudgeTime: '08:00' }, new Date(now)).slice(0, 2)).toEqual(expectedTimes);
  });

  it('includes today while a goal is undone', () => {
    expect(listFireTimes({ dailyNudgeTime: '08:00', todaysGoals: buildGoals(2) })[0]).toBe(
      '2027-03-27T07:00:00.000Z',
    );
  });

  it('omits today once all goals are done', () => {
    expect(listFireTimes({ dailyNudgeTime: '08:00', todaysGoals: buildGoals(3) })[0]).toBe(
      '2027-03-28T06:00:00.000Z',
    );
  });

  it('covers 14 days', () => {
    expect(listFireTimes({ dailyNudgeTime: '08:00' })).toHaveLength(14);
  });
});
