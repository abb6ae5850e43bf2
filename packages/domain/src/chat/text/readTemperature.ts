import dropRightWhile from 'lodash/dropRightWhile';
import inRange from 'lodash/inRange';
import takeRightWhile from 'lodash/takeRightWhile';

import { AMBIENT_SUBJECTS, WEATHER_LOCATIONS } from '../vocabulary/ambientSubjects';
import { CLAUSE_BREAKS, createWordSet } from './functionWords';

type TemperatureLevel = 'low' | 'normal' | 'high';

/** The limits apply to everyone, because a profile can be out of date. The two ranges do not overlap. */
const SCALES = [
  { min: 32, lowBelow: 36, highFrom: 37.5, max: 44 },
  { min: 90, lowBelow: 96.8, highFrom: 99.5, max: 110 },
];

const TEMPERATURE_UNITS = createWordSet('c f oc deg degree degrees celsius centigrade fahrenheit grad');
const OTHER_UNITS = createWordSet(`
  years yr yrs yo months weeks days hours hrs minutes mins seconds
  kg kgs kilo kilos kilograms lb lbs pound pounds stone g grams mg mcg ml cm mm inch inches
  km mile miles metres meters steps percent bpm beats times calories kcal
  more quid bucks pence mph kph mmol dollars euros people th st nd rd
  things cards emails messages texts guests lengths laps sessions pages squats reps
`);
/** A unit in "a 40 day wait", but the start of the next statement in "37.7 day 7" and "temp 39 hour ago". */
const AMBIGUOUS_UNITS = createWordSet('year y month week day hour minute min s b d dd');

const TEMPERATURE_SUBJECTS = createWordSet('temp temps temperature temperatures thermometer fever feverish');
/** These take a whole number, so a number with decimals after one is still a temperature. */
const INTEGER_SUBJECTS = createWordSet(`
  age aged diagnosed turned turning birthday pulse pressure bp oxygen sats platelets
  bra ward bus number page route channel chapter
`);
const OTHER_SUBJECTS: ReadonlySet<string> = new Set([
  ...INTEGER_SUBJECTS,
  ...createWordSet(`
    weigh weighs weighed weighing weight scale scales kg kilos lbs pounds inches cm bmi size waist
    rate sugar glucose haemoglobin hemoglobin hb score scored
    price cost costs paid pay spent charged owe room oven weather forecast outside
  `),
]);
const AGE_PREFIXES = createWordSet('im am shes hes only');
const MAX_AGE = 100;
const PERSON_PREFIX_PATTERN =
  /\b(im|shes|hes|(i|she|he|hubby|husband|wife|partner|mum|mom|mother|dad|sister|daughter) (am|is|was))$/;
const READING_PREFIX_PATTERN =
  /(^|[.,;!?]|\b(its|it is|it was|(im|shes|hes|am|is|was|sitting|stuck|peaked|back|up) at|up to|(3[5-9]|9[7-9]) to|mine is|mine was|mines|measured|reads?|reading( is| was| of)?|says|said|shows|showed|showing|hit|reached|spiked|running|now|still|have|has|got|with|but|(?<!\d )and))$/;
const READING_SUFFIX_PATTERN =
  /^((this|all) (morning|afternoon|evening|night|day)|at (\w+ ?time|midnight|noon)|tonight|last night|overnight|earlier|just now|an hour ago|and (rising|climbing|going up)|(on|in|under) (the|my|her|his) (forehead|ear|tongue|arm))\b/;
/** Whole degrees also measure the weather, a wash and the angle of a raised arm. */
const OTHER_DEGREES_PATTERN =
  /\b(heatwave|weather|forecast|outside|out here|out there|summer|sunny|humid|shade|wash|30 or 40|40 or 60|(bath|pool|water) (at|is|was)|angle|(lift|raise|bend) (my )?arm|arm (only|goes)|degrees? (here|out|heat|bath|pool|in (?!my|her|his|one|both|left|right|ear|mouth|arm|the (ear|mouth|arm|morning|afternoon|evening|night|last|past))))\b/;
/** Beside these words a whole number is an age: "mum of two, 39", "41 next month", "39f on tamoxifen". */
const AGE_CONTEXT_PATTERN =
  /\b((mum|mom|mother|dad|father|parent) (of|to)|(one|two|three|four|\d|no|young) (kids?|child|children|boys|girls)|female|male|woman|single|married|divorced|widowed|diagnosed|dx|(peri|pre)?menopaus\w+|fertility|(triple|er|hormone|her 2) (negative|positive)|stage \d|too young|(hi|hello) im|my name|\d+ (next|last) (month|year|birthday))\b|^\d\d f [a-z,]/;
/** With one of these anywhere in the message a number is a temperature, even if it could also be an age. */
const ILLNESS_CONTEXT_PATTERN =
  /\b(temp\w*|thermometer|fever\w*|hot(?! fl[ua]sh)|burning|boiling|cold|chill\w*|shiver\w*|shak\w+|ill(?! (be|never))|unwell|poorly|rough|awful|sick|sweating|headache|dizzy|cough\w*|climbing|rising|its|read\w*|says|spiked|up to|tonight|today|morning|now|still|c|degrees?|celsius|fahrenheit|1\d\d)\b/;
/** The words that may stand between a thing and its temperature: "the pool is heated to 34". */
const LINKING_WORDS = createWordSet(
  'is was hit hits reached reads says set heated at to only about like nearly',
);
/** Before a thing, these make it the location of a reading: "after my bath was 38.4". */
const LOCATION_PREFIX_PATTERN =
  /\b(in|on|at|after|before|from|since|of|off|post|had|took)( (the|my|her|his|our|a))?( hot| warm| cool| cold)?$/;
const WEATHER_PREFIX_PATTERN = /\b(its|it (is|was|hit|reached|got( up)? to)|to be|will be|we had)$/;
const WEATHER_SUFFIX_PATTERN = /^(?:(?:degrees|c|f|here|out) )*(?:in|on) (the |our |my )?(\w+)/;
/** With one of these anywhere in the message, a number beside a thing or a location may still be a reading. */
const FEVER_CONTEXT_PATTERN =
  /\b(temp\w*|thermometer|fever\w*|chills|shiver\w*|ill|unwell|poorly|rough|awful|sick|checked|measured|took)\b/;
/** Four more words must follow, because a bare "39F" may be a reading with the wrong unit. */
const AGE_AND_SEX_PATTERN = /^[34]\d [fm]( \S+){4}/;
const CONTEXT_LENGTH = 6;

function findSubject(precedingWords: string[]): string {
  return (
    precedingWords.filter(word => TEMPERATURE_SUBJECTS.has(word) || OTHER_SUBJECTS.has(word)).pop() ?? ''
  );
}

function isAge(nearbyWords: string[], words: string[]): boolean {
  return AGE_CONTEXT_PATTERN.test(nearbyWords.join(' ')) && !ILLNESS_CONTEXT_PATTERN.test(words.join(' '));
}

/** Forum users open with their age and sex, as in "43F, on letrozole". No body temperature is 43 °F. */
function isAgeAndSex(words: string[], index: number): boolean {
  return (
    AGE_AND_SEX_PATTERN.test(words.slice(index, index + CONTEXT_LENGTH).join(' ')) &&
    !FEVER_CONTEXT_PATTERN.test(words.join(' '))
  );
}

function isOtherQuantity(number: string, precedingWords: string[], followingWords: string[]): boolean {
  const [unit = '', wordAfterUnit = ''] = followingWords;
  const hasDecimals = number.includes('.');
  const subject = findSubject(takeRightWhile(precedingWords, word => !CLAUSE_BREAKS.has(word)));
  const hasOtherSubject = OTHER_SUBJECTS.has(subject) && !(hasDecimals && INTEGER_SUBJECTS.has(subject));
  if (OTHER_UNITS.has(unit) || hasOtherSubject) {
    return true;
  }
  const context = [...precedingWords, number, ...followingWords];
  if (hasDecimals || context.some(word => TEMPERATURE_SUBJECTS.has(word))) {
    return followingWords.slice(0, 2).includes('outside');
  }
  const hasAmbiguousUnit = AMBIGUOUS_UNITS.has(unit) && !/^(\d|after$|ago$)/.test(wordAfterUnit);
  return hasAmbiguousUnit || OTHER_DEGREES_PATTERN.test(context.join(' '));
}

function hasAmbientSubject(precedingWords: string[]): boolean {
  const subjectWords = dropRightWhile(precedingWords, word => LINKING_WORDS.has(word));
  return (
    subjectWords.length < precedingWords.length &&
    AMBIENT_SUBJECTS.has(subjectWords[subjectWords.length - 1] ?? '') &&
    !LOCATION_PREFIX_PATTERN.test(subjectWords.slice(0, -1).join(' '))
  );
}

/** True for "it hit 100 in Dallas" and "38 in the garden", but not for "39 in Spain", which may be a traveller's fever. */
function isWeatherReport(precedingWords: string[], followingWords: string[]): boolean {
  const [, determiner, location = ''] = WEATHER_SUFFIX_PATTERN.exec(followingWords.join(' ')) ?? [];
  const prefix = takeRightWhile(precedingWords, word => !CLAUSE_BREAKS.has(word)).join(' ');
  const hasWeatherSubject = prefix === '' ? determiner !== undefined : WEATHER_PREFIX_PATTERN.test(prefix);
  return hasWeatherSubject && WEATHER_LOCATIONS.has(location);
}

function isBodyTemperature(words: string[], index: number, level: TemperatureLevel): boolean {
  const number = words[index] ?? '';
  const precedingWords = words.slice(Math.max(0, index - CONTEXT_LENGTH), index);
  const followingWords = words.slice(index + 1, index + CONTEXT_LENGTH);
  if (isOtherQuantity(number, precedingWords, followingWords) || isAgeAndSex(words, index)) {
    return false;
  }
  const isAmbient = hasAmbientSubject(precedingWords) || isWeatherReport(precedingWords, followingWords);
  if (isAmbient && !FEVER_CONTEXT_PATTERN.test(words.join(' '))) {
    return false;
  }
  if (!number.includes('.') && isAge([...precedingWords, number, ...followingWords], words)) {
    return false;
  }
  if (TEMPERATURE_UNITS.has(followingWords[0] ?? '') || number.includes('.')) {
    return true;
  }
  if (Number(number) > MAX_AGE && PERSON_PREFIX_PATTERN.test(precedingWords.join(' '))) {
    return true;
  }
  if (AGE_PREFIXES.has(words[index - 1] ?? '')) {
    return false;
  }
  const hasReadingContext =
    READING_PREFIX_PATTERN.test(precedingWords.join(' ')) ||
    READING_SUFFIX_PATTERN.test(followingWords.join(' '));
  return TEMPERATURE_SUBJECTS.has(findSubject(precedingWords)) || (level === 'high' && hasReadingContext);
}

/** Classifies `words[index]` as a body temperature in °C or °F. Returns null for any other word or number. */
export function readTemperature(words: string[], index: number): TemperatureLevel | null {
  const value = Number(words[index]);
  const scale = SCALES.find(({ min, max }) => inRange(value, min, max));
  if (!scale) {
    return null;
  }
  let level: TemperatureLevel = 'normal';
  if (value >= scale.highFrom) {
    level = 'high';
  } else if (value < scale.lowBelow) {
    level = 'low';
  }
  return isBodyTemperature(words, index, level) ? level : null;
}
