import { describe, expect, it } from 'vitest';

import { loadIngredients } from '../../../../../server/src/features/content/ingredients/loadIngredients';
import { APPEARANCES, getAppearance } from './appearances';

const ingredientIds = loadIngredients().map(({ id }) => id);

describe('APPEARANCES', () => {
  it('has an entry for every ingredient', () => {
    expect(ingredientIds.filter(id => !(id in APPEARANCES))).toEqual([]);
  });

  it('has no entry for an unknown ingredient', () => {
    expect(Object.keys(APPEARANCES).filter(id => !ingredientIds.includes(id))).toEqual([]);
  });
});

describe('getAppearance', () => {
  it('throws an error that names an unknown ingredientId', () => {
    expect(() => getAppearance('durian')).toThrow('"durian"');
  });
});
