import { isDeepStrictEqual } from 'node:util';

import { smoothstep } from '../../shared/math';
import type { Side } from '../skeleton/bones';
import type { FootPin, HandPin, LimbBlend, LimbChannels } from '../skeleton/channels';
import { solvePose, type SolvedPose } from '../skeleton/solvePose';
import type { Clip } from './clip';
import { mapChannels, type KeyPose } from './keyPoses';

/** A move between two keys, with the keys on either side of it. */
interface Segment {
  poses: [before: KeyPose, start: KeyPose, end: KeyPose, after: KeyPose];
  /** The move's duration divided by those of the previous and the next move. */
  durationRatios: [number, number];
  progress: number;
}

function findSegment({ keyframes }: Clip, frame: number): Segment {
  const index = keyframes.findLastIndex(keyframe => keyframe.frame <= frame);
  const [before, start, end, after] = [-1, 0, 1, 2].map(
    offset => keyframes[(index + offset + keyframes.length) % keyframes.length],
  );
  return {
    poses: [
      start.holdFrames > 0 ? start.pose : before.pose,
      start.pose,
      end.pose,
      end.holdFrames > 0 ? end.pose : after.pose,
    ],
    durationRatios: [start.exitFrames / before.exitFrames, start.exitFrames / end.exitFrames],
    progress: Math.max(0, frame - start.frame - start.holdFrames) / start.exitFrames,
  };
}

function getTangent(firstSlope: number, secondSlope: number): number {
  return firstSlope * secondSlope > 0 ? (2 * firstSlope * secondSlope) / (firstSlope + secondSlope) : 0;
}

/**
 * Monotone cubic interpolation: it eases at holds and reversals, flows through other keys and never overshoots.
 * `getValues` may return undefined for the outer poses, which makes the move ease at that end.
 */
function interpolateValues(
  { poses, durationRatios, progress }: Segment,
  getValues: (pose: KeyPose) => number[] | undefined,
): number[] {
  const [before, start = [], end = [], after] = poses.map(getValues);
  return start.map((value, component) => {
    const change = end[component] - value;
    const startTangent = getTangent((value - (before ?? start)[component]) * durationRatios[0], change);
    const endTangent = getTangent(((after ?? end)[component] - end[component]) * durationRatios[1], change);
    const tangentTerm = progress * (1 - progress) * (startTangent * (1 - progress) - endTangent * progress);
    return value + change * smoothstep(0, 1, progress) + tangentTerm;
  });
}

function interpolateLimbChannels(segment: Segment, side: Side): LimbChannels {
  return mapChannels(segment.poses[1][side].channels, name =>
    interpolateValues(segment, pose => pose[side].channels[name]),
  );
}

function blendLimbStates<Pin>(
  { poses: [, start, end], progress }: Segment,
  side: Side,
  startPin: Pin | null,
  endPin: Pin | null,
): LimbBlend<Pin> {
  const endWeight = smoothstep(0, 1, progress);
  return [
    { channels: start[side].channels, pin: startPin, weight: 1 - endWeight },
    { channels: end[side].channels, pin: endPin, weight: endWeight },
  ].filter(({ weight }) => weight > 0);
}

function sampleArm(segment: Segment, side: Side): LimbBlend<HandPin> {
  const [, start, end] = segment.poses.map(pose => pose[side].hand);
  if (!isDeepStrictEqual(start?.frame, end?.frame)) {
    return blendLimbStates(segment, side, start, end);
  }
  const getTarget = ({ [side]: { hand } }: KeyPose): HandPin['target'] | undefined =>
    isDeepStrictEqual(hand?.frame, start?.frame) ? hand?.target : undefined;
  const pin = start && {
    frame: start.frame,
    target: mapChannels(start.target, name => interpolateValues(segment, pose => getTarget(pose)?.[name])),
  };
  return [{ channels: interpolateLimbChannels(segment, side), pin, weight: 1 }];
}

function sampleLeg(segment: Segment, side: Side, stepHeight: number): LimbBlend<FootPin> {
  const [, start, end] = segment.poses.map(pose => pose[side].foot);
  if ((start === null) !== (end === null)) {
    return blendLimbStates(segment, side, start, end);
  }
  const channels = interpolateLimbChannels(segment, side);
  if (!start || !end) {
    return [{ channels, pin: null, weight: 1 }];
  }
  // A pinned foot that changes position steps there in an arc.
  const pin = interpolateValues(segment, pose => pose[side].foot ?? undefined);
  const stride = Math.hypot(end[0] - start[0], end[2] - start[2]);
  const lift = stepHeight * smoothstep(0.02, 0.1, stride) * Math.sin(Math.PI * segment.progress);
  return [{ channels, pin: pin.with(1, pin[1] + lift), weight: 1 }];
}

/** `frame` runs from 0 to `clip.frameCount`, where the loop closes. */
export function solveFrame(clip: Clip, frame: number): SolvedPose {
  const segment = findSegment(clip, frame);
  return solvePose(
    {
      trunk: mapChannels(segment.poses[1].trunk, name =>
        interpolateValues(segment, pose => pose.trunk[name]),
      ),
      arms: { left: sampleArm(segment, 'left'), right: sampleArm(segment, 'right') },
      legs: {
        left: sampleLeg(segment, 'left', clip.stepHeight),
        right: sampleLeg(segment, 'right', clip.stepHeight),
      },
    },
    clip.anchor,
  );
}

export type FrameSample = SolvedPose & { frame: number };

/** Solves the start of every move, and every `interval` frames during it. */
export function sampleMoves(clip: Clip, interval: number): FrameSample[] {
  return clip.keyframes
    .flatMap(({ frame, holdFrames, exitFrames }) =>
      Array.from(
        { length: Math.ceil(exitFrames / interval) },
        (_, step) => frame + holdFrames + step * interval,
      ),
    )
    .map(frame => ({ frame, ...solveFrame(clip, frame) }));
}
