import escape from 'lodash/escape';
import sharp, { type OverlayOptions } from 'sharp';

import { formatFrameTime } from '../checks/measurements';
import type { Clip } from '../poses/clip';
import type { PosedExercise } from '../poses/poseFiles';
import { solveFrame } from '../poses/timeline';
import { getVideoCamera } from '../scene/framing';
import { Scene } from '../scene/scene';
import { VIDEO_ASPECT_RATIO } from './formats';
import { choosePosterFrame } from './poster';

const TEXT_WIDTH = 300;
const STRIP_WIDTH = 1440;
const PADDING = 6;
const MAX_FRAMES = 10;

/** The keys, then the middle of as many moves as fill the last row. */
function chooseFrames({ keyframes }: Clip, columnCount: number): number[] {
  const keys = keyframes.map(({ frame }) => frame);
  const midpoints = keyframes.map(({ frame, holdFrames, exitFrames }) => frame + holdFrames + exitFrames / 2);
  const frameCount = Math.min(MAX_FRAMES, Math.ceil(keys.length / columnCount) * columnCount);
  return [...keys, ...midpoints].slice(0, frameCount).sort((first, second) => first - second);
}

function createTextOverlay(markup: string, left: number, top: number): OverlayOptions {
  const text = { text: markup, font: 'sans 14', width: TEXT_WIDTH - 2 * PADDING, rgba: true };
  return { input: { text }, left: left + PADDING, top: top + PADDING };
}

function describeExercise({ exercise, clip }: PosedExercise): string {
  const heading = `<b>${exercise.id}</b> ${formatFrameTime(clip.frameCount)}${clip.isFlipped ? ', then flipped' : ''}`;
  return [heading, ...exercise.steps.map((step, index) => `${index + 1}. ${escape(step)}`)].join('\n');
}

/** Writes a picture with each exercise's steps on the left and frames of its clip on the right. */
export async function writeStripSheet(
  posedExercises: PosedExercise[],
  columnCount: number,
  filePath: string,
): Promise<void> {
  const width = Math.floor(STRIP_WIDTH / columnCount);
  const height = Math.round(width / VIDEO_ASPECT_RATIO);
  const overlays: OverlayOptions[] = [];
  let sheetHeight = 0;
  for (const posedExercise of posedExercises) {
    const { clip } = posedExercise;
    const scene = new Scene(clip);
    const renderPose = scene.createPoseRenderer(getVideoCamera(scene), { width, height });
    const posterFrame = choosePosterFrame(clip);
    const frames = chooseFrames(clip, columnCount);
    overlays.push(createTextOverlay(describeExercise(posedExercise), 0, sheetHeight));
    for (const [index, frame] of frames.entries()) {
      const left = TEXT_WIDTH + (index % columnCount) * width;
      const top = sheetHeight + Math.floor(index / columnCount) * height;
      overlays.push(
        { input: renderPose(solveFrame(clip, frame)), raw: { width, height, channels: 3 }, left, top },
        createTextOverlay(formatFrameTime(frame) + (frame === posterFrame ? ' poster' : ''), left, top),
      );
    }
    sheetHeight += Math.ceil(frames.length / columnCount) * height + PADDING;
  }
  await sharp({
    create: { width: TEXT_WIDTH + STRIP_WIDTH, height: sheetHeight, channels: 3, background: 'white' },
  })
    .composite(overlays)
    .png()
    .toFile(filePath);
}
