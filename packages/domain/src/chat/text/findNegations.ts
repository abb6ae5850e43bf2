import takeRightWhile from 'lodash/takeRightWhile';

import { CLAUSE_BREAKS, createWordSet, FILLER_WORDS, SENTENCE_BREAKS } from './functionWords';

const NEGATION_CUES = createWordSet('no not without nor neither zero denies');
const INABILITY_WORDS = createWordSet('cant not never hardly barely');
const TWO_WORD_CUES = new Set(['negative for', 'ruled out']);

const WORDS_BEFORE_TARGET = createWordSet(`
  feel feels feeling felt think thinking running being sign signs longer actual actually real
  thoughts found obvious visible unusual noticed seen experiencing high raised new other or nor
  trace hint evidence major significant noticeable
`);

/** After a cue, these words show that what follows is not denied: "not just a fever", "not sure if". */
const SCOPE_TERMINATORS = createWordSet(`
  just only sure know certain idea if whether with still now cant wont no not im ive shes hes
`);

/** A cue before one of these is the answer "no": "no I have a fever". */
const SUBJECT_WORDS = createWordSet('i she he it its my her his the');

const COMPARISON_PATTERN = /\b(like this|(this|so|as) (bad|high|much|strong)|before|until|till)\b/;
/** "Never had a fever" is a denial, but "never had such pain" and "never had one, now I do" are reports. */
const NEVER_DENIAL_PATTERN =
  /^(had|have|get|got|been|actually|passed|blacked|fainted|vomited|threw|fell|fallen|any)\b(?![^,.]*\b(such|so|this|that|like|worse|more|as)\b|.*\b(before|until|till|now|today|tonight)\b)/;
/** "Nothing red" is a denial, but "nothing stays down" and "nothing helps the pain" are reports. */
const NOTHING_DENIAL_PATTERN =
  /^(is |looks |feels )?(red|hot|swollen|oozing|leaking|weeping|bleeding|loose|wrong|odd|unusual|strange|like a)\b/;
/** "None loose" is a denial, but "none of my drinks stay down" and "none of the bleeding has stopped" are reports. */
const NONE_DENIAL_PATTERN =
  /^((of them )?(is |are )?(loose|wobbly|red|swollen|sore|infected|open|bleeding)\b|of (the|that|those) (fever|shiver|chill|bleeding|breathless|palpitation|swelling|redness)\w*( [.,;!]| (they|you|i|that|people|other|others|so far|yet)\b|$))/;
/** In "no major problems with nausea" the target follows "with", which otherwise ends the scope. */
const PROBLEM_PREFIX_PATTERN =
  /^((had|have|having|got|a|any|much|really|real|major|big|serious|significant|other) )*(problems?|issues?|troubles?|difficulty|difficulties|bother) with\b/;
/** After one of these, the absence of problems may have ended: "no problems with my port, now its red". */
const CONTRAST_WORDS = createWordSet('but except until till now today tonight');
/** A later clause can withdraw a denial without repeating the complaint: "no fever earlier but I do now". */
const WITHDRAWAL_PATTERN =
  /\b((i|she|he|it|there) (do|does|have|has|am|is)( got)?( one| some)? (now|today|tonight)|now (i|she|he|it|there) (do|does|have|has|am|is)( got)?( one| some)?)( [.,;!?]| and\b|$)/;
const MAX_WITHDRAWAL_DISTANCE = 20;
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

function measureProblemPrefix(words: string[]): number {
  const prefix = PROBLEM_PREFIX_PATTERN.exec(words.slice(0, MAX_SCOPE_LENGTH).join(' '))?.[0];
  return prefix === undefined || words.some(word => CONTRAST_WORDS.has(word)) ? 0 : prefix.split(' ').length;
}

function isNegationCue(words: string[], index: number): boolean {
  const word = words[index] ?? '';
  if (word === 'never') {
    return NEVER_DENIAL_PATTERN.test(words.slice(index + 1).join(' '));
  }
  if (word === 'nothing') {
    return NOTHING_DENIAL_PATTERN.test(words.slice(index + 1, index + 1 + MAX_SCOPE_LENGTH).join(' '));
  }
  if (word === 'none') {
    return NONE_DENIAL_PATTERN.test(words.slice(index + 1, index + 1 + MAX_SCOPE_LENGTH).join(' '));
  }
  // A double negation is a report: "cant climb the stairs without chest pain".
  if (word === 'without') {
    const clause = takeRightWhile(words.slice(0, index), previous => !CLAUSE_BREAKS.has(previous));
    return !clause.some(previous => INABILITY_WORDS.has(previous));
  }
  return NEGATION_CUES.has(word) || TWO_WORD_CUES.has(`${words[index - 1] ?? ''} ${word}`);
}

/**
 * Returns the indexes of the words that a negation cue denies.
 * The scope is narrow, because a missed denial costs a false alarm and a wrong one hides a red flag.
 */
export function findNegations(words: string[]): Set<number> {
  const deniedIndexes = new Set<number>();
  words.forEach((word, cueIndex) => {
    if (!isNegationCue(words, cueIndex)) {
      return;
    }
    const followingWords = takeUntil(words.slice(cueIndex + 1, cueIndex + 1 + MAX_SCOPE_LENGTH), next =>
      SENTENCE_BREAKS.has(next),
    );
    const clause = takeUntil(followingWords, next => CLAUSE_BREAKS.has(next));
    const isAnswer = word === 'no' && SUBJECT_WORDS.has(followingWords[0] ?? '');
    const isWithdrawn = WITHDRAWAL_PATTERN.test(
      words.slice(cueIndex, cueIndex + MAX_WITHDRAWAL_DISTANCE).join(' '),
    );
    if (isAnswer || isWithdrawn || COMPARISON_PATTERN.test(clause.join(' '))) {
      return;
    }
    const prefixLength = measureProblemPrefix(words.slice(cueIndex + 1));
    const scopeLength = prefixLength + measureScope(followingWords.slice(prefixLength));
    for (let offset = 1; offset <= scopeLength; offset++) {
      deniedIndexes.add(cueIndex + offset);
    }
  });
  return deniedIndexes;
}
