import { sortFindings, type SearchText } from '@sorrel/domain';
import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';

import { formatFullDate } from '../../helpers/dateFormats';
import { useTextSearch } from '../../hooks/useTextSearch';
import type { WalletFinding } from '../../storage/findingRepository';

function getSearchText({ title, note, date }: WalletFinding): SearchText {
  return { title, details: `${note} ${formatFullDate(parseISO(date))}` };
}

/** The `findings` that match `query`, in the wallet's order. */
export function useFindingSearch(findings: WalletFinding[], query: string): WalletFinding[] {
  const search = useTextSearch(findings, getSearchText);
  return useMemo(() => sortFindings(search.findMatches(query)), [search, query]);
}
