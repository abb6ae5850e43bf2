import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Exercise } from '@sorrel/domain';
import { parse } from 'yaml';

import { CONTENT_DIRECTORY } from '../../../../../server/src/features/content/contentFiles';
import { loadExercises } from '../../../../../server/src/features/content/exercises/loadExercises';
import { createClip, type Clip } from './clip';
import { poseEntrySchema } from './poseSchema';

export const POSE_DIRECTORY = path.join(CONTENT_DIRECTORY, 'poses');

export interface PosedExercise {
  /** The pose file's name without its extension. */
  fileStem: string;
  exercise: Exercise;
  clip: Clip;
}

interface RawEntry {
  fileStem: string;
  id: string;
  data: unknown;
}

function readRawEntries(): RawEntry[] {
  return readdirSync(POSE_DIRECTORY)
    .filter(fileName => fileName.endsWith('.yaml'))
    .flatMap(fileName => {
      const entries = parse(readFileSync(path.join(POSE_DIRECTORY, fileName), 'utf8')) as Record<
        string,
        unknown
      >;
      return Object.entries(entries).map(([id, data]) => ({ fileStem: path.parse(fileName).name, id, data }));
    });
}

function resolveEntry({ fileStem, id, data }: RawEntry, exercises: Exercise[]): PosedExercise {
  const location = `content/poses/${fileStem}.yaml, ${id}`;
  const exercise = exercises.find(candidate => candidate.id === id);
  if (!exercise) {
    throw new Error(`${location}: no exercise has this id`);
  }
  try {
    return { fileStem, exercise, clip: createClip(poseEntrySchema.validateSync(data), exercise) };
  } catch (error) {
    throw new Error(`${location}: ${(error as Error).message}`, { cause: error });
  }
}

/** A selector is an exercise id, or the name or path of a pose file. An empty list selects everything. */
export function loadPosedExercises(selectors: string[] = []): PosedExercise[] {
  const entries = readRawEntries();
  const selectedEntries = selectors.flatMap(selector => {
    const matches = entries.filter(
      ({ id, fileStem }) => id === selector || fileStem === path.parse(selector).name,
    );
    if (matches.length === 0) {
      throw new Error(`"${selector}" is neither an id nor a file in content/poses`);
    }
    return matches;
  });
  const exercises = loadExercises();
  return (selectors.length > 0 ? selectedEntries : entries).map(entry => resolveEntry(entry, exercises));
}
