import type { UseMutateFunction } from '@tanstack/react-query';

import { addQuestionForNextAppointment } from '../session/questionActions';
import { useLocalWrite } from './useLocalWrite';

/** Takes the question's text. Without an upcoming appointment, the question waits for the next one. */
export function useSaveQuestionForNextAppointment(): UseMutateFunction<void, Error, string> {
  return useLocalWrite(addQuestionForNextAppointment);
}
