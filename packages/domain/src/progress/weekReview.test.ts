import { describe, expect, it } from 'vitest';

import { buildAppointment } from '../../../../test/support/appointmentFixtures';
import { buildCheckIn } from '../../../../test/support/checkInFixtures';
import { buildActivity, buildDays, buildDoneGoal } from '../../../../test/support/progressFixtures';
import { AREAS } from '../goals/goal';
import { reviewWeek } from './weekReview';

const DATES = ['2027-01-11', '2027-01-12', '2027-01-13'];
const buildActiveWeek = (minutes: number) => buildDays({ goals: [buildDoneGoal({ minutes })] });

describe('reviewWeek', () => {
  it.each([
    ['quiet', 0, {}],
    ['treatment', 1, { appointments: [buildAppointment({ type: 'chemotherapy' })] }],
    ['difficultDays', 1, { checkIns: [buildCheckIn({ hasWarningSign: true })] }],
    ['goodEnergy', 3, { checkIns: DATES.map(date => buildCheckIn({ date, energy: 4 })) }],
    ['fullSprigs', 1, { goals: AREAS.map(area => buildDoneGoal({ area })) }],
    ['ownChoices', 1, { activities: [buildActivity()] }],
    ['checkIns', 1, { checkIns: [buildCheckIn({ energy: 3 })] }],
    ['rest', 1, { goals: [buildDoneGoal({ kind: 'rest', contentRef: null })] }],
    ['mind', 3, { goals: DATES.map(date => buildDoneGoal({ date, area: 'mind' })) }],
  ])('returns a %s note with count %i', (kind, count, records) => {
    expect(reviewWeek(buildDays(records), [])).toContainEqual({ kind, count });
  });

  it('reports an increase in active minutes', () => {
    expect(reviewWeek(buildActiveWeek(12), buildActiveWeek(5))).toContainEqual({
      kind: 'moreMinutes',
      count: 7,
    });
  });

  it('does not report a decrease in active minutes', () => {
    expect(reviewWeek(buildActiveWeek(5), buildActiveWeek(12))).toEqual([{ kind: 'goalDays', count: 1 }]);
  });

  it('does not compare with a week without exercise', () => {
    expect(reviewWeek(buildActiveWeek(5), buildDays())).toEqual([{ kind: 'goalDays', count: 1 }]);
  });
});
