import path from 'node:path';

import { getMediaPath } from '../../shared/mediaPath';

export const OUTPUT_DIRECTORY = getMediaPath('exercises');

export function getMediaPaths(exerciseId: string): [videoPath: string, posterPath: string] {
  return [
    path.join(OUTPUT_DIRECTORY, `${exerciseId}.mp4`),
    path.join(OUTPUT_DIRECTORY, `${exerciseId}.webp`),
  ];
}
