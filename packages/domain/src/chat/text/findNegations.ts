import { CLAUSE_BREAKS, createWordSet, FILLER_WORDS, SENTENCE_BREAKS } from './functionWords';

/** "Never" is absent on purpose: "I've never had chest pain like this" reports chest pain. */
const NEGATION_CUES = createWordSet('no not without nor neither zero');

const WORDS_BEFORE_TARGET = createWordSet(`
  feel feels feeling felt think running being sign signs longer actual actually real
  thoughts noticed seen experiencing high raised new other or nor
`);

/** After a cue, these words show that what follows is not denied: "not just a fever", "not sure if". */
const SCOPE_TERMINATORS = createWordSet(`
  just only sure know certain idea if whether with still now cant wont no not im ive shes hes
`);

/** A cue before one of these is the answer "no": "no I have a fever". */
const SUBJECT_WORDS = createWordSet('i she he it its my her his the');

const COMPARISON_PATTERN = /\b(like this|(this|so|as) (bad|high|much|strong)|before|until|till)\b/;
const MAX_SCOPE_LENGTH = 12;
const MAX_WORDS_BEFORE_OR = 5;

function takeUntil(words: string[], isEnd: (word: string) => boolean): string[] {
  const endIndex = words.findIndex(isEnd);
  return endIndex === -1 ? words : words.slice(0, endIndex);
}

/** The number of words at the start of `words` that a preceding cue denies. */
function measureScope(words: string[]): number {
  const scope = takeUntil(
    words,
    word => SCOPE_TERMINATORS.has(word) || (CLAUSE_BREAKS.has(word) && word !== ','),
  );
  const targetIndex = scope.findIndex(word => !FILLER_WORDS.has(word) && !WORDS_BEFORE_TARGET.has(word));
  if (targetIndex === -1 || scope[targetIndex] === ',') {
    return 0;
  }
  // Only "or" extends the scope to a list: "no fever, chills or cough", but not "no appetite, fever".
  const length = targetIndex + 1;
  const listWords = takeUntil(scope.slice(length, length + MAX_WORDS_BEFORE_OR), word =>
    SUBJECT_WORDS.has(word),
  );
  const orIndex = listWords.indexOf('or');
  return orIndex === -1 ? length : length + orIndex + measureScope(scope.slice(length + orIndex));
}

/**
 * Returns the indexes of the words that a negation cue denies.
 * The scope is narrow, because a missed denial costs a false alarm and a wrong one hides a red flag.
 */
export function findNegations(words: string[]): Set<number> {
  const deniedIndexes = new Set<number>();
  words.forEach((word, cueIndex) => {
    if (!NEGATION_CUES.has(word)) {
      return;
    }
    const followingWords = takeUntil(words.slice(cueIndex + 1, cueIndex + 1 + MAX_SCOPE_LENGTH), next =>
      SENTENCE_BREAKS.has(next),
    );
    const clause = takeUntil(followingWords, next => CLAUSE_BREAKS.has(next));
    const isAnswer = word === 'no' && SUBJECT_WORDS.has(followingWords[0] ?? '');
    if (isAnswer || COMPARISON_PATTERN.test(clause.join(' '))) {
      return;
    }
    const scopeLength = measureScope(followingWords);
    for (let offset = 1; offset <= scopeLength; offset++) {
      deniedIndexes.add(cueIndex + offset);
    }
  });
  return deniedIndexes;
}
