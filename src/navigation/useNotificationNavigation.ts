import { StackActions } from '@react-navigation/native';
import { isCookingTimerId, parseAppointmentId } from '@sorrel/domain';
import { useEffect } from 'react';

import { useDevice } from '../context/appContexts';
import { useAppNavigation } from './routes';

/** Opens the subject of a pressed notification. At other stages the press stays buffered in the notifier. */
export function useNotificationNavigation({
  isReady,
  isLocked,
}: {
  isReady: boolean;
  isLocked: boolean;
}): void {
  const { notifier } = useDevice();
  const navigation = useAppNavigation();

  useEffect(() => {
    if (!isReady && !isLocked) {
      return undefined;
    }
    return notifier.subscribeToPresses(notificationId => {
      const id = parseAppointmentId(notificationId);
      if (id) {
        // `navigate` would reuse an open appointment screen and discard a question being typed there.
        navigation.dispatch(StackActions.push(isLocked ? 'LockedAppointment' : 'Appointment', { id }));
      } else if (isReady && !isCookingTimerId(notificationId)) {
        navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
      }
    });
  }, [isReady, isLocked, notifier, navigation]);
}
