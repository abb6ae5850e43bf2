import { describe, expect, it } from 'vitest';

import { isHttpsUrl, parseSource } from './sources';

describe('parseSource', () => {
  it.each([
    ['NHS: Sleep. https://example.org/sleep', 'https://example.org/sleep'],
    ['NHS: Sleep. https://example.org/sleep ', 'https://example.org/sleep'],
    ['NHS: Sleep. http://example.org/sleep', null],
    ['NHS: Sleep.', null],
  ])('splits "%s"', (source, expectedUrl) => {
    expect(parseSource(source)).toEqual({ citation: 'NHS: Sleep.', url: expectedUrl });
  });
});

describe('isHttpsUrl', () => {
  it('ignores the case of the scheme', () => {
    expect(isHttpsUrl('HTTPS://example.org')).toBe(true);
  });

  it.each(['http://example.org/?next=https://example.org', 'tel:123', 'about:blank', 'https://'])(
    'rejects %s',
    url => {
      expect(isHttpsUrl(url)).toBe(false);
    },
  );
});
