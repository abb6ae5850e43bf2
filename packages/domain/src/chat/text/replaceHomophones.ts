/** Real words that dictation or autocorrection puts in place of a symptom, in contexts that leave no doubt. */
const HOMOPHONES: [pattern: RegExp, replacement: string][] = [
  [/(?<!window )\bpane(s?)\b(?! of glass)/g, 'pain$1'],
  [/\bpast out\b/g, 'passed out'],
  [/\bfeint/g, 'faint'],
  [/\bhart\b/g, 'heart'],
  [/\b(tong|tung)\b/g, 'tongue'],
  [/\b(my|her|his|the) (vane|vain)/g, '$1 vein'],
  [/\b(my|her|his|sore) threat\b/g, '$1 throat'],
  [/\bseize her\b/g, 'seizure'],
  [/\bdire (rear|rhea|ear)\b/g, 'diarrhoea'],
  [/\b(coffin|cuffing|couching) (up|blood)\b/g, 'coughing $2'],
  [/\b(i|she|he|just) through up\b/g, '$1 threw up'],
  [
    /\b(so|very|too|feel|feels|feeling|really|extremely|are) week\b(?! (\d|one|two|three|four|five|six))/g,
    '$1 weak',
  ],
  [/\b(very|too|feel|feels|feeling|im so|am so) tried\b/g, '$1 tired'],
  [/\b(not|wont) heel(ing|ed)?\b/g, '$1 heal$2'],
  [/\blose (stool|motion|poo|tooth)/g, 'loose $1'],
  [/\bcoff(s|ing|ed)?\b/g, 'cough$1'],
  [/\bsuger/g, 'sugar'],
  [/\bloosing\b/g, 'losing'],
  [/\b(to|cant|not|will|i) loose\b/g, '$1 lose'],
  [/\b(like|have|got|stomach)( the)? flue\b/g, '$1$2 flu'],
  [/\b(a|mini) stoke\b/g, '$1 stroke'],
  [/\bbreath (cancer|tumou?r|surgeon|implants?)\b/g, 'breast $1'],
  [/\bbowl (movements?|obstruction)\b/g, 'bowel $1'],
  [/\bblood (cloth|cloths|cot|cots)\b/g, 'blood clot'],
  [/\bbrain frog\b/g, 'brain fog'],
  [/\bjoin (pains?|aches?)\b/g, 'joint $1'],
  [/\bmussels? (pains?|aches?|cramps?|spasms?)\b/g, 'muscle $1'],
  [/\bwait (gain|loss)\b/g, 'weight $1'],
  [/\bnight sweets\b/g, 'night sweats'],
  [/\bhot (flesh|fleshes|flasks)\b/g, 'hot flushes'],
];

/** `text` must be in lowercase and have no apostrophes. */
export function replaceHomophones(text: string): string {
  return HOMOPHONES.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}
