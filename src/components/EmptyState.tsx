import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { IconName } from '../constants/icons';
import { LEAF_PATH } from '../constants/sprig';
import { space } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Stack } from './Stack';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The next step, usually one button. */
  children?: ReactNode;
}

/** The picture, explanation and next step of an empty, offline or failed screen. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const colors = useColors();
  return (
    <Stack style={styles.state}>
      <View aria-hidden style={styles.picture}>
        <Svg viewBox="0 0 160 128" style={StyleSheet.absoluteFill}>
          <Circle cx={80} cy={64} r={58} fill={colors.leafSurface} />
          <Circle cx={80} cy={64} r={40} fill={colors.card} />
          <G transform="translate(128 44) rotate(40) scale(0.6)">
            <Path d={LEAF_PATH} fill={colors.leaf} />
          </G>
          <G transform="translate(30 98) rotate(-70) scale(0.45)">
            <Path d={LEAF_PATH} fill={colors.tealBorder} />
          </G>
        </Svg>
        <View>
          <Icon name={icon} size={42} />
        </View>
      </View>
      <AppText role="heading" variant="subheading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {children && (
        <Stack align="center" style={styles.actions}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    paddingVertical: space.lg,
    paddingHorizontal: space.xs,
  },
  actions: { marginTop: space.xs },
  picture: { width: 160, height: 128, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
