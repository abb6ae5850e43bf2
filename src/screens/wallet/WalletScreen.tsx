import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RequestPending } from '../../components/RequestPending';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SyncNotice } from '../../components/SyncNotice';
import type { AppScreenProps } from '../../navigation/routes';
import { FindingList } from './list/FindingList';
import { useFindings, useFirstWalletPull } from './useFindings';

export function WalletScreen({ navigation }: AppScreenProps<'Wallet'>): ReactElement {
  const { t } = useTranslation();
  const findings = useFindings();
  const firstPull = useFirstWalletPull();
  const header = <ScreenHeader title={t('wallet.title')} />;
  const footer = (
    <Button
      icon="camera-plus-outline"
      label={t('wallet.add')}
      onPress={() => navigation.navigate('NewFinding')}
    />
  );

  if (findings && findings.length > 0) {
    return (
      <Screen hasOwnScrolling header={header} footer={footer}>
        <FindingList findings={findings} />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={footer}>
      {findings && firstPull.isSuccess ? (
        <EmptyState
          icon="file-document-multiple-outline"
          title={t('wallet.empty.title')}
          message={t('wallet.empty.message')}
        />
      ) : (
        <RequestPending query={firstPull} offlineMessage={t('sync.firstDownload')} />
      )}
      <SyncNotice />
    </Screen>
  );
}
