import type { LibraryItem } from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { checkLibraryItems } from './checkLibraryItems';
import { loadLibraryItems } from './loadLibraryItems';

const validItem: LibraryItem = {
  id: 'walking',
  title: 'Walking',
  summary: 'A short walk counts.',
  format: 'text',
  topic: 'movement',
  sortIndex: 1,
  icon: 'walk',
  minutes: 1,
  keyPoints: ['Start small.', 'Rest often.', 'Drink water.'],
  body: '## Start\n\nA **short** walk.\n\n- Shoes\n- Water\n\n1. Go out\n\n> Stop if you feel dizzy.',
  mediaUrl: null,
  imageUrl: null,
  sources: ['Publisher: Walking. https://example.org/walking'],
  therapyTags: [],
  sideEffects: [],
  verdict: null,
  suggestion: null,
};

function checkItemWith(overrides: Partial<LibraryItem>) {
  return checkLibraryItems([{ ...validItem, ...overrides }]);
}

describe('checkLibraryItems', () => {
  it('accepts the shipped content', () => {
    expect(checkLibraryItems(loadLibraryItems())).toEqual([]);
  });

  it('accepts every supported Markdown element', () => {
    expect(checkLibraryItems([validItem])).toEqual([]);
  });

  it('rejects a duplicate id', () => {
    expect(checkLibraryItems([validItem, validItem])).toEqual(['walking: duplicate id']);
  });

  it.each(['no-such-glyph', 'constructor'])('rejects the icon %s', icon => {
    expect(checkItemWith({ icon })).toEqual([expect.stringContaining(`icon "${icon}"`)]);
  });

  it.each(['Publisher: Walking. http://example.org', 'Walking. https://example.org', 'Publisher: Walking.'])(
    'rejects the source %j',
    source => {
      expect(checkItemWith({ sources: [source] })).toEqual([expect.stringContaining('must have the format')]);
    },
  );

  it('accepts a source title that ends with a question mark', () => {
    expect(checkItemWith({ sources: ['Publisher: Why walk? https://example.org'] })).toEqual([]);
  });

  it.each([
    ['plate', 'suggestion'],
    ['diets', 'verdict'],
    ['supplements', 'verdict'],
  ] as const)('rejects topic %s without a %s', (topic, field) => {
    expect(checkItemWith({ topic })).toEqual([expect.stringContaining(`${field} is required`)]);
  });

  it.each(['# Title', '### Title', '[a](b)', '<b>a</b>', '`a`', '| a | b |', '---', '- a\n  - b', '*a*', '_a_'])(
    'rejects the Markdown %j',
    body => {
      expect(checkItemWith({ body })).toEqual([expect.stringContaining('unsupported')]);
    },
  );

  it.each([
    ['Take 20 mg daily.', 'dose'],
    ['Take 1,000IU daily.', 'dose'],
    ['Take two tablets.', 'dose'],
    ['Eat leftovers within three days.', 'storage period'],
    ['Keep fighting.', 'battle word'],
    ['You can beat breast cancer.', 'battle word'],
    ['Walking will lower your risk.', 'promise'],
    ['Broccoli will stop the cancer.', 'promise'],
  ])('rejects %j as a %s', (body, expected) => {
    expect(checkItemWith({ body })).toEqual([expect.stringContaining(`walking: ${expected}`)]);
  });

  it.each(['Aim for 30 g of fibre.', 'No diet can cure cancer.'])('accepts the wording %j', body => {
    expect(checkItemWith({ body })).toEqual([]);
  });

  it.each([{ title: 'Fight' }, { summary: 'Fight' }, { keyPoints: ['Fight'] }, { suggestion: 'Fight' }])(
    'checks the wording in %j',
    overrides => {
      expect(checkItemWith(overrides)).toEqual(['walking: battle word "Fight"']);
    },
  );
});
