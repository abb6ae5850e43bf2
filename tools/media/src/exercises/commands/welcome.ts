import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { Vector3 } from 'three';

import { openPixels } from '../output/formats';
import { choosePosterFrame } from '../output/poster';
import { loadPosedExercises } from '../poses/poseFiles';
import { solveFrame } from '../poses/timeline';
import { Scene } from '../scene/scene';
import { runCommand } from './runCommand';

const OUTPUT_PATH = path.resolve(import.meta.dirname, '../../../../../src/assets/images/welcome.png');
const IMAGE_SIZE = { width: 1170, height: 1000 };
// Leaves room above the head for the Welcome screen's slanted header.
const CAMERA = { azimuth: 4, elevation: 10, target: new Vector3(0.04, 0.82, 0), frameHeight: 2.08 };

await runCommand(async () => {
  const [{ clip }] = loadPosedExercises(['warrior-2']);
  const renderPose = new Scene(clip).createPoseRenderer(CAMERA, IMAGE_SIZE);
  const pixels = renderPose(solveFrame(clip, choosePosterFrame(clip)));
  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  await openPixels(pixels, IMAGE_SIZE)
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(OUTPUT_PATH);
});
