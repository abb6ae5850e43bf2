export const CUISINES = [
  'british',
  'french',
  'italian',
  'iberian',
  'greek',
  'turkish',
  'middle_eastern',
  'persian',
  'north_african',
  'west_african',
  'east_african',
  'south_asian',
  'chinese',
  'japanese',
  'korean',
  'thai',
  'vietnamese',
  'southeast_asian',
  'mexican',
  'south_american',
  'caribbean',
  'north_american',
  'nordic',
  'central_european',
  'eastern_european',
  'international',
] as const;
export type Cuisine = (typeof CUISINES)[number];

/** `pan_cook` uses a film of fat or none, as for pancakes. `fry` is shallow frying. */
export const COOKING_METHODS = [
  'no_cook',
  'simmer',
  'steam',
  'microwave',
  'bake',
  'roast',
  'grill',
  'pan_cook',
  'stir_fry',
  'fry',
] as const;

/** `smooth` needs no chewing, and every part of a `soft` dish can be mashed with a fork. */
export const TEXTURES = ['smooth', 'soft', 'firm', 'crunchy'] as const;

/** `warm` means cooled to lukewarm before serving. */
export const SERVING_TEMPERATURES = ['frozen', 'cold', 'room', 'warm', 'hot'] as const;

export const DISH_FORMS = [
  'smooth_soup',
  'chunky_soup',
  'stew',
  'porridge',
  'bowl',
  'salad',
  'short_pasta',
  'noodles',
  'rice_dish',
  'stir_fry',
  'plate',
  'mash',
  'bake',
  'traybake',
  'toast',
  'wrap',
  'flatbread',
  'omelette',
  'pancakes',
  'patties',
  'stuffed',
  'dip',
  'cold_drink',
  'hot_drink',
  'pudding',
  'lollies',
  'muffins',
  'loaf',
  'cake',
  'biscuits',
  'bars',
  'balls',
] as const;
export type DishForm = (typeof DISH_FORMS)[number];
