import { describe, expect, it } from 'vitest';

import { buildCheckIn } from '../../../../test/support/checkInFixtures';
import { buildDays } from '../../../../test/support/progressFixtures';
import { listRatingTrends, listSymptomTrends } from './trends';

const days = buildDays({
  checkIns: [
    buildCheckIn({ date: '2027-01-11', energy: 1, symptoms: { fatigue: 2, nausea: 2, diarrhoea: 3 } }),
    buildCheckIn({ date: '2027-01-12', energy: 2, symptoms: { fatigue: 1, nausea: 2 } }),
    buildCheckIn({ date: '2027-01-15', energy: 3, symptoms: { diarrhoea: 0 } }),
  ],
});

describe('listRatingTrends', () => {
  it('omits a measure that was never rated', () => {
    expect(listRatingTrends(days).map(trend => trend.measure)).toEqual(['energy']);
  });

  it('counts low and very low days as difficult', () => {
    expect(listRatingTrends(days)[0].difficultDayCount).toBe(2);
  });
});

describe('listSymptomTrends', () => {
  it('orders by worst level, then by total level', () => {
    expect(listSymptomTrends(days).map(trend => trend.measure)).toEqual(['diarrhoea', 'nausea', 'fatigue']);
  });

  it('has a point for "none" but not for a missing answer', () => {
    expect(listSymptomTrends(days)[0].points).toEqual([
      { date: '2027-01-11', dayIndex: 0, level: 3 },
      { date: '2027-01-15', dayIndex: 4, level: 0 },
    ]);
  });

  it('counts strong and severe days as difficult', () => {
    expect(listSymptomTrends(days).map(trend => trend.difficultDayCount)).toEqual([1, 2, 1]);
  });
});
