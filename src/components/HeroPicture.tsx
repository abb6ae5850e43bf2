import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../constants/icons';
import { radius, space } from '../constants/theme';
import { Badge } from './Badge';
import { ContentImage } from './ContentImage';

interface HeroPictureProps {
  imageUrl: string | null;
  placeholderIcon: IconName;
  minutes: number;
}

export function HeroPicture({ imageUrl, placeholderIcon, minutes }: HeroPictureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ContentImage imageUrl={imageUrl} placeholderIcon={placeholderIcon} style={styles.hero}>
      <View style={styles.badge}>
        <Badge icon="clock-outline" label={t('common.minutes', { count: minutes })} />
      </View>
    </ContentImage>
  );
}

const styles = StyleSheet.create({
  hero: { aspectRatio: 3 / 2, borderRadius: radius.hero },
  badge: { position: 'absolute', right: space.sm, bottom: space.sm },
});
