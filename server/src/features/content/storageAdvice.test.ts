import { STORAGE_LIMITS } from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { loadLibraryItems } from './library/loadLibraryItems';
import { checkStoragePeriods } from './storageAdvice';

describe('checkStoragePeriods', () => {
  it.each([
    ['It keeps in the fridge for up to 3 days.', 'up to 3 days'],
    ['Eat within two days.', 'within two days'],
    ['Use leftovers within 48 hours.', 'within 48 hours'],
    ['Refrigerate for 1 to 2 days.', 'for 1 to 2 days'],
    ['They keep for a few days.', 'for a few days'],
    ['They keep for weeks.', 'for weeks'],
    ['Store airtight for a fortnight.', 'for a fortnight'],
  ])('rejects %j', (text, expectedPeriod) => {
    expect(checkStoragePeriods(text)).toEqual([`storage period "${expectedPeriod}" exceeds 24 hours`]);
  });

  it.each(['Eat within 24 hours.', 'Eat leftovers within a day.', 'Refrigerate for 8 hours.'])('accepts %j', text => {
    expect(checkStoragePeriods(text)).toEqual([]);
  });

  it('ignores a period in a sentence that is not about storage', () => {
    expect(checkStoragePeriods('Check the fridge. Nausea is common for three days.')).toEqual([]);
  });

  it('applies the limit for dry food to a sentence that names it', () => {
    expect(checkStoragePeriods('Dry food keeps for 8 days.')).toEqual(['storage period "for 8 days" exceeds 168 hours']);
  });

  it('accepts a period up to maxHours', () => {
    expect(checkStoragePeriods('They keep for up to 7 days.', 168)).toEqual([]);
  });
});

describe('the article food-safety-at-home', () => {
  const article = loadLibraryItems().find(({ id }) => id === 'food-safety-at-home');

  it.each([
    `within ${STORAGE_LIMITS.coolingHours} hours`,
    `within ${STORAGE_LIMITS.riceCoolingHours} hour`,
    `within ${STORAGE_LIMITS.perishableHours} hours`,
    `up to ${STORAGE_LIMITS.dryDays} days`,
  ])('states the limit "%s"', expectedLimit => {
    expect(article?.body).toContain(expectedLimit);
  });
});
