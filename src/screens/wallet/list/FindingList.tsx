import { parseISO } from 'date-fns/parseISO';
import groupBy from 'lodash/groupBy';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { FilteredList } from '../../../components/FilteredList';
import { SearchField } from '../../../components/SearchField';
import { SectionHeading } from '../../../components/SectionHeading';
import { Stack } from '../../../components/Stack';
import { SyncNotice } from '../../../components/SyncNotice';
import { space } from '../../../constants/theme';
import { formatMonthAndYear } from '../../../helpers/dateFormats';
import type { WalletFinding } from '../../../storage/findingRepository';
import { useFindingSearch } from '../useFindingSearch';
import { FindingRow } from './FindingRow';
import { WalletSummary } from './WalletSummary';

/** Puts the heading of each month before its findings. */
function insertMonthHeadings(findings: WalletFinding[]): (string | WalletFinding)[] {
  const findingsByMonth = groupBy(findings, finding => formatMonthAndYear(parseISO(finding.date)));
  return Object.entries(findingsByMonth).flatMap(([month, monthFindings]) => [month, ...monthFindings]);
}

export function FindingList({ findings }: { findings: WalletFinding[] }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useFindingSearch(findings, query);
  const rows = useMemo(() => insertMonthHeadings(matches), [matches]);

  return (
    <FilteredList
      data={rows}
      keyExtractor={row => (typeof row === 'string' ? row : row.id)}
      getItemType={row => typeof row}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          {typeof item === 'string' ? <SectionHeading title={item} /> : <FindingRow finding={item} />}
        </View>
      )}
      ListHeaderComponent={
        <Stack style={styles.cell}>
          <WalletSummary findingCount={findings.length} />
          <SyncNotice />
          <SearchField label={t('wallet.search')} value={query} onChangeText={setQuery} />
        </Stack>
      }
      ListEmptyComponent={
        <EmptyState
          icon="file-search-outline"
          title={t('wallet.noMatches.title')}
          message={t('wallet.noMatches.message')}
        />
      }
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingTop: 12, paddingBottom: space.lg },
  cell: { paddingBottom: space.sm },
});
