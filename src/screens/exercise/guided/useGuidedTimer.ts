import { useNavigation } from '@react-navigation/native';
import {
  advanceProgress,
  INITIAL_GUIDED_PROGRESS,
  type GuidedProgress,
  type TimelineSegment,
} from '@sorrel/domain';
import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '../../../context/appContexts';

const TICK_INTERVAL_MS = 250;

export interface GuidedTimer {
  progress: GuidedProgress;
  isRunning: boolean;
  setProgress: (progress: GuidedProgress) => void;
  togglePause: () => void;
}

/**
 * Advances by the clock rather than by counting ticks, so a late timer does not stretch a set.
 * Pauses when the app leaves the foreground or `isBlocked` is true. With `resumedProgress` it starts paused.
 */
export function useGuidedTimer(
  timeline: readonly TimelineSegment[],
  resumedProgress: GuidedProgress | null,
  isBlocked: boolean,
): GuidedTimer {
  const { clock } = useDevice();
  const navigation = useNavigation();
  const [progress, setProgress] = useState(resumedProgress ?? INITIAL_GUIDED_PROGRESS);
  const [isPaused, setIsPaused] = useState(resumedProgress !== null);
  if (isBlocked && !isPaused) {
    setIsPaused(true);
  }
  const isRunning = !isPaused && progress.segmentIndex < timeline.length;

  // A pressed reminder opens its appointment above this screen, which stays mounted.
  useEffect(() => navigation.addListener('blur', () => setIsPaused(true)), [navigation]);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    let previousTickMs = clock.now().getTime();
    const interval = setInterval(() => {
      const tickMs = clock.now().getTime();
      const seconds = (tickMs - previousTickMs) / millisecondsInSecond;
      previousTickMs = tickMs;
      setProgress(current => advanceProgress(timeline, current, seconds));
    }, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') {
        // The app can be suspended before the cleanup runs, and a later tick would count the time away.
        clearInterval(interval);
        setIsPaused(true);
      }
    });
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [isRunning, clock, timeline]);

  return { progress, isRunning, setProgress, togglePause: () => setIsPaused(!isPaused) };
}
