import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useDevice } from '../context/appContexts';

/** Only while the screen is focused: a screen below the top of the stack stays mounted. */
export function useKeepScreenAwake(): void {
  const device = useDevice();
  useFocusEffect(useCallback(() => device.keepScreenAwake(), [device]));
}
