import { existsSync } from 'node:fs';

import { runFfmpeg } from './ffmpeg';
import { hashJson } from './hashJson';

/** The MP4 comment tag that records which inputs a file was rendered from. */
function createInputHashTag(inputs: unknown): string {
  return `comment=${hashJson(inputs)}`;
}

export function isRenderedFrom(filePath: string, inputs: unknown): boolean {
  return (
    existsSync(filePath) &&
    runFfmpeg(['-i', filePath, '-f', 'ffmetadata', 'pipe:1']).includes(createInputHashTag(inputs))
  );
}

/** `faststart` puts the index first, so that playback starts before the download ends. */
export function createMp4OutputArguments(filePath: string, inputs: unknown): string[] {
  return ['-metadata', createInputHashTag(inputs), '-movflags', '+faststart', filePath];
}
