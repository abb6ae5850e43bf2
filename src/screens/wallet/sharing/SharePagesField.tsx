import { isSameLetter, MAX_SHARE_PAGE_COUNT } from '@sorrel/domain';
import partition from 'lodash/partition';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import type { WalletFinding } from '../../../storage/findingRepository';
import { FindingSummary } from '../FindingSummary';
import { FindingCheckbox } from './FindingCheckbox';
import { FindingPickerSheet } from './FindingPickerSheet';
import type { PageSelection } from './usePageSelection';

interface SharePagesFieldProps {
  finding: WalletFinding;
  findings: WalletFinding[];
  selection: PageSelection;
}

/** Shows every page of the link, and offers the other pages of `finding`'s letter without selecting them. */
export function SharePagesField({ finding, findings, selection }: SharePagesFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const otherFindings = useMemo(() => findings.filter(({ id }) => id !== finding.id), [findings, finding.id]);
  const formatPageSuffix = (pageNumber: number): string => t('wallet.form.pageSuffix', { pageNumber });
  const [letterPages, unrelatedFindings] = partition(otherFindings, other =>
    isSameLetter(finding, other, formatPageSuffix),
  );
  const addedFindings = unrelatedFindings.filter(other => selection.pages.includes(other));

  function renderCheckbox(other: WalletFinding): ReactElement {
    return <FindingCheckbox key={other.id} finding={other} selection={selection} />;
  }

  return (
    <Stack>
      <Card>
        <FindingSummary finding={finding} />
      </Card>
      {letterPages.length > 0 && (
        <AppText variant="label">{t('wallet.share.letterPages', { count: letterPages.length })}</AppText>
      )}
      {letterPages.map(renderCheckbox)}
      {addedFindings.length > 0 && <AppText variant="label">{t('wallet.share.addedFindings')}</AppText>}
      {addedFindings.map(renderCheckbox)}
      {selection.isFull && <Notice message={t('wallet.share.full', { limit: MAX_SHARE_PAGE_COUNT })} />}
      {!selection.isFull && unrelatedFindings.length > 0 && (
        <Button
          variant="secondary"
          icon="file-plus-outline"
          label={t('wallet.share.addFindings')}
          onPress={() => setIsPickerVisible(true)}
        />
      )}
      <FindingPickerSheet
        findings={otherFindings}
        selection={selection}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      />
    </Stack>
  );
}
