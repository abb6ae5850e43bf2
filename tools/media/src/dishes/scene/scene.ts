import type { RecipeSource } from '@sorrel/domain';

import type { Appearance, Cut, Role } from '../appearance/appearance';
import type { Color } from '../engine/color';
import type { Painter } from '../painters/painter';

/** One ingredient as it is in the finished dish. */
export interface Component {
  ingredientId: string;
  appearance: Appearance;
  /** Per serving, after cooking. */
  grams: number;
  cut: Cut;
  /** From 0 (steamed or raw) to 1 (well roasted). */
  browning: number;
}

/** Everything that a picture may show. Forms read only the scene, so they cannot add a food. */
export interface Scene extends Pick<
  RecipeSource,
  'id' | 'form' | 'meal' | 'cuisine' | 'method' | 'texture' | 'temperature'
> {
  /** In lower case. Forms match it to choose a variant, such as a crumble among bakes. */
  title: string;
  /** Blended, mashed or dissolved into the soup, sauce, batter or dough. */
  base: Component[];
  baseColor: Color;
  /** Visible pieces within the dish, heaviest first. */
  pieces: Component[];
  /** Served beside the dish. */
  sides: Component[];
  toppings: Component[];
  /** Raw ingredients on the table. */
  props: Component[];
}

export function getPainter({ appearance, cut }: Component): Painter | undefined {
  return cut === 'pureed' ? undefined : (appearance.cuts[cut] ?? appearance.cuts.default);
}

export function hasRole(component: Component, ...roles: Role[]): boolean {
  return roles.includes(component.appearance.role);
}

export function filterByRole(components: Component[], ...roles: Role[]): Component[] {
  return components.filter(component => hasRole(component, ...roles));
}

export function rejectByRole(components: Component[], ...roles: Role[]): Component[] {
  return components.filter(component => !hasRole(component, ...roles));
}

export function findByRole(components: Component[], ...roles: Role[]): Component | undefined {
  return components.find(component => hasRole(component, ...roles));
}

export function sumGrams(components: Component[]): number {
  return components.reduce((sum, { grams }) => sum + grams, 0);
}

/** A copy of `scene` without the pieces of `omitted`, for a form that draws it as the container. */
export function omitComponent(scene: Scene, omitted: Component | undefined): Scene {
  const isKept = (component: Component): boolean => component !== omitted;
  return {
    ...scene,
    pieces: scene.pieces.filter(isKept),
    sides: scene.sides.filter(isKept),
    toppings: scene.toppings.filter(isKept),
  };
}

export function listComponents(scene: Scene): Component[] {
  return [...new Set([...scene.base, ...scene.pieces, ...scene.sides, ...scene.toppings, ...scene.props])];
}
