import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_HEADER_FONT_SCALE, space } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Stack } from './Stack';

/** The header of a pushed screen: back button, title and an optional action. */
export function ScreenHeader({ title, action }: { title: string; action?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack row style={{ paddingBottom: space.xs }}>
      <IconButton icon="chevron-left" label={t('common.back')} onPress={() => navigation.goBack()} />
      <AppText role="heading" variant="subheading" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} fill>
        {title}
      </AppText>
      {action}
    </Stack>
  );
}
