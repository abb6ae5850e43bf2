import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, MAX_CONTROL_FONT_SCALE, space } from '../constants/theme';
import { MaxFontScaleContext } from '../context/maxFontScaleContext';
import { createUseStyles } from '../hooks/useTheme';
import { Stack } from './Stack';

// The window size divided by the font scale. Below this, a footer leaves too little room for the content.
const MIN_SCALED_WINDOW_SIZE = { width: 195, height: 420 };

/** 2 in a window of 390 × 844 dp, and never less than `MAX_CONTROL_FONT_SCALE`. */
function useMaxFontScale(): number {
  const { width, height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  if (isKeyboardVisible) {
    return MAX_CONTROL_FONT_SCALE;
  }
  const windowLimit = Math.min(width / MIN_SCALED_WINDOW_SIZE.width, height / MIN_SCALED_WINDOW_SIZE.height);
  return Math.max(windowLimit, MAX_CONTROL_FONT_SCALE);
}

interface FooterProps {
  onLayout?: ViewProps['onLayout'];
  children: ReactNode;
}

/** The fixed bar below the scrolling content of a screen or a sheet. */
export function Footer({ onLayout, children }: FooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxFontScale = useMaxFontScale();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]} onLayout={onLayout}>
      <MaxFontScaleContext value={maxFontScale}>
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
