import { systemClock, type Clock } from '../../../src/device/clock';
import { getControls, subscribeToControls } from '../previewControls';

export const previewClock: Clock = {
  now: () => new Date(Date.now() + getControls().clockOffsetMs),
  subscribe(listener) {
    const unsubscribers = [systemClock.subscribe(listener), subscribeToControls(listener)];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  },
};
