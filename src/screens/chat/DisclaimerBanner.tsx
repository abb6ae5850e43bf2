import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { MAX_HEADER_FONT_SCALE, radius, space } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

/** More compact than a `Notice`, because it never scrolls away. */
export function DisclaimerBanner(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Stack
      row
      style={{ padding: space.sm, borderRadius: radius.button, backgroundColor: colors.tealSurface }}
    >
      <Icon name="information-outline" size={20} color="teal" />
      <AppText variant="caption" color="teal" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} fill>
        {t('chat.disclaimer')}
      </AppText>
    </Stack>
  );
}
