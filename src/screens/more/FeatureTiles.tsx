import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListCard, ListRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import type { IconName } from '../../constants/icons';
import { space } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useAppNavigation } from '../../navigation/routes';

const FEATURES = [
  { name: 'progress', routeName: 'Progress', icon: 'chart-line' },
  { name: 'wallet', routeName: 'Wallet', icon: 'wallet-outline' },
  { name: 'appointments', routeName: 'Appointments', icon: 'calendar-clock-outline' },
  { name: 'chat', routeName: 'Chat', icon: 'chat-question-outline' },
  { name: 'community', routeName: 'Community', icon: 'account-group-outline' },
  { name: 'library', routeName: 'Library', icon: 'bookshelf' },
] as const;

const COLUMN_COUNT = 2;

interface FeatureTileProps {
  icon: IconName;
  title: string;
  description: string;
  onPress: () => void;
}

function FeatureTile({ icon, title, description, onPress }: FeatureTileProps): ReactElement {
  const cardStyles = useCardStyles();
  return (
    <Touchable label={`${title}. ${description}`} onPress={onPress} style={[cardStyles.surface, styles.tile]}>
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
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  const features = FEATURES.map(({ name, routeName, icon }) => ({
    icon,
    title: t(`${name}.title`),
    description: t(`${name}.description`),
    onPress: () => navigation.navigate(routeName),
  }));

  if (isNarrow) {
    return (
      <ListCard>
        {features.map(feature => (
          <ListRow key={feature.title} {...feature} />
        ))}
      </ListCard>
    );
  }
  return (
    <Stack>
      {chunk(features, COLUMN_COUNT).map((rowFeatures, rowIndex) => (
        <Stack key={rowIndex} row align="stretch">
          {rowFeatures.map(feature => (
            <FeatureTile key={feature.title} {...feature} />
          ))}
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, gap: space.xs, padding: 12, paddingRight: space.sm } });
