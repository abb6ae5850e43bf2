import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { CONTENT_DIRECTORY } from '../../../../server/src/features/content/contentFiles';
import { runFfmpeg } from './ffmpeg';

export function getMediaPath(relativePath: string): string {
  return path.join(CONTENT_DIRECTORY, 'media', relativePath);
}

/** The MP4 comment tag that records which inputs a file was rendered from. */
function createInputHashTag(inputs: unknown): string {
  return `comment=${createHash('sha256').update(JSON.stringify(inputs)).digest('hex')}`;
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
