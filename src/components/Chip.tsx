import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { MIN_TOUCH_SIZE, space } from '../constants/theme';
import { createUseStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Omit for a chip that acts instead of toggling. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

/** One horizontally scrolling line of chips that extends to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createUseStyles(colors => ({
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  row: { flexGrow: 0, marginHorizontal: -space.md },
  rowContent: { gap: space.xs, paddingHorizontal: space.md },
}));
