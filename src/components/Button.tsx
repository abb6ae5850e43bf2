import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconName } from '../constants/icons';
import { radius, space, type ColorName } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'urgent' | 'urgentOutline' | 'link';

const VARIANT_COLORS: Record<ButtonVariant, { text: ColorName; surface?: ColorName; border?: ColorName }> = {
  primary: { text: 'onPrimary', surface: 'primary' },
  secondary: { text: 'teal', surface: 'tealSurface', border: 'tealBorder' },
  outline: { text: 'teal', surface: 'card', border: 'tealBorder' },
  urgent: { text: 'onPrimary', surface: 'urgent' },
  urgentOutline: { text: 'urgent', surface: 'card', border: 'urgentBorder' },
  link: { text: 'primary' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  /** Shares the width of a wrapping row with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  disabled,
  fill,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const hasRoomForIcon = fill ? !isNarrow : !isLargeText;
  const { text, surface, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        surface && [
          styles.solid,
          { backgroundColor: colors[surface], borderColor: colors[border ?? surface] },
        ],
        fill && styles.fill,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {!isBusy && hasRoomForIcon && icon && <Icon name={icon} size={20} color={text} />}
      <AppText variant="bodyStrong" color={text} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  solid: { minHeight: 54, paddingHorizontal: space.md, borderRadius: radius.button, borderWidth: 1 },
  fill: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});
