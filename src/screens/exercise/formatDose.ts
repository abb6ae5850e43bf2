import type { DosedExercise } from '@sorrel/domain';
import type { TFunction } from 'i18next';

export function formatDose({ exercise, dose }: DosedExercise, t: TFunction): string {
  const doseText = t(`exercise.dose.${exercise.doseUnit}`, { count: dose.sets, amount: dose.amount });
  return exercise.isPerSide ? t('exercise.dose.perSide', { dose: doseText }) : doseText;
}
