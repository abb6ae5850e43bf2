// A channel is a fixed-length list of numbers. docs/exercise-videos.md defines each component.
import type { LimbBoneName, Side, TRUNK } from './bones';

export const DEFAULT_TRUNK_CHANNELS = {
  at: [0, 0, 0],
  body: [0, 0, 0],
  spine: [0, 0, 0],
  neck: [0, 0, 0],
  chinTuck: [0],
  breath: [0],
  carry: [0, 0],
};
export type TrunkChannels = typeof DEFAULT_TRUNK_CHANNELS;

export const DEFAULT_LIMB_CHANNELS = {
  shoulder: [11, 0, 0],
  shrug: [0, 0],
  elbow: [10],
  forearm: [0],
  wrist: [0, 0],
  grip: [0.15],
  spread: [0],
  knuckles: [0, 0, 0],
  pinch: [0, 0, 0, 0],
  hip: [0, 0, 0],
  knee: [0],
  ankle: [0, 0],
  toes: [0],
  heel: [0],
  kneeOut: [0],
  load: [1],
};
export type LimbChannels = typeof DEFAULT_LIMB_CHANNELS;

export const ANCHORS = ['feet', 'pelvis', 'ankles', 'knees', 'neck'] as const;
export type Anchor = (typeof ANCHORS)[number];

export interface PinFrame {
  bone: keyof typeof TRUNK | LimbBoneName | 'world';
  /** True when `bone` is on the side opposite to the pinned hand. */
  isOpposite: boolean;
}

/** `at`, `palm` and `fingers` are in `frame`, `elbow` is in the chest's frame; +X is the hand's own side. */
export interface HandPin {
  frame: PinFrame;
  target: Record<'at' | 'palm' | 'fingers' | 'elbow', number[]>;
}

/** The ball of the foot: x (towards the foot's own side), y, z, yaw and roll. */
export type FootPin = number[];

/** A limb follows its pin by inverse kinematics, or its joint angles when `pin` is null. */
export interface LimbState<Pin> {
  channels: LimbChannels;
  pin: Pin | null;
}

/** One state with weight 1, or two whose weights add up to 1 while a limb plants or releases. */
export type LimbBlend<Pin> = (LimbState<Pin> & { weight: number })[];

export interface FramePose {
  trunk: TrunkChannels;
  arms: Record<Side, LimbBlend<HandPin>>;
  legs: Record<Side, LimbBlend<FootPin>>;
}
