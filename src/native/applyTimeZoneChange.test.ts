import { describe, expect, it } from '@jest/globals';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { applyTimeZoneChange } from './applyTimeZoneChange';

describe('applyTimeZoneChange', () => {
  it('reloads the app when the time zone differs from that at launch', async () => {
    getCalendars.mockReturnValueOnce([{ timeZone: 'Pacific/Auckland' }]);
    await applyTimeZoneChange();
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  it('does not reload the app in the same time zone', async () => {
    await applyTimeZoneChange();
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });
});
