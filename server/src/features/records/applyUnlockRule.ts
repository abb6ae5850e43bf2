import { listProgrammeUnits, progressCollection, type Progress } from '@sorrel/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import type { FastifyBaseLogger } from 'fastify';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { getAccount } from '../accounts/accounts';
import { listContentItems } from '../content/contentItems';

const MAX_CLOCK_SKEW_MINUTES = 5;

/**
 * Returns `incoming` with the `completedAt` that the server accepts for a course unit. Other progress is unchanged.
 * Throws `unit_locked` if the unit is locked by the server's clock, whatever `incoming.completedAt` claims.
 */
export async function applyUnlockRule(
  dependencies: Dependencies,
  userId: string,
  incoming: Progress,
  log: FastifyBaseLogger,
): Promise<Progress> {
  const { stores, clock } = dependencies;
  if (incoming.completedAt === null) {
    return incoming;
  }
  // Most completions are recipes and exercises, which must not pay for validating every session.
  const sessionRows = await stores.content.listRows('mind_sessions');
  if (!sessionRows.some(row => row.id === incoming.contentId)) {
    return incoming;
  }

  const [sessions, progressRecords, account] = await Promise.all([
    listContentItems(stores.content, 'mind-sessions', log),
    stores.records.listValues(userId, progressCollection.name, {}) as Promise<Progress[]>,
    getAccount(dependencies, userId),
  ]);
  const now = clock.now();
  const latestTime = addMinutes(now, MAX_CLOCK_SKEW_MINUTES);
  const units = listProgrammeUnits(sessions, progressRecords, latestTime);
  const unit = units.find(({ session }) => session.id === incoming.contentId);
  if (!unit) {
    return incoming;
  }
  if (unit.status === 'locked') {
    throw new ApiError('unit_locked');
  }
  // The merge keeps the earlier timestamp, so a second write could otherwise backdate the stored completion.
  if (unit.completedAt) {
    return { ...incoming, completedAt: unit.completedAt.toISOString() };
  }

  // A queued completion keeps its own time. An impossible time is replaced, so a wrong device clock loses nothing.
  const earliestTime = subMinutes(unit.unlocksAt ?? account.createdAt, MAX_CLOCK_SKEW_MINUTES);
  const claimedTime = new Date(incoming.completedAt);
  const isPossible = claimedTime >= earliestTime && claimedTime <= latestTime;
  return isPossible ? incoming : { ...incoming, completedAt: now.toISOString() };
}
