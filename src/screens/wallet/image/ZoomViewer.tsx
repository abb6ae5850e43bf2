import type { ImageSize } from '@sorrel/domain';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View, type ImageURISource } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Stack } from '../../../components/Stack';
import { MAX_HEADER_FONT_SCALE, space } from '../../../constants/theme';
import { createUseStyles } from '../../../hooks/useTheme';

const MAX_SCALE = 8;
const ZOOM_FACTOR = 2;
/** The fraction of the viewport that one press of an arrow moves by. */
const PAN_FRACTION = 0.6;

const PAN_DIRECTIONS = [
  { name: 'left', horizontal: 1, vertical: 0 },
  { name: 'up', horizontal: 0, vertical: 1 },
  { name: 'down', horizontal: 0, vertical: -1 },
  { name: 'right', horizontal: -1, vertical: 0 },
] as const;

/** Pinch, double tap and drag, with a button for each for users who have one hand or numb fingertips. */
export function ZoomViewer({
  source,
  onClose,
}: {
  source: ImageURISource;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [viewportSize, setViewportSize] = useState<ImageSize>();

  function zoomBy(factor: number): void {
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  }

  function panBy(horizontal: number, vertical: number): void {
    if (!zoomRef.current) {
      return;
    }
    const { scale, translateX, translateY, containerSize } = zoomRef.current.getState();
    zoomRef.current.setTransformState({
      scale,
      translateX: translateX + horizontal * containerSize.width * PAN_FRACTION,
      translateY: translateY + vertical * containerSize.height * PAN_FRACTION,
    });
  }

  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    // A modal is a separate native root on Android, so it needs its own gesture root.
    <GestureHandlerRootView style={[styles.viewer, safeAreaPadding]}>
      <Stack row style={styles.bar}>
        <AppText role="heading" variant="subheading" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} fill>
          {t('wallet.viewer.title')}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Stack>
      <View
        testID="zoom-viewport"
        style={styles.viewport}
        onLayout={({ nativeEvent: { layout } }) =>
          setViewportSize({ width: layout.width, height: layout.height })
        }
      >
        {viewportSize && (
          <ResumableZoom ref={zoomRef} maxScale={MAX_SCALE}>
            {/* `resizeMethod="none"` stops Android from downsampling the small print to the view's size. */}
            <Image
              accessible
              aria-label={t('wallet.viewer.imageLabel')}
              source={source}
              resizeMode="contain"
              resizeMethod="none"
              style={viewportSize}
            />
          </ResumableZoom>
        )}
      </View>
      <Stack row wrap gap="xs" justify="center" style={styles.bar}>
        <IconButton
          variant="tinted"
          icon="magnify-minus-outline"
          label={t('wallet.viewer.zoomOut')}
          onPress={() => zoomBy(1 / ZOOM_FACTOR)}
        />
        <IconButton
          variant="tinted"
          icon="magnify-plus-outline"
          label={t('wallet.viewer.zoomIn')}
          onPress={() => zoomBy(ZOOM_FACTOR)}
        />
        <Stack row gap="xs">
          {PAN_DIRECTIONS.map(({ name, horizontal, vertical }) => (
            <IconButton
              key={name}
              icon={`arrow-${name}`}
              label={t(`wallet.viewer.${name}`)}
              onPress={() => panBy(horizontal, vertical)}
            />
          ))}
        </Stack>
      </Stack>
    </GestureHandlerRootView>
  );
}

const useStyles = createUseStyles(colors => ({
  viewer: { flex: 1, width: '100%', backgroundColor: colors.background },
  bar: { paddingHorizontal: space.md, paddingVertical: space.sm },
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.summary },
}));
