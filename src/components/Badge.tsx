import type { ReactElement } from 'react';

import type { IconName } from '../constants/icons';
import { radius, space } from '../constants/theme';
import { createUseStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Stack } from './Stack';

export function Badge({ label, icon }: { label: string; icon?: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <Stack row style={styles.badge}>
      {icon && <Icon name={icon} size={15} color="teal" />}
      <AppText variant="captionStrong" color="teal">
        {label}
      </AppText>
    </Stack>
  );
}

const useStyles = createUseStyles(colors => ({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 4,
    paddingHorizontal: space.sm,
    paddingVertical: 4,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.tealBorder,
    backgroundColor: colors.tealSurface,
  },
}));
