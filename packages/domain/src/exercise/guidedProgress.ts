import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import union from 'lodash/union';

import type { TimelineSegment } from './timeline';

/** A `work` segment that ran for less than this was skipped rather than performed. */
const MIN_PERFORMED_SECONDS = 3;

export interface GuidedProgress {
  /** Equals the timeline's length once the session is finished. */
  segmentIndex: number;
  /** Within the segment at `segmentIndex`. */
  elapsedSeconds: number;
  /** The total running time, without pauses and skipped time. */
  activeSeconds: number;
  /** The items that the user has performed, at least in part. Feedback applies only to these. */
  performedItemIndexes: number[];
}

export const INITIAL_GUIDED_PROGRESS: GuidedProgress = {
  segmentIndex: 0,
  elapsedSeconds: 0,
  activeSeconds: 0,
  performedItemIndexes: [],
};

/** Moves to the start of the segment at `segmentIndex`, which is clamped to the timeline. */
export function seekToSegment(
  timeline: readonly TimelineSegment[],
  progress: GuidedProgress,
  segmentIndex: number,
): GuidedProgress {
  return { ...progress, segmentIndex: clamp(segmentIndex, 0, timeline.length), elapsedSeconds: 0 };
}

/** `seconds` may span several segments. A negative value, from a clock that was set back, is ignored. */
export function advanceProgress(
  timeline: readonly TimelineSegment[],
  progress: GuidedProgress,
  seconds: number,
): GuidedProgress {
  const segment = timeline[progress.segmentIndex];
  if (!segment || seconds <= 0) {
    return progress;
  }
  const remainingSeconds = segment.seconds - progress.elapsedSeconds;
  const consumedSeconds = Math.min(seconds, remainingSeconds);
  const elapsedSeconds = progress.elapsedSeconds + consumedSeconds;
  const isPerformed = segment.kind === 'work' && elapsedSeconds >= MIN_PERFORMED_SECONDS;
  const advanced = {
    segmentIndex: progress.segmentIndex,
    elapsedSeconds,
    activeSeconds: progress.activeSeconds + consumedSeconds,
    performedItemIndexes: union(progress.performedItemIndexes, isPerformed ? [segment.itemIndex] : []),
  };
  if (seconds < remainingSeconds) {
    return advanced;
  }
  const nextSegmentStart = seekToSegment(timeline, advanced, progress.segmentIndex + 1);
  return advanceProgress(timeline, nextSegmentStart, seconds - consumedSeconds);
}

/** Moves to the `get_ready` segment of the next item, or to the end after the last item. */
export function skipItem(timeline: readonly TimelineSegment[], progress: GuidedProgress): GuidedProgress {
  const itemIndex = timeline[progress.segmentIndex]?.itemIndex ?? Infinity;
  const nextIndex = timeline.findIndex(
    segment => segment.kind === 'get_ready' && segment.itemIndex > itemIndex,
  );
  return seekToSegment(timeline, progress, nextIndex === -1 ? timeline.length : nextIndex);
}

export function getRemainingSeconds(timeline: readonly TimelineSegment[], progress: GuidedProgress): number {
  return sumBy(timeline.slice(progress.segmentIndex), segment => segment.seconds) - progress.elapsedSeconds;
}
