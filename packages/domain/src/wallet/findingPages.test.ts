import { describe, expect, it } from 'vitest';

import { appendPageSuffix, sortFindings } from './findingPages';

describe('sortFindings', () => {
  it('puts the latest date first and keeps the pages of one date in order', () => {
    const firstPage = { date: '2027-01-04', createdAt: '2027-01-11T09:00:00.000Z' };
    const secondPage = { date: '2027-01-04', createdAt: '2027-01-11T09:01:00.000Z' };
    const olderLetter = { date: '2026-11-18', createdAt: '2027-01-11T09:02:00.000Z' };
    expect(sortFindings([olderLetter, secondPage, firstPage])).toEqual([firstPage, secondPage, olderLetter]);
  });
});

describe('appendPageSuffix', () => {
  it('keeps a short title whole', () => {
    expect(appendPageSuffix('Clinic letter', ', page 2')).toBe('Clinic letter, page 2');
  });

  it('shortens a title at the limit without splitting a surrogate pair', () => {
    expect(appendPageSuffix('𝐀'.repeat(60), ', page 10')).toBe(`${'𝐀'.repeat(55)}, page 10`);
  });
});
