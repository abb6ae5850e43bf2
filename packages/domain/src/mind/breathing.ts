import { secondsInMinute } from 'date-fns/constants';

export const BREATHING_PACES = ['gentle', 'calming', 'even'] as const;
export type BreathingPace = (typeof BREATHING_PACES)[number];

/** There is no hold phase, because the clinical rules exclude breath-holding. */
export const BREATH_DURATIONS: Record<BreathingPace, { inhaleSec: number; exhaleSec: number }> = {
  gentle: { inhaleSec: 3, exhaleSec: 4 },
  calming: { inhaleSec: 4, exhaleSec: 6 },
  even: { inhaleSec: 5, exhaleSec: 5 },
};

export interface BreathPhase {
  direction: 'inhale' | 'exhale';
  durationSec: number;
  /** The current second of the phase, from 1 to `durationSec`. */
  count: number;
}

/** The phase at `elapsedSec`, or null once `minutes` have passed and the last exhalation is complete. */
export function getBreathPhase(pace: BreathingPace, minutes: number, elapsedSec: number): BreathPhase | null {
  const { inhaleSec, exhaleSec } = BREATH_DURATIONS[pace];
  const cycleOffsetSec = Math.floor(elapsedSec) % (inhaleSec + exhaleSec);
  const cycleStartSec = Math.floor(elapsedSec) - cycleOffsetSec;
  if (cycleStartSec >= minutes * secondsInMinute) {
    return null;
  }
  return cycleOffsetSec < inhaleSec
    ? { direction: 'inhale', durationSec: inhaleSec, count: cycleOffsetSec + 1 }
    : { direction: 'exhale', durationSec: exhaleSec, count: cycleOffsetSec - inhaleSec + 1 };
}
