import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { IconName } from '../constants/icons';
import { ConfirmationDialog } from './ConfirmationDialog';

interface LeaveGuardProps {
  isActive: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** While `isActive`, asks for confirmation before any kind of navigation removes the screen. */
export function LeaveGuard({ isActive, ...dialogProps }: LeaveGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  function leaveScreen(): void {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmationDialog
      {...dialogProps}
      isVisible={blockedAction !== undefined}
      isDestructive
      onConfirm={leaveScreen}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
