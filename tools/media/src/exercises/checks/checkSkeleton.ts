import type { Equipment } from '@sorrel/domain';
import { MathUtils, Vector3 } from 'three';

import { FRAMES_PER_SECOND, type Clip, type ExerciseFacts } from '../poses/clip';
import { sampleMoves, solveFrame, type FrameSample } from '../poses/timeline';
import { getBodyFields } from '../sculpt/bodyFields';
import { BIND_POSE } from '../skeleton/bindPose';
import { BONES, LIMBS, SIDES, TRUNK } from '../skeleton/bones';
import { measureJointAngles } from './jointLimits';
import { findViolations, measureDistance, type Measurement } from './measurements';
import { findMissingTraits } from './traitRules';

const SAMPLE_INTERVAL = 3;
const MAX_PIN_ERROR = 0.002;
const MAX_ARM_DEPTH_IN_BODY = 0.015;
const MAX_CLIP_SECONDS = 20;

const SPEED_LIMITS = [
  ...Object.values(TRUNK).map(bone => ({ bone, limit: 180 })),
  ...SIDES.flatMap(side => {
    const { upperArm, thigh, shin, forearm, hand, foot } = LIMBS[side];
    return [
      ...[upperArm, thigh, shin].map(bone => ({ bone, limit: 270 })),
      ...[forearm, hand, foot].map(bone => ({ bone, limit: 400 })),
    ];
  }),
];

/** Other props that show a piece of equipment. A bed has a pillow. */
const EQUIVALENT_PROPS: Partial<Record<Equipment, string>> = { weights: 'dumbbells', cushion: 'bed' };

function measureSpeeds(clip: Clip, { frame, skeleton }: FrameSample): Measurement[] {
  const nextRotations = solveFrame(clip, frame + 1).skeleton.rotations;
  return SPEED_LIMITS.map(({ bone, limit }) => ({
    name: `${BONES[bone].name} speed`,
    value: MathUtils.radToDeg(skeleton.rotations[bone].angleTo(nextRotations[bone])) * FRAMES_PER_SECOND,
    limit,
    unit: 'degrees/s',
  }));
}

/** Tests the centre of each elbow and palm against the distance fields of the torso and head. */
function measureArmDepths(clip: Clip, { skeleton }: FrameSample): Measurement[] {
  const { torso, head } = getBodyFields(clip.presenter.build);
  const getDepth = (point: Vector3): number => {
    const [inSpine, inHead] = [TRUNK.spine, TRUNK.head].map(bone =>
      BIND_POSE.toWorldPoint(bone, skeleton.toLocalPoint(bone, point)),
    );
    return -Math.min(
      torso(Math.abs(inSpine.x), inSpine.y, inSpine.z),
      head(Math.abs(inHead.x), inHead.y, inHead.z),
    );
  };
  return SIDES.flatMap(side => [
    measureDistance(
      `${side} elbow depth in the body`,
      getDepth(skeleton.positions[LIMBS[side].forearm]),
      MAX_ARM_DEPTH_IN_BODY,
    ),
    measureDistance(
      `${side} hand depth in the body`,
      getDepth(skeleton.toWorldPoint(LIMBS[side].hand, new Vector3(0, -0.05, 0))),
      MAX_ARM_DEPTH_IN_BODY,
    ),
  ]);
}

function findMissingProps({ props }: Clip, equipment: Equipment[]): string[] {
  return equipment
    .filter(item => !props.some(({ type }) => type === item || type === EQUIVALENT_PROPS[item]))
    .map(item => `equipment "${item}" has no prop`);
}

function checkDuration({ frameCount, isFlipped }: Clip): string[] {
  const seconds = (frameCount * (isFlipped ? 2 : 1)) / FRAMES_PER_SECOND;
  return seconds > MAX_CLIP_SECONDS ? [`duration is ${seconds.toFixed(1)} s, limit ${MAX_CLIP_SECONDS}`] : [];
}

/** The checks that need no mesh. Returns one message per problem. */
export function checkSkeleton(clip: Clip, exercise: ExerciseFacts): string[] {
  const samples = sampleMoves(clip, SAMPLE_INTERVAL);
  return [
    ...findViolations(samples, sample => [
      ...sample.pinErrors.map(({ limb, distance }) =>
        measureDistance(`${limb} distance from its pin`, distance, MAX_PIN_ERROR),
      ),
      ...measureJointAngles(sample),
      ...measureSpeeds(clip, sample),
      ...measureArmDepths(clip, sample),
    ]),
    ...findMissingTraits(samples, clip.props, exercise.traits ?? []),
    ...findMissingProps(clip, exercise.equipment),
    ...checkDuration(clip),
  ];
}
