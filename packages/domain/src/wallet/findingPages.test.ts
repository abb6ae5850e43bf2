import { describe, expect, it } from 'vitest';

import { appendPageSuffix, isSameLetter, sortFindings } from './findingPages';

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

describe('isSameLetter', () => {
  const formatPageSuffix = pageNumber => `, page ${pageNumber}`;
  const date = '2027-01-04';

  it.each([
    ['Clinic letter', 'Clinic letter, page 2', true],
    ['Cycle 2, page 3', 'Cycle 2, page 10', true],
    ['Scan, page 1', 'Scan, page 1, page 2', true],
    ['Cycle 2', 'Cycle 3', false],
    ['Clinic letter', 'Blood test, page 2', false],
  ])('for "%s" and "%s" is %s', (firstTitle, secondTitle, expected) => {
    expect(isSameLetter({ title: firstTitle, date }, { title: secondTitle, date }, formatPageSuffix)).toBe(
      expected,
    );
  });

  it('matches a title that its page suffix shortened', () => {
    const firstPage = { title: 'W'.repeat(120), date };
    const secondPage = { title: appendPageSuffix(firstPage.title, ', page 2'), date };
    expect(isSameLetter(firstPage, secondPage, formatPageSuffix)).toBe(true);
  });

  it('separates letters with the same title and different dates', () => {
    const title = 'Clinic letter';
    expect(isSameLetter({ title, date }, { title, date: '2026-11-18' }, formatPageSuffix)).toBe(false);
  });
});
