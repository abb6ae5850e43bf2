import type { Finding } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { RequestPending } from '../../../components/RequestPending';
import { Skeleton } from '../../../components/Skeleton';
import { useFindingImage } from '../useFindings';
import { PhotoPreview } from './PhotoPreview';

const PHOTO_HEIGHT = 300;

export function FindingPhoto({ finding }: { finding: Finding }): ReactElement {
  const { t } = useTranslation();
  const image = useFindingImage(finding.id);
  if (image.data !== undefined) {
    return <PhotoPreview imageData={image.data} height={PHOTO_HEIGHT} />;
  }
  return image.isError ? (
    <Card>
      <RequestPending query={image} offlineMessage={t('wallet.detail.imageOffline')} />
    </Card>
  ) : (
    <Skeleton count={1} height={PHOTO_HEIGHT} />
  );
}
