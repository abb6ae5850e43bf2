import { existsSync, mkdirSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { isRecordedInManifest, recordInManifest } from '../output/manifest';
import { getMediaPaths, OUTPUT_DIRECTORY } from '../output/mediaFiles';
import { writePoster } from '../output/poster';
import { writeVideo } from '../output/writeVideo';
import { loadPosedExercises } from '../poses/poseFiles';
import { Scene } from '../scene/scene';
import { runCommand } from './runCommand';

function formatFileSize(filePath: string): string {
  return `${Math.round(statSync(filePath).size / 1000)} kB`;
}

await runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  let unchangedCount = 0;
  for (const posedExercise of loadPosedExercises(positionals)) {
    const { id } = posedExercise.exercise;
    const [videoPath, posterPath] = getMediaPaths(id);
    if (isRecordedInManifest(posedExercise) && existsSync(videoPath) && existsSync(posterPath)) {
      unchangedCount++;
      continue;
    }
    const scene = new Scene(posedExercise.clip);
    await writeVideo(scene, videoPath);
    await writePoster(scene, posterPath);
    recordInManifest(posedExercise);
    console.log(`${id}: video ${formatFileSize(videoPath)}, poster ${formatFileSize(posterPath)}`);
  }
  console.log(`${unchangedCount} clips unchanged`);
});
