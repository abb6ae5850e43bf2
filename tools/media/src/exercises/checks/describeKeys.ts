import type { Clip } from '../poses/clip';
import { solveFrame } from '../poses/timeline';
import { LIMBS, SIDES, TRUNK } from '../skeleton/bones';
import { measureShoulder } from '../skeleton/handPins';
import { measureJointAngles } from './jointLimits';
import { formatFrameTime } from './measurements';

/** Lists each key's solved joint positions (world metres) and main angles, for placing pins and props. */
export function describeKeys(clip: Clip): string[] {
  return clip.keyframes.flatMap(({ frame }, index) => {
    const solved = solveFrame(clip, frame);
    const formatJoints = (joints: Record<string, number>): string =>
      Object.entries(joints)
        .map(
          ([name, bone]) =>
            `${name} [${solved.skeleton.positions[bone]
              .toArray()
              .map(value => value.toFixed(2))
              .join()}]`,
        )
        .join(' ');
    const sideLines = SIDES.map(side => {
      const { upperArm, forearm, hand, shin, foot, toes } = LIMBS[side];
      const flexions = measureJointAngles(solved)
        .filter(({ name }) => name.startsWith(side) && name.endsWith(' flexion'))
        .map(({ name, value }) => `${name.split(' ')[1]} ${value.toFixed(0)}`);
      const joints = formatJoints({
        shoulder: upperArm,
        elbow: forearm,
        wrist: hand,
        knee: shin,
        ankle: foot,
        toes,
      });
      return `  ${side}: ${joints}; degrees: shoulder ${measureShoulder(solved.skeleton, side).elevation.toFixed(0)} ${flexions.join(' ')}`;
    });
    return [
      `key ${index} at ${formatFrameTime(frame)}: ${formatJoints({ pelvis: TRUNK.pelvis, neck: TRUNK.neck })}`,
      ...sideLines,
    ];
  });
}
