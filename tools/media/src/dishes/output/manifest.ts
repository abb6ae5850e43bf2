import path from 'node:path';

import { hashJson } from '../../shared/hashJson';
import type { Scene } from '../scene/scene';

export const MANIFEST_PATH = path.join(import.meta.dirname, 'manifest.json');
const HASH_LENGTH = 10;

/** Covers the scene's data and not the drawing code, so that a refactoring does not invalidate every picture. */
export function hashScene(scene: Scene): string {
  return hashJson(scene).slice(0, HASH_LENGTH);
}
