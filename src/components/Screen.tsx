import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, space } from '../constants/theme';
import { createUseStyles } from '../hooks/useTheme';
import { Footer } from './Footer';

const FLOATING_ACTION_MARGIN = space.sm;
const FLOATING_ACTION_CLEARANCE = MIN_TOUCH_SIZE + 2 * FLOATING_ACTION_MARGIN;

interface ScreenProps {
  header?: ReactNode;
  /** The main action. It stays at the foot of the screen, above the keyboard. */
  footer?: ReactNode;
  /** A button that floats above the bottom right corner of a tab. */
  floatingAction?: ReactNode;
  /** For children that scroll and pad themselves, such as a list. */
  hasOwnScrolling?: boolean;
  /** Continues a leading `BrandBand` behind the status bar. */
  hasBrandBand?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  floatingAction,
  hasOwnScrolling,
  hasBrandBand,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const bottomPadding = floatingAction ? FLOATING_ACTION_CLEARANCE : space.xl + (footer ? 0 : insets.bottom);

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={[{ height: insets.top }, hasBrandBand && styles.brandStatusBar]} />
      {header && (
        <View style={[styles.column, styles.header]}>
          {header}
          {isScrolled && <View style={styles.headerDivider} />}
        </View>
      )}
      {hasOwnScrolling ? (
        <View style={[styles.column, styles.body]}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          tabIndex={0}
          bottomOffset={footerHeight + space.xl}
          extraKeyboardSpace={footer ? -insets.bottom : 0}
          keyboardShouldPersistTaps="handled"
          onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
          contentContainerStyle={[
            styles.column,
            styles.content,
            { paddingTop: hasBrandBand ? 0 : space.sm, paddingBottom: bottomPadding },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {floatingAction && <View style={[styles.column, styles.floatingAction]}>{floatingAction}</View>}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Footer onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { paddingHorizontal: space.md, paddingTop: space.sm },
  headerDivider: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: 0,
    height: 2,
    backgroundColor: colors.border,
  },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.md },
  brandStatusBar: { backgroundColor: colors.brand },
  floatingAction: {
    position: 'absolute',
    bottom: FLOATING_ACTION_MARGIN,
    alignItems: 'flex-end',
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
}));
