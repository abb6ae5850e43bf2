import type { Clip } from '../poses/clip';
import { solveFrame } from '../poses/timeline';
import { getPosterCamera } from '../scene/framing';
import type { Scene } from '../scene/scene';
import { openPixels, VIDEO_SIZE } from './formats';

/** The key marked `poster`, or else the first key whose joints are furthest from the starting pose. */
export function choosePosterFrame(clip: Clip): number {
  const keyPositions = clip.keyframes.map(({ frame }) => solveFrame(clip, frame).skeleton.positions);
  const millimetresMoved = keyPositions.map(positions =>
    Math.round(
      1000 * positions.reduce((sum, position, bone) => sum + position.distanceTo(keyPositions[0][bone]), 0),
    ),
  );
  return clip.posterFrame ?? clip.keyframes[millimetresMoved.indexOf(Math.max(...millimetresMoved))].frame;
}

export async function writePoster(scene: Scene, filePath: string): Promise<void> {
  const solved = solveFrame(scene.clip, choosePosterFrame(scene.clip));
  const renderPose = scene.createPoseRenderer(getPosterCamera(scene, solved), VIDEO_SIZE);
  await openPixels(renderPose(solved), VIDEO_SIZE)
    .webp({ quality: 84, smartSubsample: true })
    .toFile(filePath);
}
