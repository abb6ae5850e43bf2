import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { GoBackButton } from '../../components/GoBackButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import type { WalletFinding } from '../../storage/findingRepository';
import { useFindings } from './useFindings';

interface FindingLoaderProps {
  id: string;
  children: (finding: WalletFinding, allFindings: WalletFinding[]) => ReactElement;
}

/** Renders the loading screen, the screen for a deleted finding, or `children`. */
export function FindingLoader({ id, children }: FindingLoaderProps): ReactElement {
  const { t } = useTranslation();
  const findings = useFindings();
  const finding = findings?.find(candidate => candidate.id === id);

  if (findings && finding) {
    return children(finding, findings);
  }
  return (
    <Screen header={<ScreenHeader title={t('wallet.detail.title')} />}>
      {findings ? (
        <EmptyState
          icon="file-remove-outline"
          title={t('wallet.missing.title')}
          message={t('wallet.missing.message')}
        >
          <GoBackButton />
        </EmptyState>
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
