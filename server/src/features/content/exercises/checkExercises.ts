import {
  findConflicts,
  getBaseDose,
  getGuidedMinutes,
  listImpliedPrecautions,
  type Equipment,
  type Exercise,
  type HealthProfile,
  type MovementTrait,
  type Position,
  type SideEffect,
} from '@sorrel/domain';

import { checkRows, findDuplicates } from '../checkRows';
import { checkTitleLength, findViolations, WORDING_RULES } from '../textRules';

const UNIQUE_FIELDS = ['title', 'safetyNote'] as const;

const TRAIT_BY_EQUIPMENT: Partial<Record<Equipment, MovementTrait>> = { weights: 'free_weights', step: 'leg_load' };
const EQUIPMENT_BY_POSITION: Partial<Record<Position, Equipment>> = { seated: 'chair', floor: 'mat' };

function checkWording({ title, introduction, steps, breathing, commonMistake, safetyNote }: Exercise): string[] {
  return findViolations([title, introduction, ...steps, breathing, commonMistake, safetyNote].join('\n'), WORDING_RULES);
}

function checkEquipment({ position, equipment }: Exercise): string[] {
  const required = EQUIPMENT_BY_POSITION[position];
  return required && !equipment.includes(required) ? [`position "${position}" requires equipment "${required}"`] : [];
}

function checkTraits({ equipment, traits }: Exercise): string[] {
  if (traits === null) {
    return ['traits must not be null'];
  }
  if (equipment.includes('band') && !traits.includes('arm_load') && !traits.includes('leg_load')) {
    return ['equipment "band" requires trait "arm_load" or "leg_load"'];
  }
  return equipment.flatMap(item => {
    const required = TRAIT_BY_EQUIPMENT[item];
    return required && !traits.includes(required) ? [`equipment "${item}" requires trait "${required}"`] : [];
  });
}

function createProfileWithSymptom(symptom: SideEffect): HealthProfile {
  const conditions = { therapyPhase: 'aftercare' as const, otherTherapies: [], sideEffects: [symptom] };
  return { ...conditions, precautions: listImpliedPrecautions(null, conditions), diets: [], fitnessLevel: 3 };
}

/** An exercise that is offered for a symptom must suit a user who has that symptom. */
function checkSymptoms(exercise: Exercise): string[] {
  return exercise.symptoms.flatMap(symptom =>
    findConflicts(exercise, createProfileWithSymptom(symptom))
      .filter(conflict => conflict.kind === 'trait')
      .map(conflict => `symptom "${symptom}" excludes trait "${conflict.trait}"`),
  );
}

function checkPace({ doseUnit, secondsPerRepetition }: Exercise): string[] {
  const isTimed = doseUnit === 'seconds';
  const isValid = isTimed ? secondsPerRepetition === null : secondsPerRepetition !== null;
  return isValid ? [] : [`secondsPerRepetition must be ${isTimed ? 'null' : 'set'} for doseUnit "${doseUnit}"`];
}

function checkDoses({ doses }: Exercise): string[] {
  const totals = doses.map(dose => dose.sets * dose.amount);
  const isIncreasing = totals.every((total, index) => total > (totals[index - 1] ?? 0));
  return isIncreasing ? [] : [`sets times amount must increase with the level, but is ${totals.join(', ')}`];
}

function checkMinutes(exercise: Exercise): string[] {
  const expected = getGuidedMinutes([{ exercise, dose: getBaseDose(exercise, exercise.level) }]);
  return exercise.minutes === expected ? [] : [`minutes is ${exercise.minutes}, expected ${expected}`];
}

function checkNeighbours({ id, level, easierId, harderId }: Exercise, exercises: Exercise[]): string[] {
  const easier = exercises.find(exercise => exercise.id === easierId);
  const harder = exercises.find(exercise => exercise.id === harderId);
  const messages: string[] = [];
  if (!easierId && !harderId) {
    messages.push('easierId and harderId must not both be null');
  }
  if (easierId && easier?.harderId !== id) {
    messages.push(`easierId "${easierId}" must name an exercise whose harderId is "${id}"`);
  }
  if (harderId && harder?.easierId !== id) {
    messages.push(`harderId "${harderId}" must name an exercise whose easierId is "${id}"`);
  }
  if (easier && easier.level > level) {
    messages.push(`easierId "${easier.id}" has a higher level`);
  }
  return messages;
}

const EXERCISE_CHECKS = [checkTitleLength, checkWording, checkEquipment, checkTraits, checkSymptoms, checkPace, checkDoses, checkMinutes, checkNeighbours];

export function checkExercises(exercises: Exercise[]): string[] {
  return [
    ...checkRows(exercises, exercise => EXERCISE_CHECKS.flatMap(checkExercise => checkExercise(exercise, exercises))),
    ...UNIQUE_FIELDS.flatMap(field =>
      findDuplicates(exercises.map(exercise => exercise[field])).map(value => `duplicate ${field} "${value}"`),
    ),
  ];
}
