import {
  ALLERGY_DIETS,
  DEFAULT_RECIPE_FILTERS,
  EATING_STYLES,
  FOOD_SIDE_EFFECTS,
  includesFilter,
  MEALS,
  THERAPY_PHASES,
  toggleFilter,
  type RecipeFilter,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/Chip';
import { ListCard, ListRow } from '../../../components/ListRow';
import { FilterChips, type FilterSelectionProps } from './FilterChips';

const SWITCHES = [
  { kind: 'suitable', icon: 'shield-check-outline' },
  { kind: 'favourite', icon: 'heart-outline' },
] as const;

const CHIP_GROUPS = [
  { name: 'time', options: [10, 20, 30, 45].map((value): RecipeFilter => ({ kind: 'maxMinutes', value })) },
  {
    name: 'helpsWith',
    options: FOOD_SIDE_EFFECTS.map((value): RecipeFilter => ({ kind: 'helpsWith', value })),
  },
  { name: 'meal', options: MEALS.map((value): RecipeFilter => ({ kind: 'meal', value })) },
  { name: 'diet', options: EATING_STYLES.map((value): RecipeFilter => ({ kind: 'diet', value })) },
  { name: 'allergy', options: ALLERGY_DIETS.map((value): RecipeFilter => ({ kind: 'diet', value })) },
  { name: 'therapy', options: THERAPY_PHASES.map((value): RecipeFilter => ({ kind: 'therapy', value })) },
] as const;

interface RecipeFilterSheetProps extends FilterSelectionProps {
  isVisible: boolean;
  recipeCount: number;
  onClose: () => void;
}

export function RecipeFilterSheet({
  isVisible,
  filters,
  recipeCount,
  onChange,
  onClose,
}: RecipeFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={t('nutrition.filters.title')}
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button label={t('nutrition.filters.show', { count: recipeCount })} onPress={onClose} />}
    >
      <ListCard>
        {SWITCHES.map(({ kind, icon }) => (
          <ListRow
            key={kind}
            icon={icon}
            title={t(`nutrition.filters.${kind}`)}
            description={t(`nutrition.filters.${kind}Description`)}
            isOn={includesFilter(filters, { kind })}
            onPress={() => onChange(toggleFilter(filters, { kind }))}
          />
        ))}
      </ListCard>
      {CHIP_GROUPS.map(({ name, options }) => (
        <ChipGroup key={name} title={t(`nutrition.filters.groups.${name}`)}>
          <FilterChips options={options} filters={filters} onChange={onChange} />
        </ChipGroup>
      ))}
      <Button
        variant="link"
        label={t('nutrition.filters.reset')}
        onPress={() => onChange(DEFAULT_RECIPE_FILTERS)}
      />
    </BottomSheet>
  );
}
