import { FOOD_SIDE_EFFECTS, includesFilter, type RecipeFilter } from '@sorrel/domain';
import type { ReactElement } from 'react';

import { ChipRow } from '../../../components/Chip';
import { useProfile } from '../../../hooks/useAccount';
import { FilterChips, type FilterSelectionProps } from './FilterChips';

/** The most used filters and the user's own side effects, preceded by any other filter that is active. */
export function QuickFilters({ filters, onChange }: FilterSelectionProps): ReactElement {
  const { sideEffects } = useProfile();
  const ownSideEffects = FOOD_SIDE_EFFECTS.filter(sideEffect => sideEffects.includes(sideEffect));
  const shortcuts: RecipeFilter[] = [
    { kind: 'maxMinutes', value: 20 },
    ...ownSideEffects.map((value): RecipeFilter => ({ kind: 'helpsWith', value })),
    { kind: 'favourite' },
    { kind: 'diet', value: 'vegetarian' },
    { kind: 'meal', value: 'breakfast' },
    { kind: 'meal', value: 'soup' },
    { kind: 'meal', value: 'main' },
    { kind: 'meal', value: 'snack' },
  ];
  const otherActiveFilters = filters.filter(
    filter => filter.kind !== 'suitable' && !includesFilter(shortcuts, filter),
  );
  return (
    <ChipRow>
      <FilterChips
        options={[{ kind: 'suitable' }, ...otherActiveFilters, ...shortcuts]}
        filters={filters}
        onChange={onChange}
      />
    </ChipRow>
  );
}
