import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, MAX_CONTROL_FONT_SCALE, space } from '../constants/theme';
import { MaxFontScaleContext } from '../context/maxFontScaleContext';
import { createUseStyles } from '../hooks/useTheme';
import { Stack } from './Stack';

interface FooterProps {
  onLayout?: ViewProps['onLayout'];
  children: ReactNode;
}

/** The fixed bar below the scrolling content of a screen or a sheet. */
export function Footer({ onLayout, children }: FooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]} onLayout={onLayout}>
      <MaxFontScaleContext value={MAX_CONTROL_FONT_SCALE}>
        <Stack style={styles.content}>{children}</Stack>
      </MaxFontScaleContext>
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: space.md, paddingVertical: 12 },
}));
