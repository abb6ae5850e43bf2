import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { IconText } from './IconText';

export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <IconText
      role="alert"
      gap="xs"
      icon="alert-circle-outline"
      iconColor="urgent"
      textColor="urgent"
      variant="label"
    >
      {message}
    </IconText>
  );
}
