import { secondsInHour, secondsInMinute } from 'date-fns/constants';

/** "4:05", or "1:04:05" from one hour. */
export function formatClockDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / secondsInHour);
  const minutes = Math.floor((totalSeconds % secondsInHour) / secondsInMinute);
  const seconds = Math.floor(totalSeconds % secondsInMinute);
  const [first, ...rest] = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
  return [first, ...rest.map(part => String(part).padStart(2, '0'))].join(':');
}
