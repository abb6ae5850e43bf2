import { toJpegDataUri, type Finding } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Skeleton } from '../../../components/Skeleton';
import { Stack } from '../../../components/Stack';
import { radius, space } from '../../../constants/theme';
import { describeRequestError } from '../../../helpers/errorMessages';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { createUseStyles } from '../../../hooks/useTheme';
import { useFindingImage } from '../useFindings';
import { PhotoPreview } from './PhotoPreview';

const PHOTO_HEIGHT = 300;

/** The photo of `finding`. If its download fails, the stored thumbnail with the reason and a retry. */
export function FindingPhoto({ finding }: { finding: Finding }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const image = useFindingImage(finding.id);
  if (image.data !== undefined) {
    return <PhotoPreview imageData={image.data} height={PHOTO_HEIGHT} />;
  }
  if (!image.error) {
    return <Skeleton count={1} height={PHOTO_HEIGHT} />;
  }
  return (
    <Stack align="center" style={styles.frame}>
      <Image
        aria-hidden
        source={{ uri: toJpegDataUri(finding.thumbnailData) }}
        resizeMode="contain"
        style={styles.thumbnail}
      />
      <AppText role="heading" variant="subheading" color="onSummary" align="center">
        {t(isOnline ? 'common.loadFailed' : 'common.connectionNeeded')}
      </AppText>
      <AppText color="onSummary" align="center">
        {isOnline ? describeRequestError(image.error, t) : t('wallet.detail.imageOffline')}
      </AppText>
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => void image.refetch()}
      />
    </Stack>
  );
}

const useStyles = createUseStyles(colors => ({
  frame: { padding: space.md, borderRadius: radius.hero, backgroundColor: colors.summary },
  thumbnail: { width: '100%', height: 120 },
}));
