import { describe, expect, it } from 'vitest';

import { TEST_PROFILE } from '../../../../dev/server/testAccounts';
import { TextSearch } from '../search/textSearch';
import {
  filterLibraryItems,
  filterReadingLinks,
  getLibrarySearchText,
  listRecommendedItems,
} from './libraryFilters';

const ITEM_DEFAULTS = {
  summary: '',
  keyPoints: [],
  body: '',
  format: 'text',
  sortIndex: 1,
  therapyTags: [],
  sideEffects: [],
};
const ITEMS = [
  {
    id: 'planning',
    title: 'Planning ahead',
    topic: 'metastatic',
    format: 'audio',
    body: 'Sleep matters.',
    sideEffects: ['fatigue'],
  },
  {
    id: 'rest',
    title: 'Rest',
    topic: 'body',
    format: 'audio',
    body: 'Planning a day helps sleep.',
    sideEffects: ['fatigue'],
  },
  { id: 'report', title: 'Your report', topic: 'diagnosis' },
].map(fields => ({ ...ITEM_DEFAULTS, ...fields }));

const getIds = items => items.map(({ id }) => id);

function listIds(filters) {
  const allFilters = { query: '', topic: null, format: null, isFavouritesOnly: false, ...filters };
  return getIds(
    filterLibraryItems(ITEMS, allFilters, new TextSearch(ITEMS, getLibrarySearchText), new Set(['planning'])),
  );
}

describe('filterLibraryItems', () => {
  it('lists items in topic order', () => {
    expect(listIds({})).toEqual(['report', 'rest']);
  });

  it.each([
    [{ topic: 'diagnosis' }, ['report']],
    [{ format: 'audio' }, ['rest']],
    [{ topic: 'diagnosis', format: 'audio' }, []],
    [{ query: ' SLEEP ' }, ['rest']],
  ])('applies %j', (filters, expectedIds) => {
    expect(listIds(filters)).toEqual(expectedIds);
  });

  it.each([{}, { format: 'audio' }, { query: 'sleep' }, { query: 's' }, { query: '?' }])(
    'omits the topic metastatic for %j',
    filters => {
      expect(listIds(filters)).not.toContain('planning');
    },
  );

  it.each([
    { topic: 'metastatic' },
    { isFavouritesOnly: true },
    { query: 'secondary' },
    { query: 'stage 4' },
  ])('includes the topic metastatic for %j', filters => {
    expect(listIds(filters)).toEqual(['planning']);
  });
});

describe('listRecommendedItems', () => {
  it('omits an item for another therapy that covers an own side effect', () => {
    const profile = { ...TEST_PROFILE, therapyPhase: 'chemotherapy', sideEffects: ['fatigue'] };
    const item = {
      ...ITEM_DEFAULTS,
      topic: 'aftercare',
      therapyTags: ['aftercare'],
      sideEffects: ['fatigue'],
    };
    expect(listRecommendedItems([item], profile)).toEqual([]);
  });

  it('omits the topic metastatic, even for a profile with bone metastases', () => {
    const profile = { ...TEST_PROFILE, sideEffects: ['fatigue'], precautions: ['bone_metastases'] };
    expect(getIds(listRecommendedItems(ITEMS, profile))).toEqual(['rest']);
  });
});

describe('filterReadingLinks', () => {
  it('omits the topic metastatic from the list of all topics', () => {
    expect(getIds(filterReadingLinks(ITEMS, null))).toEqual(['report', 'rest']);
  });

  it('lists the topic metastatic when it is selected', () => {
    expect(getIds(filterReadingLinks(ITEMS, 'metastatic'))).toEqual(['planning']);
  });
});
