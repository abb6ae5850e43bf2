import type { Exercise, PersonalCatalogue } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Segments } from '../../../components/Segments';

interface VariantSegmentsProps {
  exercise: Exercise;
  catalogue: PersonalCatalogue;
  selectedId: string;
  onSelect: (exerciseId: string) => void;
}

/** Switches between `exercise` and its easier and harder neighbours. Renders nothing when it has neither. */
export function VariantSegments({
  exercise,
  catalogue,
  selectedId,
  onSelect,
}: VariantSegmentsProps): ReactElement | null {
  const { t } = useTranslation();
  const isAllowed = catalogue.allowedExercises.includes(exercise);
  const options = [
    { value: exercise.easierId, label: t('exercise.detail.easier') },
    { value: exercise.id, label: t(isAllowed ? 'exercise.detail.forYou' : 'exercise.detail.thisOne') },
    { value: exercise.harderId, label: t('exercise.detail.harder') },
  ].flatMap(({ value, label }) =>
    value !== null && catalogue.exercisesById.has(value) ? [{ value, label }] : [],
  );

  if (options.length < 2) {
    return null;
  }
  return (
    <Segments
      label={t('exercise.detail.variants')}
      options={options}
      selectedValue={selectedId}
      onSelect={onSelect}
    />
  );
}
