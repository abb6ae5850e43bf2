import { millisecondsInSecond } from 'date-fns/constants';

import { findStepDurations, type StepDuration } from '../nutrition/stepDurations';

/** Distinguishes the notifications of cooking timers from reminders. */
const TIMER_ID_PREFIX = 'cooking-timer:';

export interface TimerPreset extends StepDuration {
  /** Also the id of the timer's notification. */
  id: string;
  stepIndex: number;
}

/** Holds a deadline instead of a counter, so it stays correct while the app is suspended. */
export interface CookingTimer extends TimerPreset {
  endsAtMs: number;
}

export function isCookingTimerId(id: string): boolean {
  return id.startsWith(TIMER_ID_PREFIX);
}

export function listTimerPresets(step: string, stepIndex: number): TimerPreset[] {
  return findStepDurations(step).map((duration, durationIndex) => ({
    ...duration,
    id: `${TIMER_ID_PREFIX}${stepIndex}:${durationIndex}`,
    stepIndex,
  }));
}

export function createCookingTimer(preset: TimerPreset, nowMs: number): CookingTimer {
  return { ...preset, endsAtMs: nowMs + preset.seconds * millisecondsInSecond };
}

/** An expired timer restarts from `nowMs`. */
export function extendCookingTimer(timer: CookingTimer, seconds: number, nowMs: number): CookingTimer {
  return { ...timer, endsAtMs: Math.max(timer.endsAtMs, nowMs) + seconds * millisecondsInSecond };
}

/** Rounded up, so it is 0 only once the timer has expired. */
export function getTimerRemainingSeconds(timer: CookingTimer, nowMs: number): number {
  return Math.max(0, Math.ceil((timer.endsAtMs - nowMs) / millisecondsInSecond));
}
