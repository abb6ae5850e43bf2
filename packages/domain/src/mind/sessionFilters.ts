import intersection from 'lodash/intersection';
import sortBy from 'lodash/sortBy';

import type { HealthProfile } from '../profile/profile';
import { isSuitable } from '../suitability/suitability';
import type { MindSession } from './mindSession';

const MAX_SHORT_SESSION_MINUTES = 4;

export const MIND_FILTERS = [
  'all',
  'relaxation',
  'mindfulness',
  'short',
  'favourites',
  'sleep_disorders',
  'anxiety',
  'fatigue',
  'low_mood',
] as const;
export type MindFilter = (typeof MIND_FILTERS)[number];

function matchesFilter(session: MindSession, filter: MindFilter, favouriteIds: ReadonlySet<string>): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'relaxation':
    case 'mindfulness':
      return session.type === filter;
    case 'short':
      return session.minutes <= MAX_SHORT_SESSION_MINUTES;
    case 'favourites':
      return favouriteIds.has(session.id);
    default:
      return session.helpsWith.includes(filter);
  }
}

/**
 * The sessions that match `filter`: those for the profile's side effects first, then the shortest.
 * Course units and sessions for another therapy are listed only as favourites.
 */
export function filterMindSessions(
  sessions: readonly MindSession[],
  filter: MindFilter,
  profile: HealthProfile,
  favouriteIds: ReadonlySet<string>,
): MindSession[] {
  const matches = sessions
    .filter(session => matchesFilter(session, filter, favouriteIds))
    .filter(
      session => filter === 'favourites' || (session.type !== 'course_unit' && isSuitable(session, profile)),
    );
  return sortBy(matches, [
    session => intersection(session.helpsWith, profile.sideEffects).length === 0,
    session => session.minutes,
  ]);
}
