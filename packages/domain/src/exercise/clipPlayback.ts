import type { TimelineSegment } from './timeline';

/** Each half of a clip can end in a dissolve to the other side, which lasts just under this. */
const SIDE_TRANSITION_SECONDS = 0.2;

/**
 * The clip of a per-side exercise shows one side in each half. Returns the start of the half for `side`
 * when `currentSeconds` has left that half, otherwise null.
 */
export function getSideLoopSeekTime(
  side: TimelineSegment['side'],
  clipSeconds: number,
  currentSeconds: number,
): number | null {
  if (side === null) {
    return null;
  }
  const startSeconds = side === 'first' ? 0 : clipSeconds / 2;
  const offsetSeconds = currentSeconds + SIDE_TRANSITION_SECONDS - startSeconds;
  return offsetSeconds >= 0 && offsetSeconds < clipSeconds / 2 ? null : startSeconds;
}
