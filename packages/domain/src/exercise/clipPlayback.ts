import clamp from 'lodash/clamp';

import type { Exercise } from './exercise';
import type { TimelineSegment } from './timeline';

/** Each half of a clip can end in a dissolve to the other side, which lasts just under this. */
const SIDE_TRANSITION_SECONDS = 0.2;

const MIN_PLAYBACK_RATE = 0.7;
const MAX_PLAYBACK_RATE = 1.3;

/** The playback rate at which one loop of one side lasts one repetition of the guided view. */
export function getPacedPlaybackRate(
  { secondsPerRepetition, isPerSide }: Exercise,
  clipSeconds: number,
): number {
  if (secondsPerRepetition === null) {
    return 1;
  }
  const loopSeconds = isPerSide ? clipSeconds / 2 - SIDE_TRANSITION_SECONDS : clipSeconds;
  return clamp(loopSeconds / secondsPerRepetition, MIN_PLAYBACK_RATE, MAX_PLAYBACK_RATE);
}

/** The clip of a per-side exercise shows one side in each half. */
export function getSideStartTime(side: TimelineSegment['side'], clipSeconds: number): number {
  return side === 'second' ? clipSeconds / 2 : 0;
}

/** The start of the half for `side` when `currentSeconds` has left that half, otherwise null. */
export function getSideLoopSeekTime(
  side: TimelineSegment['side'],
  clipSeconds: number,
  currentSeconds: number,
): number | null {
  if (side === null) {
    return null;
  }
  const startSeconds = getSideStartTime(side, clipSeconds);
  const offsetSeconds = currentSeconds + SIDE_TRANSITION_SECONDS - startSeconds;
  return offsetSeconds >= 0 && offsetSeconds < clipSeconds / 2 ? null : startSeconds;
}
