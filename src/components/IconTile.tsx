import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '../constants/icons';
import { createUseStyles } from '../hooks/useTheme';
import { Icon } from './Icon';

export function IconTile({ icon, size = 42 }: { icon: IconName; size?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} />
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.leafSurface },
}));
