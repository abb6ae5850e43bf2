// Each pose file has its own manifest, so that work on different pose files never conflicts.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Clip } from '../poses/clip';
import { POSE_DIRECTORY, type PosedExercise } from '../poses/poseFiles';

/** Increment after a change to the renderer that should render every clip again. */
const RENDERER_VERSION = 1;

function getManifestPath(fileStem: string): string {
  return path.join(POSE_DIRECTORY, `${fileStem}.rendered.json`);
}

function readManifest(fileStem: string): Record<string, string> {
  const filePath = getManifestPath(fileStem);
  return existsSync(filePath) ? (JSON.parse(readFileSync(filePath, 'utf8')) as Record<string, string>) : {};
}

/** The last digits of a computed number may differ between processors. */
function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Math.round(value * 1e5) : value;
}

function hashClip(clip: Clip): string {
  return createHash('sha256')
    .update(JSON.stringify([RENDERER_VERSION, clip], roundNumber))
    .digest('hex')
    .slice(0, 16);
}

export function isRecordedInManifest({ fileStem, exercise, clip }: PosedExercise): boolean {
  return readManifest(fileStem)[exercise.id] === hashClip(clip);
}

export function recordInManifest({ fileStem, exercise, clip }: PosedExercise): void {
  const manifest = { ...readManifest(fileStem), [exercise.id]: hashClip(clip) };
  writeFileSync(getManifestPath(fileStem), `${JSON.stringify(manifest, Object.keys(manifest).sort(), 2)}\n`);
}
