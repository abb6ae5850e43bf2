import { smoothstep } from '../../shared/math';
import { solveFrame } from '../poses/timeline';
import { getVideoCamera } from '../scene/framing';
import type { Scene } from '../scene/scene';
import type { SolvedPose } from '../skeleton/solvePose';
import { openPixels, VIDEO_SIZE } from './formats';

const DISSOLVE_FRAMES = 4;

/** Equal for poses that look the same, such as those of a hold, or of a move and its return. */
function getPoseSignature({ skeleton, pose }: SolvedPose): string {
  const values = [
    ...skeleton.positions.flatMap(position => position.toArray()),
    ...skeleton.rotations.flatMap(rotation => rotation.toArray().map(Math.abs)),
    ...pose.trunk.breath,
    ...pose.trunk.carry,
  ];
  return values.map(value => Math.round(value * 5000)).join();
}

function* dissolveFrames(from: Buffer, to: Buffer): Generator<Uint8Array> {
  for (let step = 1; step <= DISSOLVE_FRAMES; step++) {
    const amount = smoothstep(0, DISSOLVE_FRAMES + 1, step);
    yield from.map((value, offset) => Math.round(value + (to[offset] - value) * amount));
  }
}

function flipFrame(pixels: Buffer): Promise<Buffer> {
  return openPixels(pixels, VIDEO_SIZE).flop().raw().toBuffer();
}

/** Yields every frame of the loop as RGB pixels. The closing frame is omitted, since it equals the first. */
export async function* generateVideoFrames(scene: Scene): AsyncGenerator<Uint8Array> {
  const { clip } = scene;
  const renderPose = scene.createPoseRenderer(getVideoCamera(scene), VIDEO_SIZE);
  const pixelsBySignature = new Map<string, Buffer>();
  const frames: Buffer[] = [];
  for (let frame = 0; frame < clip.frameCount; frame++) {
    const solved = solveFrame(clip, frame);
    const signature = getPoseSignature(solved);
    const pixels = pixelsBySignature.get(signature) ?? renderPose(solved);
    pixelsBySignature.set(signature, pixels);
    frames.push(pixels);
    yield pixels;
  }

  if (clip.isFlipped) {
    const flippedStart = await flipFrame(frames[0]);
    yield* dissolveFrames(frames[0], flippedStart);
    for (const pixels of frames) {
      yield await flipFrame(pixels);
    }
    yield* dissolveFrames(flippedStart, frames[0]);
  }
}
