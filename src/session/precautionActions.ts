import { ARM_PRECAUTIONS, armClearanceCollection, type Precaution } from '@sorrel/domain';
import without from 'lodash/without';

import type { UserSession } from './userSession';

/** Records the arm precautions among `liftedPrecautions`, so that a past surgery appointment stops adding them. */
export async function saveArmClearances(
  { records }: UserSession,
  liftedPrecautions: readonly Precaution[],
  now: Date,
): Promise<void> {
  for (const precaution of ARM_PRECAUTIONS.filter(candidate => liftedPrecautions.includes(candidate))) {
    await records.saveRecord(armClearanceCollection, { precaution, updatedAt: now.toISOString() });
  }
}

/** Lifts `precaution`, whether it comes from the saved profile or from a surgery appointment. */
export async function liftPrecaution(session: UserSession, precaution: Precaution, now: Date): Promise<void> {
  const savedPrecautions = session.account.getAccount()?.profile?.precautions;
  if (savedPrecautions?.includes(precaution)) {
    await session.account.updateProfile({ precautions: without(savedPrecautions, precaution) });
  }
  await saveArmClearances(session, [precaution], now);
}
