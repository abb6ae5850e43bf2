import { toJpegDataUri } from '@sorrel/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { ModalFrame } from '../../../components/ModalFrame';
import { Touchable } from '../../../components/Touchable';
import { radius, space } from '../../../constants/theme';
import { createUseStyles } from '../../../hooks/useTheme';
import { ZoomViewer } from './ZoomViewer';

/** The whole photo. Pressing it opens the zoom viewer. */
export function PhotoPreview({ imageData, height }: { imageData: string; height: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  // A stable source keeps each keystroke in a form from copying 700 KB.
  const source = useMemo(() => ({ uri: toJpegDataUri(imageData) }), [imageData]);
  return (
    <>
      <Touchable label={t('wallet.viewer.open')} onPress={() => setIsViewerOpen(true)} style={styles.frame}>
        <Image aria-hidden source={source} resizeMode="contain" style={{ height }} />
        <View style={styles.badge}>
          <Badge icon="magnify-plus-outline" label={t('wallet.viewer.badge')} />
        </View>
      </Touchable>
      <ModalFrame
        label={t('wallet.viewer.title')}
        isVisible={isViewerOpen}
        justify="center"
        onClose={() => setIsViewerOpen(false)}
      >
        <ZoomViewer source={source} onClose={() => setIsViewerOpen(false)} />
      </ModalFrame>
    </>
  );
}

const useStyles = createUseStyles(colors => ({
  frame: { padding: space.sm, borderRadius: radius.hero, backgroundColor: colors.summary },
  badge: { position: 'absolute', right: space.sm, bottom: space.sm },
}));
