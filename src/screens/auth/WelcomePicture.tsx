import type { ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import welcomePicture from '../../assets/images/welcome.png';
import { lightColors, space } from '../../constants/theme';
import { BAND_SLOPE_HEIGHT } from './BrandBand';

const IMAGE_ASPECT_RATIO = 1170 / 1000;
const IMAGE_FLOOR_HEIGHT = '26.5%';
/** In a lower window, the picture would push the Continue button off the screen. */
const MIN_WINDOW_HEIGHT = 600;

/** Shows the whole image, and continues its wall and floor colours to the edges of the window. */
export function WelcomePicture(): ReactElement | null {
  const { width, height } = useWindowDimensions();
  if (height < MIN_WINDOW_HEIGHT) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.wall, { width }]}>
      <View style={[styles.scene, { maxHeight: width / IMAGE_ASPECT_RATIO }]}>
        <View style={styles.floor} />
        <Image source={welcomePicture} resizeMode="contain" style={styles.image} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wall: {
    flexGrow: 2,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    marginTop: -BAND_SLOPE_HEIGHT - space.sm,
    marginBottom: space.xs,
    backgroundColor: lightColors.background,
  },
  scene: { flexGrow: 1, minHeight: 160 },
  floor: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: IMAGE_FLOOR_HEIGHT,
    backgroundColor: lightColors.leafSurface,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
});
