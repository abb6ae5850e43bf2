import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createUseStyles } from '../../hooks/useTheme';

/** The diamond that marks a treatment day. Decorative: the text beside it names the treatment. */
export function TreatmentMarker({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.marker, style]} />;
}

const useStyles = createUseStyles(colors => ({
  marker: {
    width: 8,
    height: 8,
    borderWidth: 1,
    borderColor: colors.caution,
    backgroundColor: colors.highlight,
    transform: [{ rotate: '45deg' }],
  },
}));
