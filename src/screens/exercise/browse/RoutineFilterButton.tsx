import { EQUIPMENT, FITNESS_LEVELS, POSITIONS, type Routine, type RoutineFilters } from '@sorrel/domain';
import compact from 'lodash/compact';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { ListCard, ListRow } from '../../../components/ListRow';
import { Stack } from '../../../components/Stack';
import { countSheetFilters, SHEET_DEFAULTS } from './sheetFilters';

const MAX_MINUTES_OPTIONS: Record<Routine['kind'], number[]> = {
  exercise: [2, 3, 5],
  workout: [5, 10, 15, 20],
};
const EQUIPMENT_OPTIONS = ['none', ...EQUIPMENT] as const;

interface FilterGroupProps<Value> {
  title: string;
  options: readonly Value[];
  selectedValues: readonly Value[];
  getLabel: (value: Value) => string;
  onToggle: (value: Value) => void;
}

function FilterGroup<Value extends string | number>({
  title,
  options,
  selectedValues,
  getLabel,
  onToggle,
}: FilterGroupProps<Value>): ReactElement {
  return (
    <ChipGroup title={title}>
      {options.map(value => (
        <Chip
          key={value}
          label={getLabel(value)}
          isSelected={selectedValues.includes(value)}
          onPress={() => onToggle(value)}
        />
      ))}
    </ChipGroup>
  );
}

interface RoutineFilterButtonProps {
  kind: Routine['kind'];
  filters: RoutineFilters;
  resultCount: number;
  onChange: (change: Partial<RoutineFilters>) => void;
}

/** Opens the filter sheet. Changes apply at once, so that its button can show `resultCount`. */
export function RoutineFilterButton({
  kind,
  filters,
  resultCount,
  onChange,
}: RoutineFilterButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const activeCount = countSheetFilters(filters);
  const results = t(`exercise.${kind}Count`, { count: resultCount });

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <IconButton
        variant="plain"
        icon={activeCount > 0 ? 'filter-check' : 'tune-variant'}
        label={t('exercise.filters.open', { count: activeCount })}
        onPress={openSheet}
      />
      <BottomSheet
        title={t('exercise.filters.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        footer={
          <Stack row wrap>
            {activeCount > 0 && (
              <Button
                fill
                variant="secondary"
                label={t('exercise.filters.clear')}
                onPress={() => onChange(SHEET_DEFAULTS)}
              />
            )}
            <Button
              fill
              label={t('exercise.filters.show', { results })}
              onPress={() => setIsSheetVisible(false)}
            />
          </Stack>
        }
      >
        <ListCard>
          <ListRow
            icon="shield-check-outline"
            title={t('exercise.filters.suitableOnly')}
            description={t('exercise.filters.suitableOnlyDescription')}
            isOn={filters.isSuitableOnly}
            onPress={() => onChange({ isSuitableOnly: !filters.isSuitableOnly })}
          />
          <ListRow
            icon="heart-outline"
            title={t('exercise.filters.favouritesOnly')}
            isOn={filters.isFavouritesOnly}
            onPress={() => onChange({ isFavouritesOnly: !filters.isFavouritesOnly })}
          />
        </ListCard>
        <FilterGroup
          title={t('exercise.filters.level')}
          options={FITNESS_LEVELS}
          selectedValues={filters.levels}
          getLabel={level => t('exercise.level', { level })}
          onToggle={level => onChange({ levels: xor(filters.levels, [level]) })}
        />
        <FilterGroup
          title={t('exercise.filters.position')}
          options={POSITIONS}
          selectedValues={filters.positions}
          getLabel={position => t(`exercise.positions.${position}`)}
          onToggle={position => onChange({ positions: xor(filters.positions, [position]) })}
        />
        <FilterGroup
          title={t('exercise.filters.time')}
          options={MAX_MINUTES_OPTIONS[kind]}
          selectedValues={compact([filters.maxMinutes])}
          getLabel={count => t('exercise.filters.maxMinutes', { count })}
          onToggle={minutes => onChange({ maxMinutes: minutes === filters.maxMinutes ? null : minutes })}
        />
        <FilterGroup
          title={t('exercise.filters.equipment')}
          options={EQUIPMENT_OPTIONS}
          selectedValues={filters.equipment}
          getLabel={name => t(`exercise.equipment.${name}`)}
          onToggle={name => onChange({ equipment: xor(filters.equipment, [name]) })}
        />
      </BottomSheet>
    </>
  );
}
