import type { ReactElement } from 'react';

import { space } from '../constants/theme';
import { AppText } from './AppText';
import { Stack } from './Stack';

/** The large title and the one explaining line at the top of a form. */
export function PageIntroduction({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Stack gap="xs" style={{ marginBottom: space.xs }}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </Stack>
  );
}
