import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { WalletFinding } from '../../storage/findingRepository';

export function UploadBadge({ status }: { status: WalletFinding['uploadStatus'] }): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'uploaded') {
    return null;
  }
  return (
    <Badge
      icon={status === 'waiting' ? 'cloud-upload-outline' : 'cloud-alert-outline'}
      label={t(`wallet.uploadStatus.${status}`)}
    />
  );
}
