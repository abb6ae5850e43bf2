import {
  array,
  boolean,
  lazy,
  number,
  object,
  string,
  type AnyObject,
  type ArraySchema,
  type InferType,
} from 'yup';

import { PRESENTER_NAMES } from '../figure/presenters';
import {
  ANCHORS,
  DEFAULT_LIMB_CHANNELS,
  DEFAULT_TRUNK_CHANNELS,
  type LimbChannels,
  type TrunkChannels,
} from '../skeleton/channels';
import { HAND_CONTACT_NAMES } from './handContacts';

const BASE_NAMES = [
  'standing',
  'behindChair',
  'besideChair',
  'seated',
  'supine',
  'supineKneesBent',
  'sideLying',
  'prone',
  'allFours',
  'kneeling',
] as const;
const PROP_TYPES = [
  'chair',
  'wall',
  'mat',
  'bed',
  'step',
  'cushion',
  'towel',
  'ball',
  'band',
  'stick',
  'dumbbells',
] as const;
const HOLDER_NAMES = ['handL', 'handR', 'hands', 'footL', 'footR', 'knees'] as const;
const CLOSE_UPS = ['head', 'upperBody', 'hands', 'leftHand', 'feet'] as const;

type ChannelName = keyof TrunkChannels | `${keyof LimbChannels}${'' | 'L' | 'R'}`;
type NumberListField = ArraySchema<number[] | undefined, AnyObject>;

/** Accepts one number or a shorter list, and pads it with zeros to `length`. */
function createNumberListField(length: number): NumberListField {
  return array(number().required())
    .transform((_value: unknown, input: unknown) => {
      const values: unknown = typeof input === 'number' ? [input] : input;
      return Array.isArray(values) ? Object.assign(new Array(length).fill(0), values) : values;
    })
    .length(length);
}

const channelFields = Object.fromEntries([
  ...Object.entries(DEFAULT_TRUNK_CHANNELS).map(([name, { length }]) => [
    name,
    createNumberListField(length),
  ]),
  ...Object.entries(DEFAULT_LIMB_CHANNELS).flatMap(([name, { length }]) =>
    ['', 'L', 'R'].map(suffix => [name + suffix, createNumberListField(length)]),
  ),
]) as Record<ChannelName, NumberListField>;

const vectorField = createNumberListField(3);
const footField = createNumberListField(5);
const handField = object({
  on: string().required().oneOf(HAND_CONTACT_NAMES),
  at: vectorField,
  offset: vectorField,
  palm: vectorField,
  fingers: vectorField,
  elbow: vectorField,
})
  .transform((value: unknown) => (typeof value === 'string' ? { on: value } : value))
  .exact()
  .optional()
  .default(undefined);

const keySchema = object({
  move: number().min(0.1).max(8),
  hold: number().min(0).max(8),
  from: number().integer().min(0),
  poster: boolean(),
  ...channelFields,
  hand: handField,
  handL: handField,
  handR: handField,
  foot: footField,
  footL: footField,
  footR: footField,
}).exact();

const propSchema = object({
  type: string().required().oneOf(PROP_TYPES),
  at: vectorField,
  turn: number(),
  size: number().positive(),
  heldBy: array(
    lazy(holder =>
      typeof holder === 'string' ? string().required().oneOf(HOLDER_NAMES) : vectorField.required(),
    ),
  ).min(1),
}).exact();

export const poseEntrySchema = object({
  base: string().required().oneOf(BASE_NAMES),
  presenter: string().oneOf(PRESENTER_NAMES),
  anchor: string().oneOf(ANCHORS),
  view: array(number().required()).length(2),
  closeUp: string().oneOf(CLOSE_UPS),
  secondSide: string().oneOf(['alternate', 'flip'] as const),
  stepHeight: number().min(0).max(0.4),
  props: array(propSchema),
  keys: array(keySchema).required().min(2),
}).exact();

export type PoseEntry = InferType<typeof poseEntrySchema>;
export type Key = InferType<typeof keySchema>;
export type HandEntry = NonNullable<Key['hand']>;
export type Prop = InferType<typeof propSchema>;
export type Holder = NonNullable<Prop['heldBy']>[number];
export type CloseUp = (typeof CLOSE_UPS)[number];
