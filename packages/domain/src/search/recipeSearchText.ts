import type { Recipe } from '../nutrition/recipe';
import type { SearchText } from './textSearch';

/** Other names that users type for a food, keyed by the name that the recipes use. */
const SYNONYMS = Object.entries({
  aubergine: 'eggplant brinjal',
  beetroot: 'beet',
  biscuit: 'cookie',
  chickpea: 'garbanzo',
  chilli: 'chili',
  coriander: 'cilantro',
  courgette: 'zucchini',
  dal: 'dhal dahl daal',
  hummus: 'houmous',
  porridge: 'oatmeal',
  prawn: 'shrimp',
  rocket: 'arugula',
  soya: 'soy',
  'spring onion': 'scallion',
  swede: 'rutabaga',
  sweetcorn: 'corn',
  yoghurt: 'yogurt',
}).map(([name, synonyms]) => ({ pattern: new RegExp(`\\b${name}s?\\b`, 'i'), synonyms }));

export function getRecipeSearchText({ title, ingredients, meal, cuisine }: Recipe): SearchText {
  // The aisle lets "fish" match a recipe that only names cod.
  const ingredientNames = ingredients.map(({ name, aisle }) =>
    aisle === 'fish' || aisle === 'meat' ? `${name} ${aisle}` : name,
  );
  return {
    title: appendSynonyms(title),
    details: appendSynonyms([...ingredientNames, meal, cuisine].join(' ')),
  };
}

function appendSynonyms(text: string): string {
  const matches = SYNONYMS.filter(({ pattern }) => pattern.test(text));
  return [text, ...matches.map(({ synonyms }) => synonyms)].join(' ');
}
