import path from 'node:path';

import { CONTENT_DIRECTORY } from '../../../../../server/src/features/content/contentFiles';

export const OUTPUT_DIRECTORY = path.join(CONTENT_DIRECTORY, 'media/exercises');

export function getMediaPaths(exerciseId: string): [videoPath: string, posterPath: string] {
  return [
    path.join(OUTPUT_DIRECTORY, `${exerciseId}.mp4`),
    path.join(OUTPUT_DIRECTORY, `${exerciseId}.webp`),
  ];
}
