import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Scene } from '../scene/scene';

const MANIFEST_PATH = path.join(import.meta.dirname, 'manifest.json');
const HASH_LENGTH = 10;

/** For each recipe id, the hash of the scene that its picture shows. */
type Manifest = Record<string, string>;

/** Covers the scene's data and not the drawing code, so that a refactoring does not invalidate every picture. */
export function hashScene(scene: Scene): string {
  return createHash('sha256').update(JSON.stringify(scene)).digest('hex').slice(0, HASH_LENGTH);
}

export function readManifest(): Manifest {
  return JSON.parse(readFileSync(MANIFEST_PATH, 'utf8')) as Manifest;
}

export function writeManifest(manifest: Manifest): void {
  writeFileSync(MANIFEST_PATH, `${JSON.stringify(manifest, Object.keys(manifest).sort(), 2)}\n`);
}
