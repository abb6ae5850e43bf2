import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { MAX_HEADER_FONT_SCALE, radius, shadows, space } from '../../constants/theme';
import { createUseStyles } from '../../hooks/useTheme';
import { useAppNavigation } from '../../navigation/routes';

export function ChatButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  return (
    <Touchable label={t('chat.open')} onPress={() => navigation.navigate('Chat')} style={styles.button}>
      <Icon name="chat-question" color="onPrimary" />
      <AppText variant="label" color="onPrimary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {t('chat.open')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createUseStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.leafBorder,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
}));
