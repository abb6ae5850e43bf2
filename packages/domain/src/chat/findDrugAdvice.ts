import { splitWords } from './text/splitWords';
import { isCancerDrug, isSupportiveDrug } from './vocabulary/drugNames';

const AMOUNT = String.raw`(?:\d[\d.,]*|half an?|one|two|three|four|five|six)`;
const DOSE_UNIT =
  '(?:mg|mcg|[µμ]g|iu|milligrams?|micrograms?|international units?|tablets?|pills?|capsules?|puffs?)';
const DOSE_PATTERN = new RegExp(String.raw`\b${AMOUNT}[ -]?${DOSE_UNIT}\b`, 'gi');

const ADVICE_VERB_PATTERN = /^(take|try|use|buy|start|stop|skip|pause|halve|double|increase|reduce|switch)$/;
const DRUG_CLASS_PATTERN =
  /^(painkiller|laxative|antacid|antihistamine|antidepressant|antibiotic|antiemetic|sedative|steroid|opioid)s?$/;
/** After one of these words the verb describes or forbids, as in "if you take" and "do not stop". */
const NON_IMPERATIVE_PATTERN = /^(you|who|they|people|not|never)$/;
const MAX_OBJECT_LENGTH = 4;

function findInstructions(clause: string): string[] {
  const words = splitWords(clause);
  return words.flatMap((word, index) => {
    if (!ADVICE_VERB_PATTERN.test(word) || NON_IMPERATIVE_PATTERN.test(words[index - 1] ?? '')) {
      return [];
    }
    const objectWords = words.slice(index + 1, index + 1 + MAX_OBJECT_LENGTH);
    const drugIndex = objectWords.findIndex(next => isDrugName(next) || DRUG_CLASS_PATTERN.test(next));
    return drugIndex === -1 ? [] : [[word, ...objectWords.slice(0, drugIndex + 1)].join(' ')];
  });
}

function isDrugName(word: string): boolean {
  return isCancerDrug(word) || isSupportiveDrug(word);
}

/**
 * Returns each passage of `text` that states a dose ("400 mg") or tells the reader to take or change a
 * drug ("try a laxative"). A drug that is only mentioned ("if you take tamoxifen") is allowed.
 */
export function findDrugAdvice(text: string): string[] {
  return [...(text.match(DOSE_PATTERN) ?? []), ...text.split(/[.,;:!?]/).flatMap(findInstructions)];
}

/** Returns every drug name in `text`, for content that may not mention a drug at all. */
export function findDrugNames(text: string): string[] {
  return splitWords(text).filter(isDrugName);
}
