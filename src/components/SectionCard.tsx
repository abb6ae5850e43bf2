import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radius } from '../constants/theme';
import { createUseStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Stack } from './Stack';

interface SectionCardProps {
  title: string;
  /** A control beside the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function SectionCard({ title, accessory, children }: SectionCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <Stack row wrap justify="space-between">
        <Stack row style={styles.title}>
          <View style={styles.bar} />
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
        </Stack>
        {accessory}
      </Stack>
      {children}
    </Card>
  );
}

const useStyles = createUseStyles(colors => ({
  title: { flexShrink: 1 },
  bar: {
    width: 5,
    alignSelf: 'stretch',
    marginVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.leaf,
  },
}));
