import type { LibraryTopic } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import type { IconName } from '../../constants/icons';
import { space } from '../../constants/theme';
import { useAppNavigation } from '../../navigation/routes';

const TOPIC_ICONS: Record<LibraryTopic, IconName> = {
  diagnosis: 'clipboard-text-outline',
  therapies: 'iv-bag',
  aftercare: 'sprout',
  body: 'human',
  feelings: 'head-heart-outline',
  daily_life: 'home-heart',
  metastatic: 'hand-heart-outline',
  movement: 'walk',
  plate: 'silverware-fork-knife',
  eating_in_therapy: 'bowl-mix-outline',
  eating_with_side_effects: 'tea-outline',
  diets: 'carrot',
  supplements: 'bottle-tonic-outline',
};

export function TopicTile({ topic, itemCount }: { topic: LibraryTopic; itemCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cardStyles = useCardStyles();
  const title = t(`article.topics.${topic}`);
  const countText = t('library.itemCount', { count: itemCount });
  return (
    <Touchable
      label={`${title}. ${countText}`}
      onPress={() => navigation.push('Library', { topic })}
      style={[cardStyles.surface, styles.tile]}
    >
      <Stack row justify="space-between">
        <IconTile icon={TOPIC_ICONS[topic]} />
        <AppText variant="caption" color="textSecondary">
          {countText}
        </AppText>
      </Stack>
      <AppText variant="bodyStrong">{title}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, gap: space.xs, padding: 12 } });
