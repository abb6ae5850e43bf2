import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

const launchTimeZone = getCalendars()[0].timeZone;

/**
 * Hermes caches the UTC offset when its runtime starts, and React Native never resets that cache.
 * `Date` therefore stays in `launchTimeZone` until the JavaScript is reloaded.
 */
export async function applyTimeZoneChange(): Promise<void> {
  if (getCalendars()[0].timeZone !== launchTimeZone) {
    await reloadAppAsync('The system time zone changed');
  }
}
