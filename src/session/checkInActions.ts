import {
  applyCheckInAnswer,
  checkInCollection,
  createEmptyCheckIn,
  toLocalDate,
  type CheckInAnswer,
} from '@sorrel/domain';

import type { UserSession } from './userSession';

export async function saveCheckInAnswer(
  { records }: UserSession,
  answer: CheckInAnswer,
  now: Date,
): Promise<void> {
  const date = toLocalDate(now);
  const checkIn = (await records.findRecord(checkInCollection, date)) ?? createEmptyCheckIn(date);
  await records.saveRecord(checkInCollection, applyCheckInAnswer(checkIn, answer, now));
}
