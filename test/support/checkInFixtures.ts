import { createEmptyCheckIn, type CheckIn } from '@sorrel/domain';

export function buildCheckIn(fields: Partial<CheckIn> = {}): CheckIn {
  return { ...createEmptyCheckIn('2027-01-11'), ...fields };
}
