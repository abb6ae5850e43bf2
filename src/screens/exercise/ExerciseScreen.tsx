import { DEFAULT_ROUTINE_FILTERS, type RoutineFilters } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ContentPending } from '../../components/ContentPending';
import { IconButton } from '../../components/IconButton';
import { PictureGrid } from '../../components/PictureGrid';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Segments } from '../../components/Segments';
import { Stack } from '../../components/Stack';
import { TabHeader } from '../../components/TabHeader';
import { useAppNavigation } from '../../navigation/routes';
import { CategoryChips } from './browse/CategoryChips';
import { NoMatches } from './browse/NoMatches';
import { PersonalOverview } from './browse/PersonalOverview';
import { RoutineCard } from './browse/RoutineCard';
import { RoutineFilterButton } from './browse/RoutineFilterButton';
import { countSheetFilters, SHEET_DEFAULTS } from './browse/sheetFilters';
import { useRoutineSearch } from './browse/useRoutineSearch';
import { PlanList } from './plan/PlanList';

const SECTIONS = ['exercise', 'workout', 'plan'] as const;
type Section = (typeof SECTIONS)[number];

export function ExerciseScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [section, setSection] = useState<Section>('exercise');
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(DEFAULT_ROUTINE_FILTERS);
  const kind = section === 'workout' ? 'workout' : 'exercise';
  const result = useRoutineSearch(kind, query, filters);
  const routines = result && section !== 'plan' ? result.routines : [];
  const results = t(`exercise.${kind}Count`, { count: routines.length });

  function updateFilters(change: Partial<RoutineFilters>): void {
    setFilters({ ...filters, ...change });
  }

  function selectSection(nextSection: Section): void {
    setSection(nextSection);
    // Exercises and workouts have different time options.
    updateFilters({ maxMinutes: null });
  }

  function resetSearch(): void {
    setQuery('');
    setFilters(DEFAULT_ROUTINE_FILTERS);
  }

  const listHeader = (
    <>
      {/* Hidden during a search, so that the first results fit above the keyboard. */}
      {(query === '' || section === 'plan') && <PersonalOverview onShowPlans={() => setSection('plan')} />}
      <Segments
        label={t('exercise.sections.label')}
        options={SECTIONS.map(value => ({ value, label: t(`exercise.sections.${value}`) }))}
        selectedValue={section}
        onSelect={selectSection}
      />
      {result && section !== 'plan' && (
        <>
          <SearchField
            label={t(`exercise.search.${kind}`)}
            value={query}
            onChangeText={setQuery}
            accessory={
              <RoutineFilterButton
                kind={kind}
                filters={filters}
                resultCount={routines.length}
                onChange={updateFilters}
              />
            }
          />
          <CategoryChips filters={filters} symptoms={result.symptoms} onChange={updateFilters} />
          {routines.length > 0 && (
            <Stack row wrap gap="none" justify="space-between">
              <AppText aria-live="polite" variant="label" color="textSecondary">
                {filters.isSuitableOnly ? t('exercise.search.suitableOnly', { results }) : results}
              </AppText>
              {countSheetFilters(filters) > 0 && (
                <Button
                  variant="link"
                  label={t('exercise.filters.clear')}
                  onPress={() => updateFilters(SHEET_DEFAULTS)}
                />
              )}
            </Stack>
          )}
        </>
      )}
    </>
  );
  const emptyState = result ? (
    <NoMatches
      hiddenCount={result.hiddenCount}
      onShowHidden={() => updateFilters({ isSuitableOnly: false })}
      onReset={resetSearch}
    />
  ) : (
    <ContentPending />
  );

  return (
    <Screen
      hasOwnScrolling
      header={
        <TabHeader
          overline={t('exercise.overline')}
          title={t('vocabulary.areas.exercise')}
          action={
            <IconButton
              icon="book-open-page-variant-outline"
              label={t('exercise.knowledge.open')}
              onPress={() => navigation.navigate('ExerciseKnowledge')}
            />
          }
        />
      }
    >
      {/* Plans take the place of the cards, so that the header stays mounted across sections. */}
      <PictureGrid
        items={routines}
        header={listHeader}
        emptyState={section === 'plan' ? <PlanList /> : emptyState}
        renderCard={routine => <RoutineCard routine={routine} />}
      />
    </Screen>
  );
}
