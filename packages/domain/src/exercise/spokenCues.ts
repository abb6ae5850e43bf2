import type { TimelineSegment } from './timeline';

export const SPOKEN_CUES = [
  'get-ready',
  'begin',
  'change-sides',
  'halfway',
  'rest',
  'last-set',
  'next-exercise',
  'finished',
] as const;
export type SpokenCue = (typeof SPOKEN_CUES)[number];

/** In a shorter segment, `halfway` would follow too closely on the opening cue. */
const MIN_SECONDS_FOR_HALFWAY_CUE = 20;

export function getCueUrl(cue: SpokenCue): string {
  return `/media/cues/${cue}.m4a`;
}

/** The latest cue that is due `elapsedSeconds` into `segment`, for an exercise with `setCount` sets. */
export function getDueCue(segment: TimelineSegment, setCount: number, elapsedSeconds: number): SpokenCue {
  switch (segment.kind) {
    case 'get_ready':
      return segment.itemIndex === 0 ? 'get-ready' : 'next-exercise';
    case 'rest':
      return 'rest';
    case 'switch_sides':
      return 'change-sides';
    case 'work': {
      if (segment.seconds >= MIN_SECONDS_FOR_HALFWAY_CUE && elapsedSeconds >= segment.seconds / 2) {
        return 'halfway';
      }
      const isLastSetStart = setCount > 1 && segment.setNumber === setCount && segment.side !== 'second';
      return isLastSetStart ? 'last-set' : 'begin';
    }
  }
}
