import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Stack } from '../../components/Stack';
import { radius, space } from '../../constants/theme';
import { createUseStyles } from '../../hooks/useTheme';

// A long message must not push a warning off the screen.
const MAX_USER_LINES = 3;
const TAIL_RADIUS = 4;

export function UserBubble({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <Stack style={styles.user}>
      <AppText color="onPrimary" numberOfLines={MAX_USER_LINES}>
        {text}
      </AppText>
    </Stack>
  );
}

export function ReplyBubble({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <Stack style={styles.reply}>{children}</Stack>;
}

const useStyles = createUseStyles(colors => ({
  user: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderTopRightRadius: TAIL_RADIUS,
    backgroundColor: colors.primary,
  },
  reply: {
    padding: 12,
    borderRadius: radius.card,
    borderTopLeftRadius: TAIL_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
