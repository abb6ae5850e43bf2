import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../constants/icons';
import { radius, space } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { useCardStyles } from './Card';
import { ContentImage } from './ContentImage';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

interface PictureCardProps {
  title: string;
  caption: string;
  minutes: number;
  imageUrl: string | null;
  placeholderIcon: IconName;
  /** Replaces the caption with a caution. */
  isUnsuitable?: boolean;
  /** Marks the picture as the poster of a video. */
  isPlayable?: boolean;
  onPress: () => void;
}

export function PictureCard({
  title,
  caption,
  minutes,
  imageUrl,
  placeholderIcon,
  isUnsuitable,
  isPlayable,
  onPress,
}: PictureCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const cardStyles = useCardStyles();
  const duration = t('common.minutes', { count: minutes });
  const shownCaption = isUnsuitable ? t('suitability.unsuitable') : caption;
  return (
    <Touchable
      label={`${title}. ${duration}. ${shownCaption}`}
      onPress={onPress}
      style={[cardStyles.surface, styles.card]}
    >
      <ContentImage imageUrl={imageUrl} placeholderIcon={placeholderIcon} style={styles.picture}>
        <Badge label={duration} />
        {isPlayable && (
          <View style={[styles.playMark, { backgroundColor: colors.brand }]}>
            <Icon name="play" size={20} color="onBrand" />
          </View>
        )}
      </ContentImage>
      <Stack gap="xxs" style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color={isUnsuitable ? 'caution' : 'textSecondary'}>
          {shownCaption}
        </AppText>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, overflow: 'hidden' },
  picture: { aspectRatio: 4 / 3, justifyContent: 'flex-end', padding: space.xs },
  playMark: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    padding: space.xs,
    borderRadius: radius.pill,
  },
  // At 320 dp, a wider padding breaks a word as long as "chemotherapy".
  text: { padding: space.sm, paddingRight: space.xxs },
});
