import { runFfmpeg } from '../shared/ffmpeg';
import { createMp4OutputArguments } from '../shared/mp4Metadata';
import { renderNarration, type Narration, type NarrationPlan } from './narration';
import { PCM_FORMAT_ARGUMENTS } from './samples';

const AUDIO_FILTERS = [
  'highpass=frequency=70',
  'lowshelf=frequency=250:gain=1.5',
  // Attenuates the vocoder's buzz without touching the consonants at 2 to 4 kHz.
  'highshelf=frequency=6500:gain=-3',
  'alimiter=limit=0.8:level=false',
];

export const AUDIO_ENCODER_ARGUMENTS = ['-af', AUDIO_FILTERS.join(','), '-c:a', 'aac', '-b:a', '24k'];

export function renderAudioFile(plan: NarrationPlan, outputPath: string): Narration {
  const narration = renderNarration(plan);
  runFfmpeg(
    [
      ...PCM_FORMAT_ARGUMENTS,
      '-i',
      'pipe:0',
      ...AUDIO_ENCODER_ARGUMENTS,
      ...createMp4OutputArguments(outputPath, plan),
    ],
    narration.samples,
  );
  console.log(`Rendered ${outputPath} (${narration.durationSec.toFixed(0)} s)`);
  return narration;
}
