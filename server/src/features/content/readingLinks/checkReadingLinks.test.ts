import type { ReadingLink } from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { checkReadingLinks } from './checkReadingLinks';
import { loadReadingLinks } from './loadReadingLinks';

const validLink: ReadingLink = {
  id: 'sleep',
  title: 'Sleeping better',
  publisher: 'Publisher',
  summary: 'Ideas for a restful night.',
  topic: 'body',
  url: 'https://example.org/sleep',
};

describe('checkReadingLinks', () => {
  it('accepts the shipped content', () => {
    expect(checkReadingLinks(loadReadingLinks())).toEqual([]);
  });

  it('rejects a duplicate id', () => {
    const links = [validLink, { ...validLink, url: 'https://example.org/rest' }];
    expect(checkReadingLinks(links)).toEqual(['sleep: duplicate id']);
  });

  it('rejects a duplicate url', () => {
    const links = [validLink, { ...validLink, id: 'rest' }];
    expect(checkReadingLinks(links)).toEqual(['rest: duplicate url']);
  });

  it.each(['title', 'summary'])('checks the wording of the %s', field => {
    const links = [{ ...validLink, [field]: 'Keep fighting' }];
    expect(checkReadingLinks(links)).toEqual(['sleep: battle word "fighting"']);
  });
});
