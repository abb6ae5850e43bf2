import { STORAGE_LIMITS } from '@sorrel/domain';

const HOURS_PER_DAY = 24;
const HOURS_BY_UNIT: Record<string, number> = { hour: 1, day: 24, week: 168, fortnight: 336, month: 720 };
const COUNTS_BY_WORD: Record<string, number> = { a: 1, an: 1, one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7 };

const SENTENCE_SEPARATOR_PATTERN = /(?<=[.?!]) |\n/;
const STORAGE_WORD_PATTERN = /\b(fridge|refrigerate|chilled|leftovers?|reheat|airtight|keeps? (for|up to)|(eat|drink|finish|use|serve)( it| them)? within)\b/i;
const DRY_FOOD_PATTERN = /\bdry food\b/i;
const PERIOD_PATTERN = /\b(?:for|within|up to) (?!up to)(?:(?<count>\w+|a few|\w+ (?:to|or) \w+) )?(?<unit>hour|day|week|fortnight|month)s?\b/gi;

export const MAX_DRY_STORAGE_HOURS = STORAGE_LIMITS.dryDays * HOURS_PER_DAY;

/** A range counts as its upper bound. A period without a number, such as "for days", is unbounded. */
function parsePeriodHours({ groups = {} }: RegExpExecArray): number {
  const { count = '', unit = '' } = groups;
  const lastWord = count.toLowerCase().split(' ').at(-1) ?? '';
  const unitCount = COUNTS_BY_WORD[lastWord] ?? (Number(lastWord) || Infinity);
  return unitCount * (HOURS_BY_UNIT[unit.toLowerCase()] ?? Infinity);
}

function checkSentence(sentence: string, maxHours: number): string[] {
  return [...sentence.matchAll(PERIOD_PATTERN)]
    .filter(match => parsePeriodHours(match) > maxHours)
    .map(([period]) => `storage period "${period}" exceeds ${maxHours} hours`);
}

/** Reports each period above `maxHours` in a sentence about storing food. One that says "dry food" has the limit for that. */
export function checkStoragePeriods(text: string, maxHours: number = STORAGE_LIMITS.perishableHours): string[] {
  return text
    .split(SENTENCE_SEPARATOR_PATTERN)
    .filter(sentence => STORAGE_WORD_PATTERN.test(sentence))
    .flatMap(sentence => checkSentence(sentence, DRY_FOOD_PATTERN.test(sentence) ? MAX_DRY_STORAGE_HOURS : maxHours));
}
