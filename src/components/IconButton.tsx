import type { ReactElement } from 'react';

import type { IconName } from '../constants/icons';
import { radius } from '../constants/theme';
import { createUseStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'tinted' | 'plain';
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} disabled={disabled} style={[styles.plain, styles[variant]]}>
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = createUseStyles(colors => ({
  plain: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.button },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: colors.leafSurface },
}));
