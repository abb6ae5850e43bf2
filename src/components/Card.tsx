import type { ReactElement } from 'react';

import { radius, shadows, space } from '../constants/theme';
import { createUseStyles } from '../hooks/useTheme';
import { Stack, type StackProps } from './Stack';

/** For touchable cards, which cannot be a `Card` themselves. */
export const useCardStyles = createUseStyles(colors => ({
  surface: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  padding: { padding: space.md },
  selected: { backgroundColor: colors.selectedSurface, borderColor: colors.leaf },
}));

export function Card({ style, ...stackProps }: StackProps): ReactElement {
  const styles = useCardStyles();
  return <Stack {...stackProps} style={[styles.surface, styles.padding, style]} />;
}
