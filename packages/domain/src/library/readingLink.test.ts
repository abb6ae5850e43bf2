import { describe, expect, it } from 'vitest';

import { readingLinkSchema } from './readingLink';

const validLink = {
  id: 'sleep',
  title: 'Sleeping better',
  publisher: 'Publisher',
  summary: 'Ideas for a restful night.',
  topic: 'body',
  url: 'https://example.org/sleep',
};

describe('readingLinkSchema', () => {
  it('accepts an https URL', () => {
    expect(readingLinkSchema.validateSync(validLink)).toEqual(validLink);
  });

  it.each(['http://example.org', 'ftp://example.org', '//example.org'])(
    'rejects the non-https URL %s',
    url => {
      expect(() => readingLinkSchema.validateSync({ ...validLink, url })).toThrow(
        'url must start with https://',
      );
    },
  );

  it.each(['https://', 'https://example.org/two words'])('rejects the malformed URL %s', url => {
    expect(() => readingLinkSchema.validateSync({ ...validLink, url })).toThrow('url must be a valid URL');
  });

  it('rejects an unknown topic', () => {
    expect(() => readingLinkSchema.validateSync({ ...validLink, topic: 'news' })).toThrow(
      'topic must be one of',
    );
  });
});
