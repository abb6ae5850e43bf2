// Each pose file has its own manifest, so that work on different pose files never conflicts.
import path from 'node:path';

import { hashJson } from '../../shared/hashJson';
import { readManifest, writeManifest } from '../../shared/manifestFile';
import type { Clip } from '../poses/clip';
import { POSE_DIRECTORY, type PosedExercise } from '../poses/poseFiles';

/** Increment after a change to the renderer that should render every clip again. */
const RENDERER_VERSION = 1;

function getManifestPath(fileStem: string): string {
  return path.join(POSE_DIRECTORY, `${fileStem}.rendered.json`);
}

/** The last digits of a computed number may differ between processors. */
function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Math.round(value * 1e5) : value;
}

function hashClip(clip: Clip): string {
  return hashJson([RENDERER_VERSION, clip], roundNumber).slice(0, 16);
}

export function isRecordedInManifest({ fileStem, exercise, clip }: PosedExercise): boolean {
  return readManifest(getManifestPath(fileStem))[exercise.id] === hashClip(clip);
}

export function recordInManifest({ fileStem, exercise, clip }: PosedExercise): void {
  const manifestPath = getManifestPath(fileStem);
  writeManifest(manifestPath, { ...readManifest(manifestPath), [exercise.id]: hashClip(clip) });
}
