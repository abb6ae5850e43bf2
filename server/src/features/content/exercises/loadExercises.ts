import { exerciseSchema, type Exercise } from '@sorrel/domain';

import { findMediaUrl, loadYamlEntries } from '../contentFiles';

const exerciseEntrySchema = exerciseSchema.omit(['videoUrl', 'posterUrl']);

export function loadExercises(): Exercise[] {
  return loadYamlEntries('exercises', exerciseEntrySchema).map(entry => ({
    ...entry,
    videoUrl: findMediaUrl(`exercises/${entry.id}.mp4`),
    posterUrl: findMediaUrl(`exercises/${entry.id}.webp`),
  }));
}
