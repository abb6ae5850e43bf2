import inRange from 'lodash/inRange';
import takeRightWhile from 'lodash/takeRightWhile';

import { CLAUSE_BREAKS, createWordSet } from './functionWords';

type TemperatureLevel = 'low' | 'normal' | 'high';

/** The limits apply to everyone, because a profile can be out of date. The two ranges do not overlap. */
const SCALES = [
  { min: 32, lowBelow: 36, highFrom: 37.5, max: 44 },
  { min: 90, lowBelow: 96.8, highFrom: 99.5, max: 110 },
];

const TEMPERATURE_UNITS = createWordSet('c f oc deg degree degrees celsius centigrade fahrenheit grad');
const OTHER_UNITS = createWordSet(`
  year years yr yrs yo y month months week weeks day days hour hours hrs minute minutes min mins seconds
  kg kgs kilo kilos kilograms lb lbs pound pounds stone g grams mg mcg ml cm mm inch inches
  km mile miles metres meters steps percent bpm beats times calories kcal
  quid dollars euros people th st nd rd s b d dd
`);

const TEMPERATURE_SUBJECTS = createWordSet('temp temps temperature temperatures thermometer fever feverish');
const OTHER_SUBJECTS = createWordSet(`
  age aged diagnosed turned turning birthday weigh weighs weighed weighing weight scale scales
  pulse rate pressure bp sugar glucose oxygen sats platelets haemoglobin hemoglobin hb
  size bra waist room ward bus number page price cost costs oven weather outside
`);
const AGE_PREFIXES = createWordSet('im am shes hes only');
const READING_PREFIX_PATTERN =
  /(^|[.,;!?]|\b(its|it is|it was|up to|reads?|reading|says|said|shows|showed|showing|hit|reached|spiked|now|still|have|has|got|with|but))$/;
const CONTEXT_LENGTH = 6;

function isBodyTemperature(words: string[], index: number, level: TemperatureLevel): boolean {
  const precedingWords = words.slice(Math.max(0, index - CONTEXT_LENGTH), index);
  const followingWords = words.slice(index + 1, index + 4);
  const unit = followingWords[0] ?? '';
  const subject =
    precedingWords.filter(word => TEMPERATURE_SUBJECTS.has(word) || OTHER_SUBJECTS.has(word)).pop() ?? '';
  const hasDecimals = words[index]?.includes('.') ?? false;
  const clause = takeRightWhile(precedingWords, word => !CLAUSE_BREAKS.has(word));
  const hasOtherSubject = OTHER_SUBJECTS.has(subject) && clause.includes(subject);

  if (OTHER_UNITS.has(unit) || hasOtherSubject || followingWords.includes('outside')) {
    return false;
  }
  if (TEMPERATURE_UNITS.has(unit) || hasDecimals) {
    return true;
  }
  if (AGE_PREFIXES.has(words[index - 1] ?? '')) {
    return false;
  }
  return (
    TEMPERATURE_SUBJECTS.has(subject) ||
    (level === 'high' && READING_PREFIX_PATTERN.test(precedingWords.join(' ')))
  );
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
