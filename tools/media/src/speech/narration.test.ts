import { describe, expect, it, vi } from 'vitest';

import { listSegmentStartTimes, planNarration, renderNarration } from './narration';
import { convertToSampleCount } from './samples';
import { TONE_DURATION_SEC } from './tone';

vi.mock('./synthesizeSpeech', () => ({
  VOICE_NAME: 'one-second-per-sentence',
  synthesizeSpeech: () => new Float32Array(convertToSampleCount(1)).fill(0.5),
}));

const style = { ratePercent: 100, sentencePauseSec: 0.5, leadInSec: 2, hasTones: false };
const script = [
  { text: 'Sit down. Settle.', pauseSec: 10 },
  { text: 'Rest.', pauseSec: 3 },
];

describe('planNarration', () => {
  it('puts the pause of a segment after its last sentence only', () => {
    expect(planNarration(script, style).sentences.map(sentence => sentence.pauseSec)).toEqual([0.5, 10, 3]);
  });

  it('respells the engine input and keeps the original text', () => {
    const text = 'Close the door close to you.';

    expect(planNarration([{ text, pauseSec: 0 }], style).sentences).toMatchObject([
      { text, respelledText: 'cloze the door close to you.' },
    ]);
  });
});

describe('renderNarration', () => {
  it('starts each segment after the preceding speech and pauses', () => {
    expect(listSegmentStartTimes(renderNarration(planNarration(script, style)))).toEqual([2, 14.5]);
  });

  it('renders a pause as digital silence up to the next segment', () => {
    const { samples } = renderNarration(planNarration(script, style));
    const samplesFromPause = samples.subarray(convertToSampleCount(4.5));

    expect(samplesFromPause.findIndex(sample => sample !== 0)).toBe(convertToSampleCount(10));
  });

  it('appends the closing tone after the last pause', () => {
    const { durationSec } = renderNarration(planNarration(script, { ...style, hasTones: true }));

    expect(durationSec).toBe(18.5 + TONE_DURATION_SEC);
  });
});
