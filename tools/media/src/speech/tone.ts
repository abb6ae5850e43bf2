import { convertToSampleCount, SAMPLE_RATE } from './samples';

export const TONE_DURATION_SEC = 4;
const ATTACK_SEC = 0.06;

/** The second partial is detuned against the first, which gives the slow beat of a singing bowl. */
const PARTIALS = [
  { frequencyRatio: 1, amplitude: 0.09, decayPerSec: 0.7 },
  { frequencyRatio: 1.004, amplitude: 0.03, decayPerSec: 0.7 },
  { frequencyRatio: 2, amplitude: 0.025, decayPerSec: 1.4 },
  { frequencyRatio: 2.99, amplitude: 0.01, decayPerSec: 2.2 },
];

export function synthesizeTone(frequencyHz: number): Float32Array {
  return Float32Array.from({ length: convertToSampleCount(TONE_DURATION_SEC) }, (_, index) => {
    const timeSec = index / SAMPLE_RATE;
    const envelope = Math.min(1, timeSec / ATTACK_SEC) * (1 - timeSec / TONE_DURATION_SEC);
    const phase = 2 * Math.PI * frequencyHz * timeSec;
    const partialSum = PARTIALS.reduce(
      (sum, { frequencyRatio, amplitude, decayPerSec }) =>
        sum + amplitude * Math.exp(-decayPerSec * timeSec) * Math.sin(phase * frequencyRatio),
      0,
    );
    return envelope * partialSum;
  });
}
