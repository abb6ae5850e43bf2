import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { IconName } from '../constants/icons';
import type { ColorName } from '../constants/theme';
import { useColors } from '../hooks/useTheme';

/** For icon names from the content, where an editor may have typed one that the font lacks. */
export function resolveIconName(name: string, fallbackName: IconName): IconName {
  return Object.hasOwn(glyphMap, name) ? (name as IconName) : fallbackName;
}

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
