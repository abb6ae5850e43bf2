import { getBreathDisplacement } from '../figure/breathing';
import { toVector } from '../math';
import { getBodyFields } from '../sculpt/bodyFields';
import type { BuildName } from '../sculpt/builds';
import { BIND_POSE } from '../skeleton/bindPose';
import type { Side } from '../skeleton/bones';
import {
  DEFAULT_LIMB_CHANNELS,
  DEFAULT_TRUNK_CHANNELS,
  type FootPin,
  type HandPin,
  type LimbChannels,
  type TrunkChannels,
} from '../skeleton/channels';
import { getFrameBone } from '../skeleton/handPins';
import { HAND_CONTACTS, type HandContact } from './handContacts';
import type { HandEntry, Key } from './poseSchema';

interface SidePose {
  channels: LimbChannels;
  /** Kept so that `hand` can be resolved again when a later key changes `breath`. */
  handEntry: HandEntry | null;
  hand: HandPin | null;
  foot: FootPin | null;
}

export type KeyPose = Record<Side, SidePose> & { trunk: TrunkChannels };

const SIDE_SUFFIXES = { left: 'L', right: 'R' } as const;
const ARM_ANGLES = ['shoulder', 'elbow', 'forearm', 'wrist'] as const;
const LEG_ANGLES = ['hip', 'knee', 'ankle'] as const;
const RAY_STEP = 0.001;

const neutralSide: SidePose = { channels: DEFAULT_LIMB_CHANNELS, handEntry: null, hand: null, foot: null };
export const NEUTRAL_POSE: KeyPose = { trunk: DEFAULT_TRUNK_CHANNELS, left: neutralSide, right: neutralSide };

export function mapChannels<Name extends string>(
  channels: Record<Name, number[]>,
  getValues: (name: Name) => number[],
): Record<Name, number[]> {
  const names = Object.keys(channels) as Name[];
  return Object.fromEntries(names.map(name => [name, getValues(name)])) as Record<Name, number[]>;
}

function findContactPoint(
  { at, ray, gap = 0 }: HandContact,
  bone: number | null,
  build: BuildName,
  breath: number,
): number[] {
  if (!ray || bone === null) {
    return at;
  }
  const { body } = getBodyFields(build);
  const direction = BIND_POSE.toWorldDirection(bone, toVector(ray).normalize());
  const point = BIND_POSE.toWorldPoint(bone, toVector(at));
  while (body(point.x, point.y, point.z) < 0) {
    point.addScaledVector(direction, RAY_STEP);
  }
  point.addScaledVector(direction, gap + breath * getBreathDisplacement(point.x, point.y, point.z));
  return BIND_POSE.toLocalPoint(bone, point).toArray();
}

function resolveHandPin(
  { on, offset = [0, 0, 0], ...overrides }: HandEntry,
  build: BuildName,
  breath: number,
): HandPin {
  const contact: HandContact = { ...HAND_CONTACTS[on], ...overrides };
  const frame = { bone: contact.bone, isOpposite: contact.isOpposite ?? false };
  const at = toVector(contact.at).add(toVector(offset)).toArray();
  return {
    frame,
    target: {
      at: findContactPoint({ ...contact, at }, getFrameBone(frame, 'left'), build, breath),
      palm: contact.palm ?? (contact.ray ?? []).map(component => -component),
      fingers: contact.fingers,
      elbow: contact.elbow,
    },
  };
}

/** Returns `previous` with the values that `key` sets. A joint angle releases its limb's pin. */
export function applyKey(previous: KeyPose, key: Key, build: BuildName): KeyPose {
  const trunk = mapChannels(previous.trunk, name => key[name] ?? previous.trunk[name]);

  function applyToSide(side: Side): SidePose {
    const suffix = SIDE_SUFFIXES[side];
    const { channels, handEntry: previousHand, foot: previousFoot } = previous[side];
    const getValues = (name: keyof LimbChannels): number[] | undefined =>
      key[`${name}${suffix}`] ?? key[name];
    const handEntry = key[`hand${suffix}`] ?? key.hand ?? (ARM_ANGLES.some(getValues) ? null : previousHand);
    return {
      channels: mapChannels(channels, name => getValues(name) ?? channels[name]),
      handEntry,
      hand: handEntry && resolveHandPin(handEntry, build, trunk.breath[0]),
      foot: key[`foot${suffix}`] ?? key.foot ?? (LEG_ANGLES.some(getValues) ? null : previousFoot),
    };
  }

  return { trunk, left: applyToSide('left'), right: applyToSide('right') };
}

export function mirrorPose({ trunk, left, right }: KeyPose): KeyPose {
  // Subtracting from 0 avoids -0, which would make a symmetric pose differ from its mirror image.
  const mirrorAngles = ([flexion, rotation, sideBend]: number[]): number[] => [
    flexion,
    0 - rotation,
    0 - sideBend,
  ];
  return {
    trunk: {
      ...trunk,
      at: trunk.at.with(0, 0 - trunk.at[0]),
      carry: trunk.carry.with(0, 0 - trunk.carry[0]),
      body: mirrorAngles(trunk.body),
      spine: mirrorAngles(trunk.spine),
      neck: mirrorAngles(trunk.neck),
    },
    left: right,
    right: left,
  };
}
