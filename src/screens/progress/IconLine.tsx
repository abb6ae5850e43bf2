import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Stack } from '../../components/Stack';
import type { IconName } from '../../constants/icons';

export function IconLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Stack row>
      <IconTile icon={icon} size={34} />
      <AppText fill>{text}</AppText>
    </Stack>
  );
}
