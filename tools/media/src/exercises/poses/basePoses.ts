import type { Anchor } from '../skeleton/channels';
import type { Key, PoseEntry, Prop } from './poseSchema';

interface BasePose {
  anchor: Anchor;
  /** Camera azimuth and elevation. */
  view: number[];
  props: Prop[];
  key: Key;
  /** For an exercise done in bed: replaces `props` and adds to `key`. */
  inBed?: { props: Prop[]; key: Key };
}

const standingKey: Key = { foot: [0.11, 0, 0.12, 6, 0] };

const supine: BasePose = {
  anchor: 'neck',
  view: [76, 20],
  props: [{ type: 'mat' }],
  key: {
    at: [0, 0.078, -0.55],
    body: [-90.5, 0, 0],
    neck: [8, 0, 0],
    shoulder: [17, -30, 0],
    elbow: [12],
    forearm: [85],
    wrist: [6, 0],
    grip: [0.05],
    hip: [-3, 2, 5],
    knee: [2],
    ankle: [-20, 0],
  },
  inBed: { props: [{ type: 'bed' }], key: { neck: [24, 0, 0] } },
};

export const BASE_POSES: Record<PoseEntry['base'], BasePose> = {
  standing: { anchor: 'feet', view: [24, 8], props: [], key: standingKey },
  behindChair: {
    anchor: 'feet',
    view: [72, 8],
    props: [{ type: 'chair', at: [0, 0, 0.58] }],
    key: { ...standingKey, hand: { on: 'chairBack' }, grip: [0.45] },
  },
  besideChair: {
    anchor: 'feet',
    view: [40, 8],
    props: [{ type: 'chair', at: [-0.605, 0, 0.12], turn: -90 }],
    key: { ...standingKey, handR: { on: 'sideChairBack' }, gripR: [0.45] },
  },
  seated: {
    anchor: 'pelvis',
    view: [34, 9],
    props: [{ type: 'chair', at: [0, 0, -0.03] }],
    key: {
      at: [0, 0.585, 0],
      body: [-3, 0, 0],
      spine: [4, 0, 0],
      shoulder: [14, 0, 0],
      foot: [0.12, 0, 0.52, 5, 0],
      hand: { on: 'thigh' },
    },
  },
  supine,
  supineKneesBent: { ...supine, key: { ...supine.key, foot: [0.11, 0, 0.57, 3, 0] } },
  sideLying: {
    anchor: 'pelvis',
    view: [-10, 20],
    props: [
      { type: 'mat', turn: 90 },
      { type: 'cushion', at: [0.68, 0, -0.06], turn: 90, size: 0.13 },
    ],
    key: {
      at: [0, 0.172, -0.08],
      body: [0, 0, 87],
      neck: [0, 0, 8],
      hipL: [40, 2, 0],
      hipR: [40, -11, 0],
      knee: [80],
      ankle: [-15, 0],
      shoulderL: [75, 90, 0],
      elbowL: [75],
      forearmL: [0],
      handR: { on: 'hip' },
    },
    inBed: { props: [{ type: 'bed', turn: -90, size: 0.13 }], key: {} },
  },
  prone: {
    anchor: 'pelvis',
    view: [76, 16],
    props: [{ type: 'mat' }],
    key: {
      at: [0, 0.112, 0.08],
      body: [86, 0, 0],
      neck: [-10, 0, 0],
      shoulder: [17, 24, 0],
      elbow: [0],
      forearm: [85],
      grip: [0.05],
      hip: [3, 2, 0],
      knee: [7],
      ankle: [-62, 0],
    },
  },
  allFours: {
    anchor: 'pelvis',
    view: [74, 14],
    props: [{ type: 'mat' }],
    key: {
      at: [0, 0.468, -0.1],
      body: [80, 0, 0],
      neck: [-8, 0, 0],
      hip: [80, 0, 0],
      knee: [90],
      ankle: [-62, 0],
      hand: { on: 'floor', at: [0.18, 0, 0.37] },
      grip: [0],
      spread: [0.5],
    },
  },
  kneeling: {
    anchor: 'knees',
    view: [66, 12],
    props: [{ type: 'mat' }],
    key: { at: [0, 0.05, -0.2], hip: [0, 2, 0], knee: [90], ankle: [-62, 0] },
  },
};
