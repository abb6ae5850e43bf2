import { describe, expect, it } from 'vitest';

import { loadLibraryItems } from '../server/src/features/content/library/loadLibraryItems';

const BODY_TEMPERATURE_PATTERN = /\b3\d(?:\.\d)? °C/;
const URGENT_SIGN_CALLOUT_PATTERN =
  /^> .*(?:°C|breathless|back pain|yellow|loose stools|black|urine|oozing)/m;

const articles = loadLibraryItems().filter(item => item.format === 'text');

function listMatchingArticles(pattern: RegExp) {
  return articles.filter(article => pattern.test(article.body ?? ''));
}

describe('warnings in text articles', () => {
  it.each(listMatchingArticles(BODY_TEMPERATURE_PATTERN))(
    '$id states both temperature thresholds',
    ({ body }) => {
      expect(body).toMatch(/37\.5 °C or (?:more|above), or below 36 °C/);
    },
  );

  it.each(listMatchingArticles(BODY_TEMPERATURE_PATTERN))(
    '$id names shivering as a sign at any temperature',
    ({ body }) => {
      expect(body).toContain('shivery or unwell');
    },
  );

  it.each(listMatchingArticles(URGENT_SIGN_CALLOUT_PATTERN))(
    '$id names the emergency department as the fallback',
    ({ body }) => {
      expect(body).toMatch(/go to (?:an|the) emergency department/);
    },
  );
});
