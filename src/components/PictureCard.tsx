import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IconName } from '../constants/icons';
import { space } from '../constants/theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { useCardStyles } from './Card';
import { ContentImage } from './ContentImage';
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
  onPress: () => void;
}

export function PictureCard({
  title,
  caption,
  minutes,
  imageUrl,
  placeholderIcon,
  isUnsuitable,
  onPress,
}: PictureCardProps): ReactElement {
  const { t } = useTranslation();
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
  text: { padding: space.sm },
});
