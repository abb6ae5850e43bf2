import { describe, expect, it } from 'vitest';

import { buildActivity } from '../../../../test/support/progressFixtures';
import { activityCollection } from './activity';

const { merge: mergeActivities } = activityCollection;
const completed = buildActivity({ minutes: 20, isWithdrawn: false, updatedAt: '2027-01-11T10:00:00.000Z' });
const withdrawn = buildActivity({ minutes: 5, isWithdrawn: true, updatedAt: '2027-01-11T11:00:00.000Z' });

describe('merging activities', () => {
  it('keeps the later isWithdrawn and the higher minutes, in either order', () => {
    const expected = { ...withdrawn, minutes: 20 };
    expect(mergeActivities(completed, withdrawn)).toEqual(expected);
    expect(mergeActivities(withdrawn, completed)).toEqual(expected);
  });

  it('withdraws an activity that was stored without updatedAt', () => {
    expect(mergeActivities(buildActivity(), withdrawn)).toEqual(withdrawn);
  });
});
