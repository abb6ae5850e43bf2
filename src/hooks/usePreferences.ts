import {
  getNextTimestamp,
  preferenceCollection,
  resolvePreferences,
  type PreferenceName,
  type Preferences,
} from '@sorrel/domain';
import { useMemo } from 'react';

import { useLocalWrite } from './useLocalWrite';
import { useRecords } from './useRecords';

/** Undefined while the device is being read. */
export function usePreferences(): Preferences | undefined {
  const records = useRecords(preferenceCollection);
  return useMemo(() => records && resolvePreferences(records), [records]);
}

export function useSetPreference<Name extends PreferenceName>(
  name: Name,
): (value: Preferences[Name]) => void {
  return useLocalWrite(async ({ records }, value: Preferences[PreferenceName], now) => {
    const stored = await records.findRecord(preferenceCollection, name);
    await records.saveRecord(preferenceCollection, {
      name,
      value,
      updatedAt: getNextTimestamp(now, stored?.updatedAt),
    });
  });
}
