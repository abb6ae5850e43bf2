import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Stack } from './Stack';

export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Stack row gap="xs" align="flex-start" role="alert">
      <Icon name="alert-circle-outline" size={18} color="urgent" />
      <AppText variant="label" color="urgent" fill>
        {message}
      </AppText>
    </Stack>
  );
}
