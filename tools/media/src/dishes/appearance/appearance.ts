import type { Color, ColorRange } from '../engine/color';
import type { Painter } from '../painters/painter';

/** How an ingredient behaves in a dish. Forms lay out by role, so they need not know the ingredient. */
export type Role =
  | 'vegetable'
  /** Onions and their like, which cook down to a few translucent pieces. */
  | 'aromatic'
  | 'leaf'
  | 'fruit'
  | 'citrus'
  | 'driedFruit'
  | 'pulse'
  | 'grain'
  | 'pasta'
  | 'noodle'
  | 'protein'
  | 'egg'
  | 'cheese'
  | 'nut'
  | 'seed'
  | 'herb'
  | 'spice'
  | 'bread'
  | 'pastry'
  | 'flour'
  /** Cooks to a soft mass, as polenta does. */
  | 'meal'
  /** Spoonable: yoghurt, soft cheese and hummus. */
  | 'cream'
  | 'liquid'
  /** Pourable or spreadable, and drizzled when it is a topping. */
  | 'sauce'
  | 'oil'
  /** Leaves no trace in the picture. */
  | 'invisible';

/** The painters of one ingredient. The recipe's preparation note selects one, with `default` as the fallback. */
export interface Cuts {
  default?: Painter;
  sliced?: Painter;
  diced?: Painter;
  chopped?: Painter;
  grated?: Painter;
  ribbons?: Painter;
  wedges?: Painter;
  batons?: Painter;
  halved?: Painter;
  crumbled?: Painter;
  /** Shaped into meatballs or dumplings. */
  balls?: Painter;
  /** A grain that has swollen in a soup or a porridge. */
  swollen?: Painter;
  /** Replaces `default` in a cooked dish. */
  cooked?: Painter;
  /** A whole serving in one piece, such as a fillet. */
  portion?: Painter;
  /** The raw ingredient, lying beside the dish. */
  prop?: Painter;
}

/** A purée has no pieces, and so no painter. */
export type Cut = keyof Cuts | 'pureed';

export type BreadShape = 'tin' | 'oval' | 'round' | 'ring' | 'flat' | 'cracker';

/** A vegetable or fruit, halved and hollowed for stuffing. */
export interface Shell {
  length: number;
  width: number;
  skinColor: Color;
  fleshColors: ColorRange;
}

export interface Appearance {
  role: Role;
  /** The color of the ingredient when it is blended or dissolved. */
  color: Color;
  /** How strongly a gram of it colors a mixture. A typical vegetable has 1. */
  tintStrength: number;
  cuts: Cuts;
  noodle?: { radius: number; roundness: number };
  bread?: { shape: BreadShape; crustColor: Color };
  shell?: Shell;
}

/** Keyed by ingredient id. */
export type AppearanceTable = Record<string, Appearance>;

export function defineAppearance(
  role: Role,
  color: Color,
  { tintStrength = 1, shell, ...cuts }: Cuts & { tintStrength?: number; shell?: Shell } = {},
): Appearance {
  return { role, color, tintStrength, shell, cuts };
}

export function shareAppearance(ingredientIds: string[], appearance: Appearance): AppearanceTable {
  return Object.fromEntries(ingredientIds.map(ingredientId => [ingredientId, appearance]));
}
