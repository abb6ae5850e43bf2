import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { radius, space, textVariants } from '../constants/theme';
import { createUseStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Stack } from './Stack';

export function NumberedList({ items }: { items: readonly string[] }): ReactElement {
  const styles = useStyles();
  const numberSize = textVariants.captionStrong.lineHeight * useWindowDimensions().fontScale + space.xs;
  return (
    <Stack role="list">
      {items.map((item, index) => (
        <Stack key={index} row accessible role="listitem" align="flex-start">
          <View style={[styles.number, { minWidth: numberSize, minHeight: numberSize }]}>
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
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.leafSurface,
  },
}));
