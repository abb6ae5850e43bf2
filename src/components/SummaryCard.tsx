import type { ReactElement } from 'react';

import type { IconName } from '../constants/icons';
import { radius, space } from '../constants/theme';
import { createUseStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Stack, type StackProps } from './Stack';
import { Touchable } from './Touchable';

/** For touchable summary cards and tiles. */
export const useSummaryStyles = createUseStyles(colors => ({
  card: { padding: 12, borderRadius: radius.card, backgroundColor: colors.summary },
  tile: {
    padding: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.summaryBorder,
    backgroundColor: colors.summaryTile,
  },
  pillTarget: { justifyContent: 'center' },
  pill: {
    paddingHorizontal: 12,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.onSummary,
  },
}));

/** The dark card at the top of a tab. Text on it uses the `onSummary` colours. */
export function SummaryCard({ style, ...stackProps }: StackProps): ReactElement {
  const styles = useSummaryStyles();
  return <Stack {...stackProps} style={[styles.card, style]} />;
}

interface SummaryPillProps {
  label: string;
  /** Shown instead of `label`, which stays the accessible name. */
  icon?: IconName;
  onPress: () => void;
}

export function SummaryPill({ label, icon, onPress }: SummaryPillProps): ReactElement {
  const styles = useSummaryStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.pillTarget}>
      <Stack style={styles.pill}>
        {icon ? (
          <Icon name={icon} size={22} color="onSummary" />
        ) : (
          <AppText variant="label" color="onSummary" align="center">
            {label}
          </AppText>
        )}
      </Stack>
    </Touchable>
  );
}
