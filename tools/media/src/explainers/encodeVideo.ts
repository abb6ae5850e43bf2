import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runFfmpeg } from '../shared/ffmpeg';
import { AUDIO_ENCODER_ARGUMENTS } from '../speech/encodeAudio';
import type { Narration } from '../speech/narration';
import { PCM_FORMAT_ARGUMENTS } from '../speech/samples';
import { renderFrame } from './frames';
import type { Scene } from './scenes';

const FRAME_RATE = 12.5;
const FADE_OPACITIES = [0.2, 0.5, 0.8, 1];

// prettier-ignore
const VIDEO_ENCODER_ARGUMENTS = [
  '-vf', `scale=out_color_matrix=bt709,format=yuv420p,fps=${FRAME_RATE}`,
  '-colorspace', 'bt709',
  '-c:v', 'libx264',
  '-tune', 'stillimage',
  '-crf', '27',
  '-threads', '1',
];

/** Renders the frames into `frameDirectory` and returns a script for ffmpeg's concat demuxer. */
async function renderFrames(
  scenes: Scene[],
  { sentences, durationSec }: Narration,
  frameDirectory: string,
): Promise<string> {
  const frames: { fileName: string; startSec: number }[] = [];
  for (const [index, { segmentIndex: sceneIndex, text: caption, startSec }] of sentences.entries()) {
    const sentenceIndex = index - sentences.findIndex(sentence => sentence.segmentIndex === sceneIndex);
    for (const [fadeIndex, newLayerOpacity] of FADE_OPACITIES.entries()) {
      const fileName = `${frames.length}.png`;
      await renderFrame(
        { scenes, sceneIndex, sentenceIndex, caption, newLayerOpacity },
        path.join(frameDirectory, fileName),
      );
      frames.push({ fileName, startSec: (index === 0 ? 0 : startSec) + fadeIndex / FRAME_RATE });
    }
  }
  const entries = frames.map(
    ({ fileName, startSec }, index) =>
      `file ${fileName}\nduration ${((frames.at(index + 1)?.startSec ?? durationSec) - startSec).toFixed(3)}`,
  );
  // The demuxer ignores the duration of the final entry, so the last frame is listed twice.
  return [...entries, `file ${frames[frames.length - 1].fileName}`].join('\n');
}

export async function encodeVideo(
  scenes: Scene[],
  narration: Narration,
  outputArguments: string[],
): Promise<void> {
  const frameDirectory = mkdtempSync(path.join(tmpdir(), 'sorrel-explainer-'));
  const concatScriptPath = path.join(frameDirectory, 'frames.txt');
  try {
    writeFileSync(concatScriptPath, await renderFrames(scenes, narration, frameDirectory));
    const inputArguments = ['-f', 'concat', '-i', concatScriptPath, ...PCM_FORMAT_ARGUMENTS, '-i', 'pipe:0'];
    runFfmpeg(
      [...inputArguments, ...VIDEO_ENCODER_ARGUMENTS, ...AUDIO_ENCODER_ARGUMENTS, ...outputArguments],
      narration.samples,
    );
  } finally {
    rmSync(frameDirectory, { recursive: true });
  }
}
