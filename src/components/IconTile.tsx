import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '../constants/icons';
import { createUseStyles } from '../hooks/useTheme';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
  isUrgent?: boolean;
}

export function IconTile({ icon, size = 42, isUrgent }: IconTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.tile,
        isUrgent && styles.urgent,
        { width: size, height: size, borderRadius: size * 0.3 },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={isUrgent ? 'urgent' : 'primary'} />
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.leafSurface },
  urgent: { backgroundColor: colors.urgentSurface },
}));
