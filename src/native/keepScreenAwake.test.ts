import { describe, expect, it } from '@jest/globals';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepScreenAwake } from './keepScreenAwake';

describe('keepScreenAwake', () => {
  it('releases only the wake lock of its own caller', () => {
    const releaseFirstLock = keepScreenAwake();
    keepScreenAwake();
    releaseFirstLock();

    const [firstTag, secondTag] = activateKeepAwakeAsync.mock.calls.flat();
    expect(deactivateKeepAwake).toHaveBeenCalledWith(firstTag);
    expect(deactivateKeepAwake).not.toHaveBeenCalledWith(secondTag);
  });
});
