import { readEpisodeCount } from '../text/readEpisodeCount';
import { readTemperature } from '../text/readTemperature';
import { isCancerDrug, isSupplement, isSupportiveDrug } from './drugNames';

/** Word groups whose members are decided by a function of the word and its context. */
export const COMPUTED_GROUPS: Record<string, (words: string[], index: number) => boolean> = {
  $high_reading: (words, index) => readTemperature(words, index) === 'high',
  $normal_reading: (words, index) => readTemperature(words, index) === 'normal',
  $low_reading: (words, index) => readTemperature(words, index) === 'low',
  $twice_or_more: (words, index) => readEpisodeCount(words, index) >= 2,
  $four_times_or_more: (words, index) => readEpisodeCount(words, index) >= 4,
  $number: (words, index) => /^\d/.test(words[index] ?? ''),
  $five_or_more: (words, index) => Number(words[index]) >= 5,
  $fast_pulse: (words, index) => Number(words[index]) > 100,
  $cancer_drug: (words, index) => isCancerDrug(words[index] ?? ''),
  $supportive_drug: (words, index) => isSupportiveDrug(words[index] ?? ''),
  $supplement: (words, index) => isSupplement(words[index] ?? ''),
};
