import sumBy from 'lodash/sumBy';

import type { Dose, Exercise } from './exercise';

const GET_READY_SECONDS = 10;
/** Replaces `GET_READY_SECONDS` when `position` changes, because getting up quickly can cause dizziness. */
const POSITION_CHANGE_SECONDS = 25;
const SWITCH_SIDES_SECONDS = 8;
const SET_REST_SECONDS = 30;
const EXERCISE_REST_SECONDS = 15;

export interface DosedExercise {
  exercise: Exercise;
  dose: Dose;
}

/** In a segment that is not `work`, `itemIndex`, `setNumber` and `side` describe the next `work` segment. */
export interface TimelineSegment {
  kind: 'get_ready' | 'work' | 'switch_sides' | 'rest';
  seconds: number;
  /** An index into the `items` passed to `buildTimeline`. */
  itemIndex: number;
  /** Starts at 1. */
  setNumber: number;
  /** Null unless the exercise's `isPerSide` is true. */
  side: 'first' | 'second' | null;
}

function buildItemSegments(
  { exercise, dose }: DosedExercise,
  itemIndex: number,
  previousExercise: Exercise | undefined,
): TimelineSegment[] {
  const workSeconds = dose.amount * (exercise.secondsPerRepetition ?? 1);
  const firstSet = { itemIndex, setNumber: 1, side: exercise.isPerSide ? 'first' : null } as const;
  const isNewPosition = previousExercise && previousExercise.position !== exercise.position;

  const segments: TimelineSegment[] = [];
  if (previousExercise) {
    segments.push({ ...firstSet, kind: 'rest', seconds: EXERCISE_REST_SECONDS });
  }
  segments.push({
    ...firstSet,
    kind: 'get_ready',
    seconds: isNewPosition ? POSITION_CHANGE_SECONDS : GET_READY_SECONDS,
  });
  for (let setNumber = 1; setNumber <= dose.sets; setNumber++) {
    const currentSet = { ...firstSet, setNumber };
    if (setNumber > 1) {
      segments.push({ ...currentSet, kind: 'rest', seconds: SET_REST_SECONDS });
    }
    segments.push({ ...currentSet, kind: 'work', seconds: workSeconds });
    if (exercise.isPerSide) {
      segments.push({ ...currentSet, side: 'second', kind: 'switch_sides', seconds: SWITCH_SIDES_SECONDS });
      segments.push({ ...currentSet, side: 'second', kind: 'work', seconds: workSeconds });
    }
  }
  return segments;
}

/** The segments of the guided view, in order. A single exercise is a list of one item. */
export function buildTimeline(items: readonly DosedExercise[]): TimelineSegment[] {
  return items.flatMap((item, index) => buildItemSegments(item, index, items[index - 1]?.exercise));
}

/** True for the rest and the preparation that lead up to an exercise. */
export function isBeforeFirstSet({ kind, setNumber }: TimelineSegment): boolean {
  return setNumber === 1 && (kind === 'rest' || kind === 'get_ready');
}

/** Rounds to whole minutes, and to at least 1. */
export function roundToMinutes(seconds: number): number {
  return Math.max(1, Math.round(seconds / 60));
}

/** The duration of the guided view, including rests. */
export function getGuidedMinutes(items: readonly DosedExercise[]): number {
  return roundToMinutes(sumBy(buildTimeline(items), segment => segment.seconds));
}
