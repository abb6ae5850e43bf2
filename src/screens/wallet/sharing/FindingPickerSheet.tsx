import { MAX_SHARE_PAGE_COUNT } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { SearchField } from '../../../components/SearchField';
import type { WalletFinding } from '../../../storage/findingRepository';
import { useFindingSearch } from '../useFindingSearch';
import { FindingCheckbox } from './FindingCheckbox';
import type { PageSelection } from './usePageSelection';

/** A sheet does not recycle its rows, so the search reaches the rest of a large wallet. */
const MAX_ROW_COUNT = 30;

interface FindingPickerSheetProps {
  findings: WalletFinding[];
  selection: PageSelection;
  isVisible: boolean;
  onClose: () => void;
}

export function FindingPickerSheet({
  findings,
  selection,
  isVisible,
  onClose,
}: FindingPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useFindingSearch(findings, query);

  const footer = (
    <>
      <AppText aria-live="polite" variant="caption" color="textSecondary" align="center">
        {t('wallet.share.pageCount', { count: selection.pages.length, limit: MAX_SHARE_PAGE_COUNT })}
      </AppText>
      <Button label={t('wallet.link.done')} onPress={onClose} />
    </>
  );
  return (
    <BottomSheet
      title={t('wallet.share.addFindings')}
      isVisible={isVisible}
      onClose={onClose}
      footer={footer}
    >
      <SearchField label={t('wallet.search')} value={query} onChangeText={setQuery} />
      {matches.slice(0, MAX_ROW_COUNT).map(finding => (
        <FindingCheckbox key={finding.id} finding={finding} selection={selection} />
      ))}
      {matches.length === 0 && <AppText color="textSecondary">{t('wallet.noMatches.title')}</AppText>}
      {matches.length > MAX_ROW_COUNT && (
        <AppText color="textSecondary">{t('wallet.share.searchForOlder')}</AppText>
      )}
    </BottomSheet>
  );
}
