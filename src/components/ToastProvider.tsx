import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, shadows, space } from '../constants/theme';
import { ToastContext, type ShowToast } from '../context/appContexts';
import { createUseStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Stack } from './Stack';

const TOAST_DURATION_MS = 4500;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 96;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; isError: boolean }>();

  const showToast = useCallback<ShowToast>((message, tone) => {
    if (tone === 'error') {
      // The keyboard would cover the toast.
      Keyboard.dismiss();
    }
    setToast({ message, isError: tone === 'error' });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    const timer = toast && setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Stack row role="status" style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <Icon
            name={toast.isError ? 'alert-circle' : 'check-circle'}
            color={toast.isError ? 'highlight' : 'onSummaryAccent'}
          />
          <AppText variant="label" color="onSummary">
            {toast.message}
          </AppText>
        </Stack>
      )}
    </ToastContext>
  );
}

const useStyles = createUseStyles(colors => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    pointerEvents: 'none',
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.summaryBorder,
    backgroundColor: colors.summary,
    boxShadow: shadows.raised,
  },
}));
