import { SIDES } from './bones';
import { DEFAULT_LIMB_CHANNELS } from './channels';
import { setArmAngles, setLegAngles } from './jointAngles';
import { Skeleton } from './skeleton';

function createBindPose(): Skeleton {
  const channels = {
    ...DEFAULT_LIMB_CHANNELS,
    shoulder: [45, 0, 0],
    elbow: [0],
    hip: [0, 6, 0],
    grip: [0],
    spread: [1],
  };
  const skeleton = new Skeleton();
  skeleton.updateTransforms();
  for (const side of SIDES) {
    setArmAngles(skeleton, side, channels);
    setLegAngles(skeleton, side, channels);
  }
  return skeleton;
}

/** The pose in which the figure is sculpted and painted: limbs and fingers apart, so that none merge. */
export const BIND_POSE = createBindPose();
