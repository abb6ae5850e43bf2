import { EQUIPMENT, FITNESS_LEVELS, PRECAUTIONS, SIDE_EFFECTS, THERAPY_PHASES } from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { findExerciseViolations } from '../../../../../test/support/clinicalOracle';
import { createHealthProfile } from '../../../../../test/support/healthProfiles';
import { loadExercises } from './loadExercises';

const exercises = loadExercises();

describe('the shipped exercises', () => {
  it.each([[45, 'strength'], [35, 'stretching'], [30, 'coordination'], [15, 'yoga'], [25, 'side_effect']])('include at least %i of category %s', (minCount, category) => {
    expect(exercises.filter(exercise => exercise.category === category).length).toBeGreaterThanOrEqual(minCount);
  });

  it.each([[24, 'fatigue'], [12, 'sleep_disorders'], [12, 'polyneuropathy'], [12, 'osteoporosis'], [12, 'lymphoedema']])('include at least %i for %s', (minCount, symptom) => {
    expect(exercises.filter(exercise => exercise.symptoms.includes(symptom)).length).toBeGreaterThanOrEqual(minCount);
  });

  it('cover every fitness level', () => {
    expect(new Set(exercises.map(exercise => exercise.level))).toEqual(new Set(FITNESS_LEVELS));
  });

  it('cover every equipment filter', () => {
    expect(new Set(exercises.flatMap(exercise => exercise.equipment))).toEqual(new Set(EQUIPMENT));
  });

  it('include at least 40 that are seated or lying', () => {
    expect(exercises.filter(({ position }) => position === 'seated' || position === 'lying').length).toBeGreaterThanOrEqual(40);
  });
});

describe('the fatigue exercises that suit the strictest profile', () => {
  const profile = createHealthProfile({ otherTherapies: [...THERAPY_PHASES], sideEffects: [...SIDE_EFFECTS], precautions: [...PRECAUTIONS], fitnessLevel: 1 });
  const suitableExercises = exercises.filter(
    exercise => exercise.symptoms.includes('fatigue') && findExerciseViolations([exercise], profile).length === 0,
  );

  it('number at least 18', () => {
    expect(suitableExercises.length).toBeGreaterThanOrEqual(18);
  });

  it.each(['strength', 'stretching', 'coordination'])('include at least 5 of category %s that take up to 3 minutes', category => {
    expect(suitableExercises.filter(exercise => exercise.category === category && exercise.minutes <= 3).length).toBeGreaterThanOrEqual(5);
  });
});
