import { describe, expect, it, vi } from 'vitest';

import { TextSearch } from './textSearch';

const DETAILS_BY_TITLE = {
  'Peanut noodles': 'noodles, peanut butter',
  'Spring risotto': 'rice, peas',
  'Pea purée': 'peas, mint',
  'Apple puree': 'apples',
  'Red lentil soup': 'red lentils, tomatoes',
  'Lentil salad': 'green lentils, beet',
  'Broccoli stir-fry': 'broccoli, beef',
  "Shepherd's pie": 'lamb, potatoes',
  Hummus: 'chickpeas, tahini',
};
const ITEMS = Object.entries(DETAILS_BY_TITLE).map(([title, details]) => ({ id: title, title, details }));

function findTitles(query: string) {
  return new TextSearch(ITEMS, item => item).findMatches(query).map(item => item.title);
}

describe('TextSearch', () => {
  it.each(['puree', 'purée', 'PURE\u0301E'])('matches "%s" with and without the accent', query => {
    expect(findTitles(query)).toEqual(['Pea purée', 'Apple puree']);
  });

  it.each([
    ['words in another order', 'soup lentil', 'Red lentil soup'],
    ['a missing letter', 'brocoli', 'Broccoli stir-fry'],
    ['two typos in a long word', 'brocolli', 'Broccoli stir-fry'],
    ['swapped letters', 'suop', 'Red lentil soup'],
    ['a space for a hyphen', 'stir fry', 'Broccoli stir-fry'],
    ['an omitted hyphen', 'stirfry', 'Broccoli stir-fry'],
    ['a split compound', 'chick peas', 'Hummus'],
    ['an omitted apostrophe', 'shepherds', "Shepherd's pie"],
    ['a typographic apostrophe', 'shepherd’s', "Shepherd's pie"],
    ['a plural for a singular', 'soups', 'Red lentil soup'],
    ['an unfinished word', 'risot', 'Spring risotto'],
    ['stop words', 'soup with tomato', 'Red lentil soup'],
    ['case, spaces and punctuation', '  HUMMUS, ', 'Hummus'],
  ])('tolerates %s', (_description, query, expectedTitle) => {
    expect(findTitles(query)).toEqual([expectedTitle]);
  });

  it('ranks an exact title match, then an exact details match, then a prefix match', () => {
    expect(findTitles('pea')).toEqual(['Pea purée', 'Spring risotto', 'Peanut noodles']);
  });

  it('does not treat an indexed word as a typo of another', () => {
    expect(findTitles('beef')).toEqual(['Broccoli stir-fry']);
  });

  it.each(['lentil xylophone', 'борщ', 'constructor'])('finds nothing for "%s"', query => {
    expect(findTitles(query)).toEqual([]);
  });

  it('keeps the order of the candidates among equal matches', () => {
    const matches = new TextSearch(ITEMS, item => item).findMatches('lentil', [...ITEMS].reverse());

    expect(matches.map(item => item.title)).toEqual(['Lentil salad', 'Red lentil soup']);
  });

  it('answers a blank query without building the index', () => {
    const getSearchText = vi.fn();

    expect(new TextSearch(ITEMS, getSearchText).findMatches(' ')).toBe(ITEMS);
    expect(getSearchText).not.toHaveBeenCalled();
  });

  it('completes a partial index before it searches', () => {
    const search = new TextSearch(ITEMS, item => item);

    expect(search.indexItems(2)).toBe(false);
    expect(search.findMatches('hummus')).toHaveLength(1);
  });
});
