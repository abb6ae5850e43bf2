import { describe, expect, it } from 'vitest';

import { findStepIngredients } from './stepIngredients';

const INGREDIENTS = [
  { name: 'unsalted butter', terms: ['butter'] },
  { name: 'butter beans', terms: ['beans'] },
  { name: 'tomato', pluralName: 'tomatoes' },
  { name: 'olive oil', terms: ['oil'] },
  { name: 'crème fraîche' },
];

function findNames(step: string) {
  return findStepIngredients(step, INGREDIENTS).map(ingredient => ingredient.name);
}

describe('findStepIngredients', () => {
  it('matches terms and plural names', () => {
    expect(findNames('Heat the oil and add the tomatoes.')).toEqual(['tomato', 'olive oil']);
  });

  it('prefers the longest term', () => {
    expect(findNames('Add the butter beans.')).toEqual(['butter beans']);
  });

  it('does not match a term across punctuation', () => {
    expect(findNames('Add the butter, beans and seasoning.')).toEqual(['unsalted butter', 'butter beans']);
  });

  it('does not match inside a word', () => {
    expect(findNames('Boil under foil.')).toEqual([]);
  });

  it('ignores case and accents', () => {
    expect(findNames('Creme Fraiche goes in last.')).toEqual(['crème fraîche']);
  });
});
