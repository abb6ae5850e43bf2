import { describe, expect, it } from 'vitest';

import { TEST_PROFILE } from '../../../../dev/server/testAccounts';
import { buildMindSession } from '../../../../test/support/mindFixtures';
import { filterMindSessions } from './sessionFilters';

const PROFILE = { ...TEST_PROFILE, therapyPhase: 'aftercare', sideEffects: ['sleep_disorders'] };
const SESSIONS = [
  buildMindSession({ id: 'long', minutes: 5 }),
  buildMindSession({ id: 'short', minutes: 4, type: 'mindfulness' }),
  buildMindSession({ id: 'sleep', minutes: 12, helpsWith: ['sleep_disorders'] }),
  buildMindSession({ id: 'radiotherapy', therapyTags: ['radiotherapy'] }),
  buildMindSession({ id: 'unit', type: 'course_unit' }),
];

const listIds = filter =>
  filterMindSessions(SESSIONS, filter, PROFILE, new Set(['radiotherapy'])).map(({ id }) => id);

describe('filterMindSessions', () => {
  it('lists suitable sessions for own side effects first, then the shortest', () => {
    expect(listIds('all')).toEqual(['sleep', 'short', 'long']);
  });

  it.each([
    ['relaxation', ['sleep', 'long']],
    ['short', ['short']],
    ['sleep_disorders', ['sleep']],
  ])('applies the filter %s', (filter, expectedIds) => {
    expect(listIds(filter)).toEqual(expectedIds);
  });

  it('lists a favourite that no longer suits the profile', () => {
    expect(listIds('favourites')).toEqual(['radiotherapy']);
  });
});
