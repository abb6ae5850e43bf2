import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import noop from 'lodash/noop';
import uniqueId from 'lodash/uniqueId';

export function keepScreenAwake(): () => void {
  // One tag for each caller, so that releasing one wake lock leaves the others active.
  const tag = uniqueId('wakeLock');
  // Both calls reject on Android when the activity is destroyed, and then there is no screen to keep on.
  activateKeepAwakeAsync(tag).catch(noop);
  return () => void deactivateKeepAwake(tag).catch(noop);
}
