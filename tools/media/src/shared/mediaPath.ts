import path from 'node:path';

import { CONTENT_DIRECTORY } from '../../../../server/src/features/content/contentFiles';

export function getMediaPath(relativePath: string): string {
  return path.join(CONTENT_DIRECTORY, 'media', relativePath);
}
