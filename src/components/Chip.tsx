import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, space } from '../constants/theme';
import { createUseStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { SectionHeading } from './SectionHeading';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Omit for a chip that acts instead of toggling. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  const isAction = isSelected === undefined;
  return (
    <Touchable
      label={label}
      role={isAction ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isAction && styles.action, isSelected && styles.selected]}
    >
      <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

/** A titled group of chips in a filter sheet. */
export function ChipGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack>
      <SectionHeading title={title} />
      <Stack row wrap gap="xs">
        {children}
      </Stack>
    </Stack>
  );
}

/** One line of chips that scrolls to the window's edges. In a wider window than the content, the chips wrap. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  if (width > MAX_CONTENT_WIDTH) {
    return (
      <Stack row wrap gap="xs">
        {children}
      </Stack>
    );
  }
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
  action: { borderColor: colors.leafBorder },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  row: { flexGrow: 0, marginHorizontal: -space.md },
  rowContent: { gap: space.xs, paddingHorizontal: space.md },
}));
