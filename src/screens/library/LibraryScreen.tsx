import {
  filterLibraryItems,
  getLibrarySearchText,
  LIBRARY_FORMATS,
  type LibraryFilters,
} from '@sorrel/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { ContentPending } from '../../components/ContentPending';
import { EmptyState } from '../../components/EmptyState';
import { FilteredList } from '../../components/FilteredList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { Stack } from '../../components/Stack';
import { space } from '../../constants/theme';
import { useContent } from '../../hooks/useContent';
import { useFavouriteIds } from '../../hooks/useFavourites';
import { useTextSearch } from '../../hooks/useTextSearch';
import type { AppScreenProps } from '../../navigation/routes';
import { ArticleRow } from '../article/ArticleRow';
import { LibraryOverview } from './LibraryOverview';
import { TopicReadingLinks } from './ReadingLinks';

/** Without a `topic` parameter it shows the overview until the user searches or filters. */
export function LibraryScreen({ route }: AppScreenProps<'Library'>): ReactElement {
  const { t } = useTranslation();
  const topic = route.params?.topic ?? null;
  const items = useContent('library');
  const favouriteIds = useFavouriteIds();
  const search = useTextSearch(items, getLibrarySearchText);
  const [query, setQuery] = useState('');
  const [format, setFormat] = useState<LibraryFilters['format']>(null);
  const [isFavouritesOnly, setIsFavouritesOnly] = useState(false);
  const isFiltered = query.trim() !== '' || format !== null || isFavouritesOnly;
  const isOverview = topic === null && !isFiltered;
  const matches = useMemo(
    () =>
      items && !isOverview
        ? filterLibraryItems(items, { query, topic, format, isFavouritesOnly }, search, favouriteIds)
        : [],
    [items, isOverview, query, topic, format, isFavouritesOnly, search, favouriteIds],
  );

  function resetFilters(): void {
    setQuery('');
    setFormat(null);
    setIsFavouritesOnly(false);
  }

  function renderEmptyList(): ReactElement {
    if (!items) {
      return <ContentPending />;
    }
    if (isOverview) {
      return <LibraryOverview items={items} />;
    }
    return (
      <EmptyState
        icon={isFavouritesOnly ? 'heart-outline' : 'magnify'}
        title={t('library.empty.title')}
        message={t(isFavouritesOnly ? 'library.empty.favourites' : 'library.empty.message')}
      >
        {isFiltered && <Button variant="secondary" label={t('library.empty.reset')} onPress={resetFilters} />}
      </EmptyState>
    );
  }

  const listHeader = (
    <Stack style={styles.row}>
      <SearchField
        label={t(topic ? 'library.searchTopic' : 'library.search')}
        value={query}
        onChangeText={setQuery}
      />
      <ChipRow>
        {LIBRARY_FORMATS.map(value => (
          <Chip
            key={value}
            label={t(`library.formats.${value}`)}
            isSelected={value === format}
            onPress={() => setFormat(value === format ? null : value)}
          />
        ))}
        <Chip
          label={t('library.favourites')}
          isSelected={isFavouritesOnly}
          onPress={() => setIsFavouritesOnly(!isFavouritesOnly)}
        />
      </ChipRow>
      {matches.length > 0 && (
        <AppText aria-live="polite" variant="label" color="textSecondary">
          {t('library.itemCount', { count: matches.length })}
        </AppText>
      )}
    </Stack>
  );

  return (
    <Screen
      hasOwnScrolling
      header={<ScreenHeader title={topic ? t(`article.topics.${topic}`) : t('library.title')} />}
    >
      <FilteredList
        data={matches}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ArticleRow article={item} />
          </View>
        )}
        ListHeaderComponent={listHeader}
        // The overview replaces the rows, so that the search field stays mounted and keeps its focus.
        ListEmptyComponent={renderEmptyList()}
        footer={topic && !isFiltered ? <TopicReadingLinks topic={topic} /> : null}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.xl * 2 },
  row: { paddingBottom: space.sm },
});
