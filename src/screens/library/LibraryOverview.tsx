import { listRecommendedItems, ORDERED_LIBRARY_TOPICS, type LibraryItem } from '@sorrel/domain';
import countBy from 'lodash/countBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard, ListRow } from '../../components/ListRow';
import { PictureCard } from '../../components/PictureCard';
import { SectionHeading } from '../../components/SectionHeading';
import { Stack } from '../../components/Stack';
import { space } from '../../constants/theme';
import { useProfile } from '../../hooks/useAccount';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppNavigation } from '../../navigation/routes';
import { getArticleIcon } from '../article/articleIcons';
import { TopicTile } from './TopicTile';

const RECOMMENDATION_COUNT = 2;
const CELL_PADDING = space.sm / 2;

function CardGrid({ children }: { children: ReactElement[] }): ReactElement {
  const width = useIsLargeText() ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {children.map(card => (
        <View key={card.key} style={[styles.cell, { width }]}>
          {card}
        </View>
      ))}
    </View>
  );
}

export function LibraryOverview({ items }: { items: readonly LibraryItem[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const recommendedItems = listRecommendedItems(items, useProfile()).slice(0, RECOMMENDATION_COUNT);
  const itemCountsByTopic = countBy(items, item => item.topic);
  return (
    <Stack>
      {recommendedItems.length > 0 && <SectionHeading title={t('library.recommended')} />}
      <CardGrid>
        {recommendedItems.map(item => (
          <PictureCard
            key={item.id}
            title={item.title}
            caption={`${t(`library.formats.${item.format}`)} · ${t(`article.topics.${item.topic}`)}`}
            minutes={item.minutes}
            imageUrl={item.imageUrl}
            placeholderIcon={getArticleIcon(item)}
            isPlayable={item.format !== 'text'}
            onPress={() => navigation.navigate('Article', { id: item.id })}
          />
        ))}
      </CardGrid>
      <SectionHeading title={t('library.topics')} />
      <CardGrid>
        {ORDERED_LIBRARY_TOPICS.flatMap(topic => {
          const itemCount = itemCountsByTopic[topic];
          return itemCount ? [<TopicTile key={topic} topic={topic} itemCount={itemCount} />] : [];
        })}
      </CardGrid>
      <SectionHeading title={t('library.reading.title')} />
      <ListCard>
        <ListRow
          icon="web"
          title={t('library.reading.open')}
          description={t('library.reading.publishers')}
          onPress={() => navigation.navigate('MoreReading')}
        />
      </ListCard>
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
