import { useEffect } from 'react';
import { Vibration } from 'react-native';

const PULSE_DURATION_MS = 600;
const PULSE_INTERVAL_MS = 1500;

/** Pulses while `isActive`. A repeating native pattern is not used, because it would continue in the background. */
export function useTimerVibration(isActive: boolean): void {
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const vibrateOnce = (): void => Vibration.vibrate(PULSE_DURATION_MS);
    vibrateOnce();
    const interval = setInterval(vibrateOnce, PULSE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isActive]);
}
