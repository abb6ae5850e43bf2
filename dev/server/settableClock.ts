import { milliseconds, type Duration } from 'date-fns';

import type { Clock } from '../../server/src/dependencies';

/** A running clock that can be moved to any time. */
export class SettableClock implements Clock {
  offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(time: Date): void {
    this.offsetMs = time.getTime() - Date.now();
  }

  advanceBy(duration: Duration): void {
    this.offsetMs += milliseconds(duration);
  }
}
