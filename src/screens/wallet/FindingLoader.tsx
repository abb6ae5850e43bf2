import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemLoader } from '../../components/ItemLoader';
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
  return (
    <ItemLoader
      items={findings}
      id={id}
      fallbackTitle={t('wallet.detail.title')}
      missingState={{
        icon: 'file-remove-outline',
        title: t('wallet.missing.title'),
        message: t('wallet.missing.message'),
      }}
    >
      {children}
    </ItemLoader>
  );
}
