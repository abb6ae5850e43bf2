import { millisecondsInMinute } from 'date-fns/constants';
import { AppState } from 'react-native';

export interface Clock {
  now(): Date;
  /** Calls `listener` whenever the minute may have changed. Returns the function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
}

const POLL_INTERVAL_MS = millisecondsInMinute / 6;

export const systemClock: Clock = {
  now: () => new Date(),
  subscribe(listener) {
    const interval = setInterval(listener, POLL_INTERVAL_MS);
    // Timers are suspended in the background.
    const subscription = AppState.addEventListener('change', listener);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  },
};
