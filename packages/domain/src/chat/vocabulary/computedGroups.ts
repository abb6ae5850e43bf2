import inRange from 'lodash/inRange';

import { isUnknownWord, type SpellingIndex } from '../text/correctSpelling';
import { isHighSystolic, readBloodPressure } from '../text/readBloodPressure';
import { readEpisodeCount } from '../text/readEpisodeCount';
import { readTemperature } from '../text/readTemperature';
import { isCancerDrug, isSupplement, isSupportiveDrug } from './drugNames';

type MembershipTest = (words: string[], index: number, spelling: SpellingIndex) => boolean;

/** The two ranges are for mmol/l and mg/dl. */
function isHighGlucose(value: number): boolean {
  return inRange(value, 15, 40) || inRange(value, 270, 1000);
}

/** Below 4 mmol/l or 70 mg/dl. A value from 15 to 39 warns anyway, as a high value in mmol/l. */
function isLowGlucose(value: number): boolean {
  return inRange(value, 1, 4) || inRange(value, 40, 70);
}

/** Word groups whose members are decided by a function of the word and its context. */
export const COMPUTED_GROUPS: Record<string, MembershipTest> = {
  $high_reading: (words, index) => readTemperature(words, index) === 'high',
  $normal_reading: (words, index) => readTemperature(words, index) === 'normal',
  $low_reading: (words, index) => readTemperature(words, index) === 'low',
  $high_pressure_reading: (words, index) => readBloodPressure(words, index) === 'high',
  $low_pressure_reading: (words, index) => readBloodPressure(words, index) === 'low',
  $high_systolic: (words, index) => isHighSystolic(Number(words[index])),
  $twice_or_more: (words, index) => readEpisodeCount(words, index) >= 2,
  $four_times_or_more: (words, index) => readEpisodeCount(words, index) >= 4,
  $number: (words, index) => /^\d/.test(words[index] ?? ''),
  $five_or_more: (words, index) => Number(words[index]) >= 5,
  $postmenopausal_age: (words, index) => inRange(Number(words[index]), 55, 100),
  $high_glucose: (words, index) => isHighGlucose(Number(words[index])),
  $low_glucose: (words, index) => isLowGlucose(Number(words[index])),
  $large_amount: (words, index) => Number(words[index]) > 4000,
  $many_tablets: (words, index) => inRange(Number(words[index]), 5, 100),
  $resting_pulse: (words, index) => inRange(Number(words[index]), 55, 101),
  $fast_pulse: (words, index) => Number(words[index]) > 100,
  $low_saturation: (words, index) => inRange(Number(words[index]), 50, 96),
  $unknown_word: (words, index, spelling) => isUnknownWord(words[index] ?? '', spelling),
  $cancer_drug: (words, index) => isCancerDrug(words[index] ?? ''),
  $supportive_drug: (words, index) => isSupportiveDrug(words[index] ?? ''),
  $supplement: (words, index) => isSupplement(words[index] ?? ''),
};
