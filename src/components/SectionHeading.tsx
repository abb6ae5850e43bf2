import type { ReactElement } from 'react';

import { space } from '../constants/theme';
import { AppText } from './AppText';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="subheading" style={{ marginTop: space.sm }}>
      {title}
    </AppText>
  );
}
