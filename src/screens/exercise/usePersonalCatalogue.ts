import {
  buildExerciseHistory,
  createPersonalCatalogue,
  exerciseFeedbackCollection,
  type PersonalCatalogue,
} from '@sorrel/domain';
import { useMemo } from 'react';

import { useDayProfile } from '../../hooks/useDayProfile';
import { useContent } from '../../hooks/useContent';
import { useRecords } from '../../hooks/useRecords';

/** Undefined until both the exercises and the user's feedback are read. */
export function usePersonalCatalogue(): PersonalCatalogue | undefined {
  const exercises = useContent('exercises');
  const feedbackRecords = useRecords(exerciseFeedbackCollection);
  const profile = useDayProfile();
  return useMemo(
    () =>
      exercises &&
      feedbackRecords &&
      createPersonalCatalogue(exercises, profile, buildExerciseHistory(feedbackRecords)),
    [exercises, feedbackRecords, profile],
  );
}
