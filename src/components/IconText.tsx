import { use, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { IconName } from '../constants/icons';
import { textVariants, type ColorName, type TextVariant } from '../constants/theme';
import { MaxFontScaleContext } from '../context/maxFontScaleContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Stack, type StackProps } from './Stack';

interface IconTextProps extends StackProps {
  icon: IconName;
  iconColor?: ColorName;
  textColor?: ColorName;
  variant?: TextVariant;
}

/** Text with an icon that stays centred on its first line at every font scale. */
export function IconText({
  icon,
  iconColor,
  textColor,
  variant = 'body',
  children,
  ...stackProps
}: IconTextProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const maxFontScale = use(MaxFontScaleContext) ?? Infinity;
  const { lineHeight } = textVariants[variant];
  return (
    <Stack row align="flex-start" {...stackProps}>
      <Stack justify="center" style={{ minHeight: lineHeight * Math.min(fontScale, maxFontScale) }}>
        <Icon name={icon} size={lineHeight} color={iconColor} />
      </Stack>
      <AppText variant={variant} color={textColor} fill>
        {children}
      </AppText>
    </Stack>
  );
}
