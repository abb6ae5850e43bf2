import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, space } from '../constants/theme';
import { createUseStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Stack } from './Stack';

export function NumberedList({ items }: { items: readonly string[] }): ReactElement {
  const styles = useStyles();
  return (
    <Stack role="list">
      {items.map((item, index) => (
        <Stack key={index} row accessible role="listitem" align="flex-start">
          <View style={styles.number}>
            <AppText variant="captionStrong" color="primary">
              {index + 1}
            </AppText>
          </View>
          <AppText fill>{item}</AppText>
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = createUseStyles(colors => ({
  number: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.leafSurface,
  },
}));
