import { NUMBER_WORDS } from './replaceSpeltNumbers';

/** Vague amounts take the higher of their usual readings, so that doubt leads to a warning. */
const AMOUNT_BY_WORD = new Map(
  Object.entries({
    couple: 2,
    few: 3,
    several: 4,
    multiple: 4,
    many: 6,
    lots: 6,
    loads: 6,
    countless: 6,
    dozen: 12,
    fifteen: 15,
    twenty: 20,
    second: 2,
    third: 3,
    fourth: 4,
    fifth: 5,
    sixth: 6,
    seventh: 7,
    eighth: 8,
    ninth: 9,
    tenth: 10,
    umpteenth: 6,
    umpteen: 6,
    numerous: 6,
  }),
);

const COUNT_ADVERBS = new Map(Object.entries({ twice: 2, thrice: 3 }));

/** After one of these, a number is a position in the therapy: "day 3 vomit". */
const SCHEDULE_WORD_PATTERN = /^(day|week|cycle|round|grade|stage)$/;
const EPISODE_UNIT_PATTERN =
  /^((nd|rd|th|or|so|plus|of|more|big|separate|very|loose|watery|runny|liquid|bowel) )*(x|goes|rounds|(time|episode|bout|lot|trip|visit|stool|poo|poop|motion|movement|bm|vomit|puke|spew)s?|sicks|diarrho?eas?)\b/;
const LONG_PERIOD_PATTERN = /\b(times|twice) (a|per|this|last) (week|month|year)\b/;
const TREATMENT_COUNT_PATTERN = /\b(round|lot)s? of (chemo|treatment|radi)/;
const CONTEXT_LENGTH = 4;

function parseAmount(word: string): number {
  return NUMBER_WORDS.includes(word)
    ? NUMBER_WORDS.indexOf(word)
    : (AMOUNT_BY_WORD.get(word) ?? Number(word));
}

/** Reads `words[index]` as a number of episodes: "five times", "twice", "x6", "4 loose stools". Otherwise 0. */
export function readEpisodeCount(words: string[], index: number): number {
  const word = words[index] ?? '';
  const amount = COUNT_ADVERBS.get(word) ?? parseAmount(word);
  if (!Number.isInteger(amount)) {
    return 0;
  }
  const followingText = words.slice(index + 1, index + 1 + CONTEXT_LENGTH).join(' ');
  if (LONG_PERIOD_PATTERN.test(`${word} ${followingText}`) || TREATMENT_COUNT_PATTERN.test(followingText)) {
    return 0;
  }
  if (
    SCHEDULE_WORD_PATTERN.test(words[index - 1] ?? '') &&
    /^(vomit|puke|diarrho?ea|stool|poo|poop)\b/.test(followingText)
  ) {
    return 0;
  }
  const hasUnit =
    COUNT_ADVERBS.has(word) || words[index - 1] === 'x' || EPISODE_UNIT_PATTERN.test(followingText);
  return hasUnit ? amount : 0;
}
