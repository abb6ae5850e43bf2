/** All audio in the pipeline is mono 32-bit float PCM at this rate. */
export const SAMPLE_RATE = 24_000;
export const PCM_FORMAT_ARGUMENTS = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '1'];

const SILENCE_THRESHOLD = 0.003;
/** Keeps weak consonants such as "f" and "th", which can be below the threshold. */
const TRIM_MARGIN_SEC = 0.05;

export function convertToSampleCount(durationSec: number): number {
  return Math.round(durationSec * SAMPLE_RATE);
}

export function trimSilence(samples: Float32Array): Float32Array {
  const isAudible = (sample: number): boolean => Math.abs(sample) > SILENCE_THRESHOLD;
  const firstIndex = samples.findIndex(isAudible);
  if (firstIndex === -1) {
    throw new Error(`samples has no amplitude above ${SILENCE_THRESHOLD}`);
  }
  const margin = convertToSampleCount(TRIM_MARGIN_SEC);
  return samples.subarray(Math.max(0, firstIndex - margin), samples.findLastIndex(isAudible) + 1 + margin);
}

export function normalizeRms(samples: Float32Array, targetRms: number): Float32Array {
  const rms = Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
  return samples.map(sample => (sample * targetRms) / rms);
}
