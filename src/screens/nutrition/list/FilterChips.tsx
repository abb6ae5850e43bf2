import { includesFilter, toggleFilter, type RecipeFilter } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { getFilterLabel } from './getFilterLabel';

export interface FilterSelectionProps {
  filters: readonly RecipeFilter[];
  onChange: (filters: readonly RecipeFilter[]) => void;
}

export function FilterChips({
  options,
  filters,
  onChange,
}: FilterSelectionProps & { options: readonly RecipeFilter[] }): ReactElement[] {
  const { t } = useTranslation();
  return options.map(option => {
    const label = getFilterLabel(option, t);
    return (
      <Chip
        key={label}
        label={label}
        isSelected={includesFilter(filters, option)}
        onPress={() => onChange(toggleFilter(filters, option))}
      />
    );
  });
}
