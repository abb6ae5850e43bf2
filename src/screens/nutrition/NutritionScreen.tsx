import { DEFAULT_RECIPE_FILTERS } from '@sorrel/domain';
import isEqual from 'lodash/isEqual';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ContentPending } from '../../components/ContentPending';
import { IconButton } from '../../components/IconButton';
import { PictureGrid } from '../../components/PictureGrid';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Stack } from '../../components/Stack';
import { TabHeader } from '../../components/TabHeader';
import { useDayProfile } from '../../hooks/useDayProfile';
import { ShoppingListButton } from '../shopping/ShoppingListButton';
import { NoRecipesFound } from './list/NoRecipesFound';
import { QuickFilters } from './list/QuickFilters';
import { RecipeFilterSheet } from './list/RecipeFilterSheet';
import { useRecipeResults } from './list/useRecipeResults';
import { RecipeCard } from './RecipeCard';
import { ConceptCard } from './topics/ConceptCard';

export function NutritionScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useDayProfile();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(DEFAULT_RECIPE_FILTERS);
  const [isFilterSheetVisible, setIsFilterSheetVisible] = useState(false);
  // Not `useDeferredValue`: FlashList mutates its layout state during render and crashes in a concurrent one.
  const trimmedQuery = query.trim();
  const results = useRecipeResults(trimmedQuery, filters);

  function openFilterSheet(): void {
    Keyboard.dismiss();
    setIsFilterSheetVisible(true);
  }

  const listHeader = (
    <>
      {/* Hidden during a search, so that the first results fit above the keyboard. */}
      {trimmedQuery === '' && <ConceptCard />}
      <SearchField
        label={t('nutrition.search')}
        value={query}
        onChangeText={setQuery}
        accessory={
          <IconButton
            variant="plain"
            icon="tune-variant"
            label={t('nutrition.filters.title')}
            onPress={openFilterSheet}
          />
        }
      />
      <QuickFilters filters={filters} onChange={setFilters} />
      {results && (
        <Stack row wrap gap="none" justify="space-between">
          <AppText aria-live="polite" variant="label" color="textSecondary">
            {t('nutrition.recipeCount', { count: results.recipes.length })}
          </AppText>
          {!isEqual(filters, DEFAULT_RECIPE_FILTERS) && (
            <Button
              variant="link"
              label={t('nutrition.filters.reset')}
              onPress={() => setFilters(DEFAULT_RECIPE_FILTERS)}
            />
          )}
        </Stack>
      )}
    </>
  );

  return (
    <Screen
      hasOwnScrolling
      header={
        <TabHeader
          overline={t('nutrition.overline')}
          title={t('vocabulary.areas.nutrition')}
          action={<ShoppingListButton />}
        />
      }
    >
      <PictureGrid
        items={results?.recipes ?? []}
        header={listHeader}
        renderCard={recipe => <RecipeCard recipe={recipe} profile={profile} />}
        emptyState={
          results ? (
            <NoRecipesFound
              query={trimmedQuery}
              filters={filters}
              relaxations={results.relaxations}
              onChangeFilters={setFilters}
              onClearQuery={() => setQuery('')}
            />
          ) : (
            <ContentPending />
          )
        }
      />
      <RecipeFilterSheet
        isVisible={isFilterSheetVisible}
        filters={filters}
        recipeCount={results?.recipes.length ?? 0}
        onChange={setFilters}
        onClose={() => setIsFilterSheetVisible(false)}
      />
    </Screen>
  );
}
