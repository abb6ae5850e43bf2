const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** Vague amounts take the higher of their usual readings, so that doubt leads to a warning. */
const VAGUE_AMOUNTS = new Map(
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
  }),
);

const EPISODE_UNIT_PATTERN =
  /^((of|more|loose|watery|runny|liquid|bowel) )*(times|x|episodes|bouts|rounds|lots|trips|visits|stools|poos|poops|motions|movements|bms|vomits)\b/;
const LONG_PERIOD_PATTERN = /\b(times|twice) (a|per|this|last) (week|month|year)\b/;
const TREATMENT_COUNT_PATTERN = /\b(rounds|lots) of (chemo|treatment|radi)/;
const CONTEXT_LENGTH = 4;

function parseAmount(word: string): number {
  return NUMBER_WORDS.includes(word) ? NUMBER_WORDS.indexOf(word) : (VAGUE_AMOUNTS.get(word) ?? Number(word));
}

/** Reads `words[index]` as a number of episodes: "five times", "twice", "x6", "4 loose stools". Otherwise 0. */
export function readEpisodeCount(words: string[], index: number): number {
  const word = words[index] ?? '';
  const amount = word === 'twice' ? 2 : parseAmount(word);
  if (!Number.isInteger(amount)) {
    return 0;
  }
  const followingText = words.slice(index + 1, index + 1 + CONTEXT_LENGTH).join(' ');
  if (LONG_PERIOD_PATTERN.test(`${word} ${followingText}`) || TREATMENT_COUNT_PATTERN.test(followingText)) {
    return 0;
  }
  const hasUnit = word === 'twice' || words[index - 1] === 'x' || EPISODE_UNIT_PATTERN.test(followingText);
  return hasUnit ? amount : 0;
}
