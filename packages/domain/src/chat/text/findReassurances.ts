import range from 'lodash/range';

import type { Span } from '../keywords/findPhrase';
import { CLAUSE_BREAKS } from './functionWords';
import { splitSpans } from './splitSpans';

/** Each field is a list of normalised words joined by spaces. */
interface ClauseContext {
  clause: string;
  previousClause: string;
  nextClause: string;
  remainingText: string;
}

/** Returns the end of `clause` that is not a complaint, or undefined if the rule does not apply. */
type ReassuranceRule = (context: ClauseContext) => string | undefined;

const MAX_LOOKAHEAD_WORDS = 30;

const OWNER = '(?:(?:my|her|his|the) )?';
const CHECKED_SUBJECT =
  '(?:breathing|chest|lungs|heart(?: rate)?|pulse|temp|temperature|oxygen|speech|vision|eyesight|wound|incision|stitches|scar|port|picc|line|drain|dressing|calf|calves|jaw|teeth|bloods)(?: site)?';
const NORMAL = '(?:normal|fine|ok|okay|alright|good|great|clear|steady|healthy|perfect|healed)';

const NORMAL_STATEMENT_PATTERN = new RegExp(
  `\\b(?:is|are|looks?|feels?|seems?) (?:all |both |completely |perfectly |back to )?${NORMAL}$`,
);
const SAME_STATE_PATTERN = new RegExp(`^(?:so|as) (?:is|are|does|do) (${OWNER}${CHECKED_SUBJECT})$`);
const LISTED_SUBJECT_PATTERN = new RegExp(
  `(?:^|\\b(?:checked|examined|scanned|listened to|looked at) )(${OWNER}${CHECKED_SUBJECT})$`,
);
const NORMAL_LIST_END_PATTERN = new RegExp(
  `^(?:(?:,|and) ${OWNER}${CHECKED_SUBJECT} )*(?:and (?:all|everything|it|they) )?` +
    `(?:(?:is|was|are|were|looks?) (?:all |both )?${NORMAL}|and (?:found|heard) nothing(?: new| wrong| unusual)?)(?: [.,;!]|$)`,
);

const QUOTATION_CUES = [
  'warn(?:ed|s)?(?: me| us| her| him)? (?:about|of)',
  '(?:told(?: me| us)?|said) to (?:watch|look|keep an eye)(?: out)? for',
  '(?:told(?: me| us)?|said) to (?:ring|call|phone)(?: them)? if i (?:get|got|have|had)',
  '(?:told(?: me)?|said|warned(?: me)?)(?: that)? i (?:might|may|could) (?:get|have)',
  '(?:leaflet|booklet|form|label) (?:mentions|mentioned|lists|listed)',
  '(?:check|checked|checking|looked|watching)(?: \\w+){0,2} for',
  'asked(?: me)? (?:about|if i had)',
  '(?:can|may|might) cause',
  '(?:people|others) get',
  'expect(?:ed|ing)',
  '(?:read|reading|programme|article) about',
];
/** The object is at most five words without digits, so it cannot contain a temperature. */
const QUOTED_WARNING_PATTERN = new RegExp(`\\b(?:${QUOTATION_CUES.join('|')}) ((?:[a-z]+ ){0,4}[a-z]+)$`);
/** These start a report inside the same clause: "they warned me about fevers im burning up". */
const REPORT_PATTERN = /\b(i|im|ive|my|she|shes|her|he|hes|his|it|its|this|these|is|has|have|got|cant|now)\b/;
/** A longer or different sentence may be a report: "nobody warned me about chest pain". */
const BARE_QUOTATION_PATTERN =
  /^(they|(the |my )?(nurse|doctor|team)|i was) warned (me |us )?about ([a-z]+|blood clots)$/;
const ABSENCE_PATTERN = new RegExp(
  '^(?:(?:so far|thankfully|luckily|happily|which|i|ive|im|she|shes|he|hes|it|that|there|have|has|had|found|been|was|were|are|all|feel|completely) )*' +
    '(?:(?:not|never)(?: had| got| have| get| seen| noticed| found| happened)?(?: one| any| it| that| them| either| anything)?|none|nothing|fine|(?<=feel |completely )well)' +
    '(?: new| unusual| like that| of that| of those| of them| yet| so far| at all| thankfully)*$',
);
/** After a reassurance, these show that it no longer holds: "not had one. Until tonight". */
const CHANGE_PATTERN = /\b(until|till|now|today|tonight|then|this (morning|afternoon|evening|time|one))\b/;

/** "My temperature is normal and so is my breathing". */
function findSameState({ clause, previousClause }: ClauseContext): string | undefined {
  return NORMAL_STATEMENT_PATTERN.test(previousClause) ? SAME_STATE_PATTERN.exec(clause)?.[1] : undefined;
}

/** "Heart, lungs and bloods were all fine" and "she listened to my chest and heard nothing". */
function findNormalListItem({ clause, remainingText }: ClauseContext): string | undefined {
  const isNormal = NORMAL_LIST_END_PATTERN.test(remainingText) && !CHANGE_PATTERN.test(remainingText);
  return isNormal ? LISTED_SUBJECT_PATTERN.exec(clause)?.[1] : undefined;
}

/**
 * "They warned me about fevers and I've not had one". Any other clause could confirm the warning
 * ("and here it is"), so the quotation must be the whole message or be followed by a statement of absence.
 */
function findQuotedWarning(context: ClauseContext): string | undefined {
  const { clause, previousClause, nextClause, remainingText } = context;
  const warning = QUOTED_WARNING_PATTERN.exec(clause)?.[1];
  if (warning === undefined || REPORT_PATTERN.test(warning)) {
    return undefined;
  }
  const isWholeMessage = previousClause === '' && nextClause === '' && BARE_QUOTATION_PATTERN.test(clause);
  const isAbsent = ABSENCE_PATTERN.test(nextClause) && !CHANGE_PATTERN.test(remainingText);
  return isWholeMessage || isAbsent ? warning : undefined;
}

const RULES: ReassuranceRule[] = [findSameState, findNormalListItem, findQuotedWarning];

/**
 * Returns the indexes of the words that are called normal or are only quoted. A rule reads the neighbouring
 * clauses but returns words of its own clause only, so it cannot hide a complaint elsewhere in the message.
 */
export function findReassurances(words: string[]): number[] {
  const clauses = splitSpans(words, CLAUSE_BREAKS);
  const joinWords = (span?: Span): string => (span ? words.slice(span.start, span.end).join(' ') : '');
  return clauses.flatMap((span, index) => {
    const context = {
      clause: joinWords(span),
      previousClause: joinWords(clauses[index - 1]),
      nextClause: joinWords(clauses[index + 1]),
      remainingText: joinWords({ start: span.end, end: span.end + MAX_LOOKAHEAD_WORDS }),
    };
    const wordCounts = RULES.map(findText => findText(context)?.split(' ').length ?? 0);
    return range(span.end - Math.max(...wordCounts), span.end);
  });
}
