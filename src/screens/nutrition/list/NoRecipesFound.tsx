import { includesFilter, type FilterRelaxation, type RecipeFilter } from '@sorrel/domain';
import type { TFunction } from 'i18next';
import difference from 'lodash/difference';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useFavouriteIds } from '../../../hooks/useFavourites';
import { getFilterLabel } from './getFilterLabel';

const MAX_RELAXATION_COUNT = 3;

const CAUSE_ICONS = {
  catalogue: 'silverware-fork-knife',
  query: 'magnify',
  favourite: 'heart-outline',
  unsuitable: 'shield-alert-outline',
  filter: 'filter-outline',
} as const;

interface NoRecipesFoundProps {
  query: string;
  filters: readonly RecipeFilter[];
  relaxations: readonly FilterRelaxation[];
  onChangeFilters: (filters: RecipeFilter[]) => void;
  onClearQuery: () => void;
}

function findCause(
  { query, filters, relaxations }: NoRecipesFoundProps,
  hasFavourites: boolean,
): keyof typeof CAUSE_ICONS {
  const [bestRelaxation] = relaxations;
  if (!bestRelaxation) {
    return query === '' ? 'catalogue' : 'query';
  }
  if (includesFilter(bestRelaxation.removedFilters, { kind: 'suitable' })) {
    return 'unsuitable';
  }
  return includesFilter(filters, { kind: 'favourite' }) && !hasFavourites ? 'favourite' : 'filter';
}

function describeRelaxation({ removedFilters, recipeCount }: FilterRelaxation, t: TFunction): string {
  const recipes = t('nutrition.recipeCount', { count: recipeCount });
  if (removedFilters.length === 1 || removedFilters.every(({ kind }) => kind === 'meal')) {
    const filter = removedFilters.map(removed => getFilterLabel(removed, t)).join(', ');
    return t('nutrition.empty.liftOne', { filter, recipes });
  }
  const removesSuitability = includesFilter(removedFilters, { kind: 'suitable' });
  return t(removesSuitability ? 'nutrition.empty.liftAll' : 'nutrition.empty.liftPreferences', { recipes });
}

/** Names the cause of an empty result and offers the filters whose removal yields recipes. */
export function NoRecipesFound(props: NoRecipesFoundProps): ReactElement {
  const { query, filters, relaxations, onChangeFilters, onClearQuery } = props;
  const { t } = useTranslation();
  const cause = findCause(props, useFavouriteIds().size > 0);
  return (
    <EmptyState
      icon={CAUSE_ICONS[cause]}
      title={t(`nutrition.empty.${cause}Title`, { query })}
      message={t(`nutrition.empty.${cause}Message`)}
    >
      {relaxations.slice(0, MAX_RELAXATION_COUNT).map(relaxation => {
        const label = describeRelaxation(relaxation, t);
        return (
          <Button
            key={label}
            variant="secondary"
            label={label}
            onPress={() => onChangeFilters(difference(filters, relaxation.removedFilters))}
          />
        );
      })}
      {cause === 'query' && (
        <Button variant="secondary" label={t('common.clearSearch')} onPress={onClearQuery} />
      )}
    </EmptyState>
  );
}
