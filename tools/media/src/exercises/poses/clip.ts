import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { Exercise } from '@sorrel/domain';

import { PRESENTER_NAMES, PRESENTERS, type Presenter } from '../figure/presenters';
import type { Anchor } from '../skeleton/channels';
import { BASE_POSES } from './basePoses';
import { applyKey, mirrorPose, NEUTRAL_POSE, type KeyPose } from './keyPoses';
import type { CloseUp, Key, PoseEntry, Prop } from './poseSchema';

export const FRAMES_PER_SECOND = 24;
const DEFAULT_MOVE_SECONDS = 2;
const DEFAULT_STEP_HEIGHT = 0.06;

export type ExerciseFacts = Pick<Exercise, 'id' | 'position' | 'equipment' | 'traits' | 'isPerSide'>;

export interface Keyframe {
  pose: KeyPose;
  /** The frame at which `pose` is reached. It is held for `holdFrames`, then left over `exitFrames`. */
  frame: number;
  holdFrames: number;
  exitFrames: number;
}

/** Everything that determines a clip's pixels. */
export interface Clip {
  presenter: Presenter;
  isBarefoot: boolean;
  anchor: Anchor;
  view: number[];
  closeUp: CloseUp | null;
  props: Prop[];
  stepHeight: number;
  keyframes: Keyframe[];
  frameCount: number;
  /** True when the frames play a second time as their mirror image. */
  isFlipped: boolean;
  posterFrame: number | null;
}

function choosePresenter(entry: PoseEntry, exerciseId: string): Presenter {
  const index = createHash('sha256').update(exerciseId).digest().readUInt16BE() % PRESENTER_NAMES.length;
  return PRESENTERS[entry.presenter ?? PRESENTER_NAMES[index]];
}

function resolvePoses(baseKey: Key, keys: Key[], { build }: Presenter): KeyPose[] {
  const poses: KeyPose[] = [];
  keys.forEach((key, index) => {
    if (key.from !== undefined && key.from >= index) {
      throw new Error(`keys[${index}].from is ${key.from}, but must be the index of an earlier key`);
    }
    const previous = index === 0 ? applyKey(NEUTRAL_POSE, baseKey, build) : poses[key.from ?? index - 1];
    poses.push(applyKey(previous, key, build));
  });
  return poses;
}

/** `poses` has one entry per key, or two when the mirrored side follows. */
function createKeyframes(poses: KeyPose[], keys: Key[]): Keyframe[] {
  let nextFrame = 0;
  return poses.map((pose, index) => {
    const frame = nextFrame;
    const holdFrames = Math.round((keys[index % keys.length].hold ?? 0) * FRAMES_PER_SECOND);
    const exitFrames = Math.round(
      (keys[(index + 1) % keys.length].move ?? DEFAULT_MOVE_SECONDS) * FRAMES_PER_SECOND,
    );
    nextFrame += holdFrames + exitFrames;
    return { pose, frame, holdFrames, exitFrames };
  });
}

function isSymmetricProp({ at = [0], heldBy = [] }: Prop): boolean {
  return (
    at[0] === 0 &&
    heldBy.includes('handL') === heldBy.includes('handR') &&
    heldBy.includes('footL') === heldBy.includes('footR')
  );
}

/** The presenter can change sides without a cut only from a symmetric start. */
function chooseSecondSide(firstPose: KeyPose, props: Prop[]): PoseEntry['secondSide'] {
  return isDeepStrictEqual(firstPose, mirrorPose(firstPose)) && props.every(isSymmetricProp)
    ? 'alternate'
    : 'flip';
}

export function createClip(entry: PoseEntry, exercise: ExerciseFacts): Clip {
  const base = BASE_POSES[entry.base];
  const inBed = exercise.position === 'lying' ? base.inBed : undefined;
  const ownProps = entry.props ?? [];
  const baseProps = (inBed ?? base).props.filter(({ type }) => !ownProps.some(prop => prop.type === type));
  const props = [...baseProps, ...ownProps];
  const presenter = choosePresenter(entry, exercise.id);
  const poses = resolvePoses({ ...base.key, ...inBed?.key }, entry.keys, presenter);
  const secondSide = entry.secondSide ?? (exercise.isPerSide ? chooseSecondSide(poses[0], props) : undefined);
  const keyframes = createKeyframes(
    secondSide === 'alternate' ? [...poses, ...poses.map(mirrorPose)] : poses,
    entry.keys,
  );
  const posterIndex = entry.keys.findIndex(key => key.poster);
  return {
    presenter,
    isBarefoot:
      ['lying', 'floor'].includes(exercise.position) || (exercise.traits ?? []).includes('barefoot'),
    anchor: entry.anchor ?? base.anchor,
    view: entry.view ?? base.view,
    closeUp: entry.closeUp ?? null,
    props,
    stepHeight: entry.stepHeight ?? DEFAULT_STEP_HEIGHT,
    keyframes,
    frameCount: keyframes.reduce((sum, { holdFrames, exitFrames }) => sum + holdFrames + exitFrames, 0),
    isFlipped: secondSide === 'flip',
    posterFrame: posterIndex < 0 ? null : keyframes[posterIndex].frame,
  };
}
