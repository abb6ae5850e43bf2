import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { useAppNavigation } from '../../../navigation/routes';
import { saveExerciseFeedback } from '../../../session/exerciseActions';

/** Opens the stop signs. One exercise is recorded as `hurt` at once; among several, the user chooses there. */
export function useReportPain(): (exerciseIds: string[]) => void {
  const navigation = useAppNavigation();
  const saveFeedback = useLocalWrite(saveExerciseFeedback);
  return exerciseIds => {
    if (exerciseIds.length === 1) {
      saveFeedback({ exerciseIds, feedback: 'hurt' });
    }
    navigation.navigate('ExercisePain', { exerciseIds });
  };
}
