import { listProgrammeUnits, progressCollection, type ProgrammeUnit } from '@sorrel/domain';
import { useMemo } from 'react';

import { useCurrentMinute } from '../../../hooks/useClock';
import { useContent } from '../../../hooks/useContent';
import { useRecords } from '../../../hooks/useRecords';

/** Undefined until the sessions and the progress are read. A unit unlocks while its screen is showing. */
export function useProgrammeUnits(): ProgrammeUnit[] | undefined {
  const sessions = useContent('mind-sessions');
  const progressRecords = useRecords(progressCollection);
  const now = useCurrentMinute();
  return useMemo(
    () => sessions && progressRecords && listProgrammeUnits(sessions, progressRecords, now),
    [sessions, progressRecords, now],
  );
}
