import {
  COURSE_COUNT,
  createEnumListField,
  createIntegerField,
  mindSessionSchema,
  scriptSegmentSchema,
  THERAPY_PHASES,
  UNITS_PER_COURSE,
  type MindSession,
} from '@sorrel/domain';
import { array, string, type InferType } from 'yup';

import { findMediaUrl, loadYamlEntries } from '../contentFiles';
import { hashScript, readAudioTimings, type AudioTiming } from './audioTimings';

/** One entry of a file below `content/mind`. */
const mindEntrySchema = mindSessionSchema.omit(['audioUrl', 'durationSec', 'coverUrl']).shape({
  courseNo: createIntegerField(1, COURSE_COUNT).nullable().default(null),
  weekNo: createIntegerField(1, UNITS_PER_COURSE).nullable().default(null),
  therapyTags: createEnumListField(THERAPY_PHASES).default([]),
  lesson: string().nullable().default(null),
  script: array(scriptSegmentSchema.omit(['startSec'])).required().min(1),
  suggestion: string().nullable().default(null),
});
type MindEntry = InferType<typeof mindEntrySchema>;

/** Audio rendered from an earlier version of the script is withheld, since it would contradict the transcript. */
export function createMindSession(entry: MindEntry, timing: AudioTiming | undefined): MindSession {
  const currentTiming = timing?.scriptHash === hashScript(entry.script) ? timing : undefined;
  return {
    ...entry,
    script: entry.script.map((segment, index) => ({
      ...segment,
      startSec: currentTiming?.startTimesSec[index] ?? null,
    })),
    audioUrl: currentTiming ? findMediaUrl(`mind/${entry.id}.m4a`) : null,
    durationSec: currentTiming?.durationSec ?? null,
    coverUrl: findMediaUrl(`mind/${entry.id}.webp`),
  };
}

export function loadMindSessions(): MindSession[] {
  const timings = readAudioTimings();
  return loadYamlEntries('mind', mindEntrySchema).map(entry => createMindSession(entry, timings[entry.id]));
}
