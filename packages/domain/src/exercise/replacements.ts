import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import maxBy from 'lodash/maxBy';

import type { FitnessLevel } from '../profile/vocabulary';
import type { Exercise, Position } from './exercise';
import type { PersonalCatalogue } from './personalCatalogue';

const LOW_EFFORT_POSITIONS: Position[] = ['seated', 'lying'];

const SIMILARITY_WEIGHTS = { bodyPart: 4, position: 3, category: 2, symptom: 1, extraEquipment: -1 };

/** The exercises reached by following `link` from `exerciseId`, nearest first. */
function listNeighbours(
  exerciseId: string,
  link: 'easierId' | 'harderId',
  { exercisesById }: PersonalCatalogue,
): Exercise[] {
  const neighbours: Exercise[] = [];
  let nextId = exercisesById.get(exerciseId)?.[link];
  while (nextId) {
    const neighbour = exercisesById.get(nextId);
    // Editors can retire a neighbour or create a cycle in the database.
    if (!neighbour || neighbours.includes(neighbour)) {
      break;
    }
    neighbours.push(neighbour);
    nextId = neighbour[link];
  }
  return neighbours;
}

export function listHarderThanHurt(catalogue: PersonalCatalogue): Exercise[] {
  return [...catalogue.hurtIds].flatMap(hurtId => listNeighbours(hurtId, 'harderId', catalogue));
}

/** The `originals` that `catalogue` does not allow, or that are a harder version of an exercise that hurt. */
export function listExcludedExercises(originals: Exercise[], catalogue: PersonalCatalogue): Exercise[] {
  const harderThanHurt = listHarderThanHurt(catalogue);
  return originals.filter(
    original => !catalogue.allowedExercises.includes(original) || harderThanHurt.includes(original),
  );
}

/** The last word of each part of `focus`, so that "upper arms" matches "arms". */
function listBodyParts({ focus }: Exercise): string[] {
  return focus.match(/\w+(?=,|$)/g) ?? [];
}

function scoreSimilarity(original: Exercise, candidate: Exercise): number {
  const sharedBodyParts = intersection(listBodyParts(original), listBodyParts(candidate));
  return (
    SIMILARITY_WEIGHTS.bodyPart * sharedBodyParts.length +
    SIMILARITY_WEIGHTS.position * Number(original.position === candidate.position) +
    SIMILARITY_WEIGHTS.category * Number(original.category === candidate.category) +
    SIMILARITY_WEIGHTS.symptom * intersection(original.symptoms, candidate.symptoms).length +
    SIMILARITY_WEIGHTS.extraEquipment * difference(candidate.equipment, original.equipment).length
  );
}

/**
 * The allowed exercises that may be added to a workout of `level` that consists of `originals`.
 * A candidate demands nothing that the workout does not: an early recovery stage never gains an overhead
 * movement and a seated workout never gains a standing one, even when the profile permits both.
 */
function listReplacementCandidates(
  originals: Exercise[],
  level: FitnessLevel,
  catalogue: PersonalCatalogue,
): Exercise[] {
  const traits = new Set(originals.flatMap(original => original.traits ?? []));
  const positions = new Set([...LOW_EFFORT_POSITIONS, ...originals.map(original => original.position)]);
  return difference(catalogue.allowedExercises, originals, listHarderThanHurt(catalogue)).filter(
    candidate =>
      candidate.level <= level &&
      positions.has(candidate.position) &&
      candidate.traits?.every(trait => traits.has(trait)),
  );
}

/**
 * Maps each excluded exercise among `originals` to a distinct replacement, while candidates remain.
 * The order of preference is an easier neighbour, a harder neighbour, then the most similar candidate.
 */
export function assignReplacements(
  originals: Exercise[],
  level: FitnessLevel,
  catalogue: PersonalCatalogue,
): Map<Exercise, Exercise> {
  const excludedExercises = listExcludedExercises(originals, catalogue);
  const candidates = new Set(listReplacementCandidates(originals, level, catalogue));
  const replacements = new Map<Exercise, Exercise>();

  function assignReplacement(original: Exercise, replacement: Exercise | undefined): void {
    if (replacement) {
      replacements.set(original, replacement);
      candidates.delete(replacement);
    }
  }

  // Neighbours are assigned first, so that a similarity match cannot take the neighbour of a later item.
  for (const original of excludedExercises) {
    const neighbours = [
      ...listNeighbours(original.id, 'easierId', catalogue),
      ...listNeighbours(original.id, 'harderId', catalogue),
    ];
    const nearestNeighbour = neighbours.find(neighbour => candidates.has(neighbour));
    assignReplacement(original, nearestNeighbour);
  }
  for (const original of excludedExercises.filter(exercise => !replacements.has(exercise))) {
    const mostSimilar = maxBy([...candidates], candidate => scoreSimilarity(original, candidate));
    assignReplacement(original, mostSimilar);
  }
  return replacements;
}
