import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_HEADER_FONT_SCALE, radius, space } from '../constants/theme';
import { useProfile } from '../hooks/useAccount';
import { createUseStyles } from '../hooks/useTheme';
import { useAppNavigation } from '../navigation/routes';
import { AppText } from './AppText';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

interface TabHeaderProps {
  overline: string;
  title: string;
  action?: ReactNode;
}

export function TabHeader({ overline, title, action }: TabHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const initials = Array.from(useProfile().nickname).slice(0, 2).join('').toUpperCase();
  return (
    <Stack row style={styles.header}>
      <Touchable
        label={t('profile.title')}
        onPress={() => navigation.navigate('ProfileOverview')}
        style={styles.avatar}
      >
        <AppText variant="bodyStrong" color="primary" allowFontScaling={false}>
          {initials}
        </AppText>
      </Touchable>
      <Stack fill gap="none">
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {overline}
        </AppText>
        <AppText role="heading" variant="subheading" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {title}
        </AppText>
      </Stack>
      {action}
    </Stack>
  );
}

const useStyles = createUseStyles(colors => ({
  header: { paddingBottom: space.sm, borderBottomWidth: 2, borderBottomColor: colors.border },
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.leaf,
  },
}));
