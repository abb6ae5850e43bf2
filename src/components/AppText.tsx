import { use, type ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { textVariants, type ColorName, type TextVariant } from '../constants/theme';
import { MaxFontScaleContext } from '../context/maxFontScaleContext';
import { useColors } from '../hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  fill,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const maxFontScale = use(MaxFontScaleContext);
  const layout: TextStyle = fill ? { flex: 1, minWidth: 0 } : { flexShrink: 1 };
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[textVariants[variant], { color: colors[color], textAlign: align }, layout, style]}
    />
  );
}
