import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runFfmpeg } from '../shared/ffmpeg';
import { PCM_FORMAT_ARGUMENTS } from './samples';

/** Part of every input hash, so a change of voice invalidates all rendered speech. */
export const VOICE_NAME = 'bdl';

/** The only function that depends on the speech engine. `ratePercent` is relative to the voice's default. */
export function synthesizeSpeech(text: string, ratePercent: number): Float32Array {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'sorrel-speech-'));
  const wavPath = path.join(temporaryDirectory, 'speech.wav');
  try {
    execFileSync(
      'RHVoice-test',
      ['--profile', VOICE_NAME, '--rate', String(ratePercent), '--quality', 'max', '--output', wavPath],
      { input: text },
    );
    const pcmBytes = runFfmpeg(['-i', wavPath, ...PCM_FORMAT_ARGUMENTS, 'pipe:1']);
    return new Float32Array(new Uint8Array(pcmBytes).buffer);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
