// Named contacts for a hand. Vectors are in the frame of `bone`, with +X on the hand's own side.
import type { PinFrame } from '../skeleton/channels';

export interface HandContact {
  bone: PinFrame['bone'];
  isOpposite?: boolean;
  at: number[];
  /** When set, the contact is where a ray from `at` in this direction leaves the presenter's body. */
  ray?: number[];
  /** Defaults to facing against `ray`. */
  palm?: number[];
  /** The distance kept from the skin, in metres. */
  gap?: number;
  fingers: number[];
  elbow: number[];
}

const thigh: HandContact = {
  bone: 'thigh',
  at: [0, -0.24, 0],
  ray: [0.1, -0.12, 1],
  fingers: [-0.1, -1, 0],
  elbow: [0.45, -0.3, -1],
};
const knee: HandContact = { ...thigh, at: [0, -0.35, 0] };
const backOfThigh: HandContact = {
  bone: 'thigh',
  at: [0, -0.27, 0],
  ray: [1, 0, -0.5],
  fingers: [-0.5, -0.4, -1],
  elbow: [1, -0.3, -0.5],
};
const shin: HandContact = {
  bone: 'shin',
  at: [0, -0.14, 0],
  ray: [0.3, 0, 1],
  fingers: [0, -1, 0],
  elbow: [1, -0.6, -0.3],
};
const acrossBody = { isOpposite: true, fingers: [-0.5, -1, 0], elbow: [1, -0.5, 0.2] };

export const HAND_CONTACTS = {
  thigh,
  knee,
  backOfThigh,
  shin,
  innerShin: { ...shin, at: [0, -0.08, 0], ray: [-1, 0, -0.3], fingers: [0, -0.4, 1] },
  oppositeThigh: { ...thigh, ...acrossBody },
  oppositeKnee: { ...knee, ...acrossBody },
  oppositeAnkle: {
    bone: 'shin',
    isOpposite: true,
    at: [0, -0.33, 0],
    ray: [1, 0, 0],
    fingers: [0, 0.3, 1],
    elbow: [1, -0.5, -0.5],
  },
  oppositeBackOfThigh: { ...backOfThigh, isOpposite: true },
  ankle: { bone: 'shin', at: [0, -0.38, 0], ray: [1, 0, 0.3], fingers: [0, 0.8, 1], elbow: [0.5, 0, -1] },
  hip: {
    bone: 'pelvis',
    at: [0, 0.07, 0.01],
    ray: [1, 0.2, 0.25],
    fingers: [0, -0.8, 1],
    elbow: [1, 0, -0.6],
  },
  backOfHip: {
    bone: 'pelvis',
    at: [0.07, 0.03, 0],
    ray: [0.4, 0.2, -1],
    fingers: [-0.4, -1, 0],
    elbow: [0.7, 0, -1],
  },
  behindBack: {
    bone: 'spine',
    at: [0.02, 0, 0],
    ray: [0, 0, -1],
    palm: [0, 0, -1],
    gap: 0.055,
    fingers: [-1, 0, 0],
    elbow: [1, -0.3, -0.3],
  },
  belly: {
    bone: 'spine',
    at: [0.05, 0.02, 0],
    ray: [0.35, 0, 1],
    fingers: [-1, -0.45, 0],
    elbow: [1, -0.2, -0.3],
  },
  ribs: {
    bone: 'spine',
    at: [0.03, 0.08, 0],
    ray: [1, 0, 0.9],
    fingers: [-0.6, 0, 0.8],
    elbow: [1, -0.4, -0.4],
  },
  chest: {
    bone: 'chest',
    at: [0, 0.09, 0],
    ray: [0, 0.5, 1],
    gap: 0.01,
    fingers: [-1, 0.5, 0],
    elbow: [0.8, -1, 0.2],
  },
  ear: {
    bone: 'head',
    at: [0, 0.05, 0.01],
    ray: [1, 0, 0.1],
    gap: 0.012,
    fingers: [0, 0.6, -1],
    elbow: [1, 0, 0.5],
  },
  oppositeShoulder: {
    bone: 'clavicle',
    isOpposite: true,
    at: [-0.11, -0.03, 0],
    ray: [0, 0.5, 1],
    fingers: [-0.8, 0.6, 0],
    elbow: [0.2, -1, 0.8],
  },
  oppositeUpperArm: {
    bone: 'upperArm',
    isOpposite: true,
    at: [0, -0.15, 0],
    ray: [-0.4, 0, 1],
    fingers: [-1, 0.2, 0],
    elbow: [0.4, -0.8, 1],
  },
  oppositeElbow: {
    bone: 'upperArm',
    isOpposite: true,
    at: [0, -0.26, 0],
    ray: [-1, 0, 0],
    fingers: [0, 1, 0.6],
    elbow: [1, -0.8, 0.5],
  },
  oppositeForearm: {
    bone: 'forearm',
    isOpposite: true,
    at: [0, -0.2, 0],
    ray: [0, 0, 1],
    fingers: [-1, -0.3, 0],
    elbow: [1, -0.8, 0.2],
  },
  prayer: {
    bone: 'chest',
    at: [-0.006, 0.06, 0.27],
    palm: [-1, 0, 0],
    fingers: [0, 1, 0.5],
    elbow: [1, -0.9, 0],
  },
  air: {
    bone: 'chest',
    at: [0.18, -0.05, 0.33],
    palm: [-1, 0, 0],
    fingers: [0, 0.1, 1],
    elbow: [0.5, -1, -0.4],
  },
  floor: { bone: 'world', at: [0.18, 0, 0.33], palm: [0, -1, 0], fingers: [0, 0, 1], elbow: [0.5, -1, -0.2] },
  wall: {
    bone: 'world',
    at: [0.22, 1.3, 0.45],
    palm: [0, 0, 1],
    fingers: [-0.1, 1, 0],
    elbow: [0.6, -1, -0.2],
  },
  chairBack: {
    bone: 'world',
    at: [0.15, 0.938, 0.335],
    palm: [0, -1, 0],
    fingers: [-0.1, 0, 1],
    elbow: [0.5, -0.5, -1],
  },
  sideChairBack: {
    bone: 'world',
    at: [0.36, 0.938, 0.16],
    palm: [0, -1, 0],
    fingers: [0.8, 0, 0.6],
    elbow: [0.3, -0.5, -1],
  },
} satisfies Record<string, HandContact>;
export const HAND_CONTACT_NAMES = Object.keys(HAND_CONTACTS) as (keyof typeof HAND_CONTACTS)[];
