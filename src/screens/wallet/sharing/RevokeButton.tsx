import type { Share } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ConfirmationDialog } from '../../../components/ConfirmationDialog';
import { useShowToast } from '../../../context/appContexts';
import { useRevokeShare } from './useShares';

export function RevokeButton({ share }: { share: Share }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const revocation = useRevokeShare();
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog(): void {
    revocation.reset();
    setIsConfirming(true);
  }

  function handleRevoked(): void {
    setIsConfirming(false);
    showToast(t('wallet.links.revoked'));
  }

  return (
    <>
      <Button
        fill
        variant="urgentOutline"
        icon="link-variant-off"
        label={t('wallet.links.revoke')}
        onPress={openDialog}
      />
      <ConfirmationDialog
        isDestructive
        isVisible={isConfirming}
        icon="link-variant-off"
        title={t('wallet.links.revokeTitle')}
        message={t('wallet.links.revokeMessage', { recipientLabel: share.recipientLabel })}
        confirmLabel={t('wallet.links.revokeConfirm')}
        isBusy={revocation.isPending}
        error={revocation.error}
        onConfirm={() => revocation.mutate(share.id, { onSuccess: handleRevoked })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
