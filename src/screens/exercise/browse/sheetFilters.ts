import { DEFAULT_ROUTINE_FILTERS, type RoutineFilters } from '@sorrel/domain';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';

/** The category and the symptom are set by the chips on the tab, not in the filter sheet. */
export const SHEET_DEFAULTS = omit(DEFAULT_ROUTINE_FILTERS, 'category', 'symptom');

/** The number of the sheet's filters that differ from their default. */
export function countSheetFilters(filters: RoutineFilters): number {
  const names = Object.keys(SHEET_DEFAULTS) as (keyof typeof SHEET_DEFAULTS)[];
  return names.filter(name => !isEqual(filters[name], SHEET_DEFAULTS[name])).length;
}
