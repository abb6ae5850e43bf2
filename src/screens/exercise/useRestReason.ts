import { appointmentCollection, countDaysSinceTreatments } from '@sorrel/domain';

import { useCheckIn } from '../../hooks/useCheckIn';
import { useToday } from '../../hooks/useClock';
import { useRecords } from '../../hooks/useRecords';

/** Why the user should not exercise at all today. Null on other days. */
export function useRestReason(): 'checkIn' | 'surgeryDay' | null {
  const date = useToday();
  const { warning } = useCheckIn();
  const appointments = useRecords(appointmentCollection) ?? [];
  if (warning) {
    return 'checkIn';
  }
  return countDaysSinceTreatments({ date, appointments }).surgery === 0 ? 'surgeryDay' : null;
}
