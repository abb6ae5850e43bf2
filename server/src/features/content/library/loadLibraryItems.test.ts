import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { libraryItemSchema, THERAPY_PHASES, type LibraryTopic } from '@sorrel/domain';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createLibraryItem, libraryEntrySchema, loadLibraryItems } from './loadLibraryItems';

const minimalEntry = {
  id: 'walking',
  title: 'Walking',
  summary: 'A short walk counts.',
  topic: 'movement',
  icon: 'walk',
  keyPoints: ['Start small.', 'Rest often.', 'Drink water.'],
  sources: ['Publisher: Walking. https://example.org/walking'],
  body: 'Go for a walk.',
};

function createItem(overrides: object, mediaFileNames: string[] = []) {
  const contentDirectory = mkdtempSync(path.join(tmpdir(), 'sorrel-library-'));
  onTestFinished(() => {
    rmSync(contentDirectory, { recursive: true });
  });
  const mediaDirectory = path.join(contentDirectory, 'media/library');
  mkdirSync(mediaDirectory, { recursive: true });
  for (const fileName of mediaFileNames) {
    writeFileSync(path.join(mediaDirectory, fileName), '');
  }
  return createLibraryItem(libraryEntrySchema.validateSync({ ...minimalEntry, ...overrides }), contentDirectory);
}

describe('createLibraryItem', () => {
  it('applies defaults for omitted fields', () => {
    expect(createItem({})).toMatchObject({
      format: 'text',
      sortIndex: 1000,
      therapyTags: [],
      sideEffects: [],
      verdict: null,
      suggestion: null,
    });
  });

  it.each([
    ['text', 3, 1],
    ['text', 900, 5],
    ['audio', 900, 6],
  ])('derives minutes for format %s with %i words as %i', (format, wordCount, expected) => {
    expect(createItem({ format, body: 'word '.repeat(wordCount) }).minutes).toBe(expected);
  });

  it('excludes Markdown markers from the word count', () => {
    expect(createItem({ body: '- word\n'.repeat(360) }).minutes).toBe(2);
  });

  it.each([
    ['audio', '/media/library/walking.m4a'],
    ['video', '/media/library/walking.mp4'],
    ['text', null],
  ])('sets mediaUrl for format %s to %s', (format, expected) => {
    expect(createItem({ format }, ['walking.m4a', 'walking.mp4']).mediaUrl).toBe(expected);
  });

  it('sets imageUrl when the image exists', () => {
    expect(createItem({}, ['walking.webp']).imageUrl).toBe('/media/library/walking.webp');
  });

  it('sets both URLs to null when the files are missing', () => {
    expect(createItem({ format: 'audio' })).toMatchObject({ mediaUrl: null, imageUrl: null });
  });
});

describe('loadLibraryItems', () => {
  const items = loadLibraryItems();

  function listItemsByTopic(topic: LibraryTopic) {
    return items.filter(item => item.topic === topic).sort((first, second) => first.sortIndex - second.sortIndex);
  }

  it('returns rows that satisfy libraryItemSchema', () => {
    expect(items.filter(item => !libraryItemSchema.isValidSync(item, { strict: true }))).toEqual([]);
  });

  it('orders the plate chapters by sortIndex', () => {
    expect(listItemsByTopic('plate').map(item => item.id)).toEqual([
      'plate-at-a-glance',
      'plate-vegetables-and-fruit',
      'plate-protein',
      'plate-wholegrains-and-fibre',
      'plate-fats',
      'plate-drinks',
      'plate-bones',
      'plate-on-hard-days',
    ]);
  });

  it.each(['eating_in_therapy', 'movement'] as const)('covers every therapy phase in topic %s', topic => {
    const taggedPhases = listItemsByTopic(topic).flatMap(item => item.therapyTags);
    expect(new Set(taggedPhases)).toEqual(new Set(THERAPY_PHASES));
  });
});
