import { describe, expect, it } from 'vitest';

import { buildAppointment } from '../../../../test/support/appointmentFixtures';
import { buildCheckIn } from '../../../../test/support/checkInFixtures';
import { buildActivity, buildDays, buildDoneGoal } from '../../../../test/support/progressFixtures';
import { toLocalInstant } from '../dates';

describe('buildDayLogs', () => {
  it('returns each date once across a daylight-saving change', () => {
    const days = buildDays({}, { firstDate: '2027-03-27', lastDate: '2027-03-29' });
    expect(days.map(day => day.date)).toEqual(['2027-03-27', '2027-03-28', '2027-03-29']);
  });

  it('counts a done goal and its activity once', () => {
    const [day] = buildDays({ goals: [buildDoneGoal()], activities: [buildActivity()] });
    expect(day).toMatchObject({ activeMinutes: 5, completions: [buildActivity()], extraCompletions: [] });
  });

  it('adds an activity that was not a goal', () => {
    const walk = buildActivity({ contentId: 'walk', minutes: 20 });
    const [day] = buildDays({ goals: [buildDoneGoal()], activities: [walk] });
    expect(day).toMatchObject({ activeMinutes: 25, extraCompletions: [walk] });
  });

  it('withdraws the activity of an unticked goal', () => {
    const [day] = buildDays({ goals: [buildDoneGoal({ done: false })], activities: [buildActivity()] });
    expect(day.completions).toEqual([]);
  });

  it('counts a rest goal as done but not as exercise', () => {
    const [day] = buildDays({ goals: [buildDoneGoal({ kind: 'rest', contentRef: null, minutes: 0 })] });
    expect(day).toMatchObject({ doneAreas: ['exercise'], completions: [] });
  });

  it('excludes cooking time from active minutes', () => {
    const [day] = buildDays({ activities: [buildActivity({ area: 'nutrition', minutes: 40 })] });
    expect(day.activeMinutes).toBe(0);
  });

  it('lists each treatment type once and no other appointment', () => {
    const startsAt = toLocalInstant('2027-01-11', '23:30').toISOString();
    const types = ['radiotherapy', 'blood_test', 'radiotherapy', 'chemotherapy'];
    const [day] = buildDays({ appointments: types.map(type => buildAppointment({ type, startsAt })) });
    expect(day.treatments).toEqual(['chemotherapy', 'radiotherapy']);
  });

  it('ignores a check-in without answers', () => {
    const [day] = buildDays({ checkIns: [buildCheckIn()] });
    expect(day.checkIn).toBeUndefined();
  });
});
