import type { Routine } from '@sorrel/domain';
import difference from 'lodash/difference';
import { useState } from 'react';

import type { StartWarning } from '../StartButton';
import { usePersonalCatalogue } from '../usePersonalCatalogue';
import { useRestReason } from '../useRestReason';

/**
 * Why the session of `routine` must not continue, or null. A paused session can stay mounted for days, and a sync
 * can add a precaution. What already applied at mount is ignored, because `GuidedStartButton` had it confirmed.
 */
export function useStopReason(routine: Routine): StartWarning | null {
  const restReason = useRestReason();
  const allowedExercises = usePersonalCatalogue()?.allowedExercises ?? [];
  const excludedIds = difference(
    routine.items.map(({ exercise }) => exercise.id),
    allowedExercises.map(({ id }) => id),
  );
  const [confirmed] = useState({ restReason, excludedIds });

  if (restReason !== null && restReason !== confirmed.restReason) {
    return restReason;
  }
  return difference(excludedIds, confirmed.excludedIds).length > 0 ? 'unsuitable' : null;
}
