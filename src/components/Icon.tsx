import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { IconName } from '../constants/icons';
import type { ColorName } from '../constants/theme';
import { useColors } from '../hooks/useTheme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 24, color = 'primary' }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{ fontFamily: 'MaterialDesignIcons', fontSize: size, lineHeight: size, color: colors[color] }}
    >
      {String.fromCodePoint(glyphMap[name])}
    </Text>
  );
}
