import { EXERCISE_CATEGORIES, type RoutineFilters, type SideEffect } from '@sorrel/domain';
import without from 'lodash/without';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/Chip';
import { Divider } from '../../../components/Divider';
import { useAppNavigation } from '../../../navigation/routes';

const MOVEMENT_CATEGORIES = without(EXERCISE_CATEGORIES, 'side_effect');

interface CategoryChipsProps {
  filters: RoutineFilters;
  symptoms: readonly SideEffect[];
  onChange: (change: Partial<RoutineFilters>) => void;
}

/** "By symptom" spans all categories, because exercises of any category can be aimed at a side effect. */
export function CategoryChips({ filters, symptoms, onChange }: CategoryChipsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <ChipRow>
        <Chip
          label={t('exercise.categories.all')}
          isSelected={filters.category === null && filters.symptom === null}
          onPress={() => onChange({ category: null, symptom: null })}
        />
        <Chip
          label={t('exercise.categories.side_effect')}
          isSelected={filters.symptom !== null}
          onPress={() => onChange({ category: null, symptom: symptoms[0] ?? null })}
        />
        {MOVEMENT_CATEGORIES.map(category => (
          <Chip
            key={category}
            label={t(`exercise.categories.${category}`)}
            isSelected={filters.category === category}
            onPress={() => onChange({ category, symptom: null })}
          />
        ))}
        <Chip
          label={t('exercise.knowledge.title')}
          onPress={() => navigation.navigate('ExerciseKnowledge')}
        />
      </ChipRow>
      {filters.symptom !== null && (
        <>
          <Divider />{' '}
          <ChipRow>
            {symptoms.map(symptom => (
              <Chip
                key={symptom}
                label={t(`vocabulary.sideEffects.${symptom}.title`)}
                isSelected={filters.symptom === symptom}
                onPress={() => onChange({ symptom })}
              />
            ))}
          </ChipRow>
        </>
      )}
    </>
  );
}
