import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '../constants/icons';
import { useMediaUri } from '../hooks/useMediaUri';
import { createUseStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { MeadowBackdrop } from './MeadowBackdrop';

interface ContentImageProps {
  imageUrl: string | null;
  /** Shown until the picture is on the device, and when there is none. */
  placeholderIcon: IconName;
  style?: StyleProp<ViewStyle>;
  /** Overlays, such as a badge. */
  children?: ReactNode;
}

/** A decorative picture from the content. Once shown, it is also available offline. */
export function ContentImage({
  imageUrl,
  placeholderIcon,
  style,
  children,
}: ContentImageProps): ReactElement {
  const styles = useStyles();
  const { uri } = useMediaUri(imageUrl);
  return (
    <View style={[styles.frame, style]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.picture]}>
        {imageUrl === null && <MeadowBackdrop />}
        <Icon name={placeholderIcon} size={36} color={imageUrl === null ? 'primary' : 'leaf'} />
        {uri !== undefined && (
          <Image key={uri} source={{ uri }} resizeMode="cover" style={StyleSheet.absoluteFill} />
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  frame: { overflow: 'hidden', backgroundColor: colors.leafSurface },
  picture: { alignItems: 'center', justifyContent: 'center' },
}));
