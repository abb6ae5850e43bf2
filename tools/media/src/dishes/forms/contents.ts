import type { Finish } from '../engine/finish';
import { isSubstantial } from '../layers/toppings';
import { getMixtureColor } from '../scene/mixtureColor';
import { filterByRole, hasRole, rejectByRole, sumGrams, type Component, type Scene } from '../scene/scene';

/** The pieces, the sides and the toppings that are a part of the meal, heaviest first. */
export function listSolids(scene: Scene): Component[] {
  const solids = [...scene.pieces, ...scene.sides, ...scene.toppings.filter(isSubstantial)];
  return solids.sort((first, second) => second.grams - first.grams);
}

/** The toppings that `listSolids` leaves out, and black pepper if the recipe has it. */
export function listGarnishes(scene: Scene): Component[] {
  return [...scene.toppings.filter(component => !isSubstantial(component)), ...listPepper(scene)];
}

export function listPepper(scene: Scene): Component[] {
  return scene.base.filter(({ ingredientId }) => ingredientId === 'black-pepper');
}

/** The weight of the base without its water and stock. */
export function getSauceGrams(scene: Scene): number {
  return sumGrams(scene.base.filter(({ appearance }) => appearance.tintStrength > 0.3));
}

/** True for broths, teas and cordials, in which little is suspended. */
export function isClear({ base, title }: Scene): boolean {
  const isMilky = /milk$|rice water/.test(title);
  return (
    !isMilky &&
    sumGrams(base.filter(({ appearance }) => appearance.tintStrength < 0.4)) > sumGrams(base) * 0.78
  );
}

/** A fillet, a breast or a whole egg. */
export function isCenterpiece(component: Component): boolean {
  return component.cut === 'portion' && hasRole(component, 'protein', 'egg');
}

/** The parts of the base that hold their shape on a plate. */
export function listMashed(scene: Scene): Component[] {
  return filterByRole(scene.base, 'vegetable', 'pulse', 'meal', 'fruit', 'protein');
}

/** How the base coats the solids of a dish that is not served in a liquid. */
export function getCoating(scene: Scene): Pick<Finish, 'sauceColor' | 'sauceAmount'> {
  const sauce = rejectByRole(scene.base, 'flour', 'meal');
  const pigment = sauce.reduce((sum, { grams, appearance }) => sum + grams * appearance.tintStrength, 0);
  return {
    sauceColor: getMixtureColor(sauce),
    sauceAmount: Math.min(
      0.5,
      pigment / (pigment + sumGrams(listSolids(scene)) * (scene.form === 'salad' ? 0.9 : 0.55) + 1),
    ),
  };
}

/** Sauce clings less to vegetables and meat than to starch, so they keep their own color. */
export function getLightCoating(scene: Scene): Pick<Finish, 'sauceColor' | 'sauceAmount'> {
  const { sauceColor, sauceAmount } = getCoating(scene);
  return { sauceColor, sauceAmount: sauceAmount * 0.55 };
}
