import type { ReactElement, ReactNode } from 'react';

import type { IconName } from '../constants/icons';
import { MIN_TOUCH_SIZE, radius, space } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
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
  // Reserves the pill's height, so that the content below does not move when a pill appears.
  header: { minHeight: MIN_TOUCH_SIZE },
  message: { padding: 4 },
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

interface SummaryHeaderProps {
  title: string;
  caption?: string;
  /** A `SummaryPill`. It moves below the title in large text. */
  action?: ReactNode;
}

export function SummaryHeader({ title, caption, action }: SummaryHeaderProps): ReactElement {
  const styles = useSummaryStyles();
  const isLargeText = useIsLargeText();
  return (
    <Stack row={!isLargeText} style={styles.header}>
      <Stack fill={!isLargeText} gap="none">
        <AppText role="heading" variant="subheading" color="onSummary">
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="onSummarySecondary">
            {caption}
          </AppText>
        )}
      </Stack>
      {action}
    </Stack>
  );
}

interface SummaryMessageProps {
  icon: IconName;
  title?: string;
  message: string;
}

export function SummaryMessage({ icon, title, message }: SummaryMessageProps): ReactElement {
  const styles = useSummaryStyles();
  const isLargeText = useIsLargeText();
  return (
    <Stack row gap="md" style={styles.message}>
      {!isLargeText && <Icon name={icon} size={40} color="onSummaryAccent" />}
      <Stack fill gap="xxs">
        {title !== undefined && (
          <AppText variant="subheading" color="onSummary">
            {title}
          </AppText>
        )}
        <AppText color={title === undefined ? 'onSummary' : 'onSummarySecondary'}>{message}</AppText>
      </Stack>
    </Stack>
  );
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
