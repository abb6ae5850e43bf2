import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { space } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppNavigation } from '../../navigation/routes';

const FEATURES = [
  { name: 'progress', routeName: 'Progress', icon: 'chart-line' },
  { name: 'wallet', routeName: 'Wallet', icon: 'wallet-outline' },
  { name: 'appointments', routeName: 'Appointments', icon: 'calendar-clock-outline' },
  { name: 'chat', routeName: 'Chat', icon: 'chat-question-outline' },
  { name: 'community', routeName: 'Community', icon: 'account-group-outline' },
  { name: 'library', routeName: 'Library', icon: 'bookshelf' },
] as const;

function FeatureTile({ name, routeName, icon }: (typeof FEATURES)[number]): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cardStyles = useCardStyles();
  const title = t(`${name}.title`);
  const description = t(`${name}.description`);
  return (
    <Touchable
      label={`${title}. ${description}`}
      onPress={() => navigation.navigate(routeName)}
      style={[cardStyles.surface, styles.tile]}
    >
      <Stack row justify="space-between">
        <IconTile icon={icon} />
        <Icon name="chevron-right" color="textSecondary" />
      </Stack>
      <Stack gap="xxs">
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </Stack>
    </Touchable>
  );
}

export function FeatureTiles(): ReactElement {
  const columnCount = useIsLargeText() ? 1 : 2;
  return (
    <Stack>
      {chunk(FEATURES, columnCount).map((features, rowIndex) => (
        <Stack key={rowIndex} row align="stretch">
          {features.map(feature => (
            <FeatureTile key={feature.name} {...feature} />
          ))}
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, gap: space.xs, padding: 12, paddingRight: 4 } });
