import type { UntimedSegment } from '../../../../server/src/features/content/mindSessions/audioTimings';
import { applyRespellings } from './respellings';
import { convertToSampleCount, normalizeRms, SAMPLE_RATE, trimSilence } from './samples';
import { synthesizeSpeech, VOICE_NAME } from './synthesizeSpeech';
import { synthesizeTone, TONE_DURATION_SEC } from './tone';

const SPEECH_RMS = 0.11;
const OPENING_TONE_HZ = 392;
const CLOSING_TONE_HZ = 293.66;

interface NarrationStyle {
  ratePercent: number;
  /** Silence between the sentences of one segment. */
  sentencePauseSec: number;
  /** The start time of the first sentence. */
  leadInSec: number;
  hasTones: boolean;
}

export const NARRATION_STYLES = {
  meditation: { ratePercent: 80, sentencePauseSec: 1, leadInSec: TONE_DURATION_SEC, hasTones: true },
  article: { ratePercent: 83, sentencePauseSec: 0.7, leadInSec: TONE_DURATION_SEC / 2, hasTones: true },
  explainer: { ratePercent: 82, sentencePauseSec: 0.9, leadInSec: 0.8, hasTones: false },
  cue: { ratePercent: 85, sentencePauseSec: 0.3, leadInSec: 0.1, hasTones: false },
} satisfies Record<string, NarrationStyle>;

interface Sentence {
  segmentIndex: number;
  text: string;
  respelledText: string;
  pauseSec: number;
}

/** Every input that determines the rendered speech. */
export interface NarrationPlan {
  voiceName: string;
  style: NarrationStyle;
  sentences: Sentence[];
}

export interface Narration {
  samples: Float32Array;
  durationSec: number;
  sentences: (Sentence & { startSec: number })[];
}

const sentenceSegmenter = new Intl.Segmenter('en-GB', { granularity: 'sentence' });

export function planNarration(script: UntimedSegment[], style: NarrationStyle): NarrationPlan {
  const sentences = script.flatMap((scriptSegment, segmentIndex) => {
    const texts = Array.from(sentenceSegmenter.segment(scriptSegment.text), ({ segment }) => segment.trim());
    return texts.map((text, index) => ({
      segmentIndex,
      text,
      respelledText: applyRespellings(text),
      pauseSec: index === texts.length - 1 ? scriptSegment.pauseSec : style.sentencePauseSec,
    }));
  });
  return { voiceName: VOICE_NAME, style, sentences };
}

/** Synthesizes each sentence separately, so that start times are exact and pauses are digital silence. */
export function renderNarration({ style, sentences }: NarrationPlan): Narration {
  const clips: { samples: Float32Array; startSec: number }[] = [];
  const timedSentences: Narration['sentences'] = [];
  let elapsedSec = style.leadInSec;

  for (const sentence of sentences) {
    const speech = trimSilence(synthesizeSpeech(sentence.respelledText, style.ratePercent));
    clips.push({ samples: normalizeRms(speech, SPEECH_RMS), startSec: elapsedSec });
    timedSentences.push({ ...sentence, startSec: elapsedSec });
    elapsedSec += speech.length / SAMPLE_RATE + sentence.pauseSec;
  }
  if (style.hasTones) {
    clips.push({ samples: synthesizeTone(OPENING_TONE_HZ), startSec: 0 });
    clips.push({ samples: synthesizeTone(CLOSING_TONE_HZ), startSec: elapsedSec });
    elapsedSec += TONE_DURATION_SEC;
  }

  const samples = new Float32Array(convertToSampleCount(elapsedSec));
  for (const clip of clips) {
    const offset = convertToSampleCount(clip.startSec);
    clip.samples.forEach((sample, index) => {
      samples[offset + index] += sample;
    });
  }
  return { samples, durationSec: elapsedSec, sentences: timedSentences };
}

export function listSegmentStartTimes({ sentences }: Narration): number[] {
  return sentences
    .filter((sentence, index) => index === 0 || sentence.segmentIndex !== sentences[index - 1].segmentIndex)
    .map(sentence => Number(sentence.startSec.toFixed(2)));
}
