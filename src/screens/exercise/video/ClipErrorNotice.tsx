import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { MediaFile } from '../../../hooks/useMediaFile';

export function ClipErrorNotice({ clip }: { clip: MediaFile }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!clip.hasFailed) {
    return null;
  }
  return (
    <Notice
      icon={isOnline ? 'video-off-outline' : 'cloud-off-outline'}
      message={t(isOnline ? 'exercise.video.failed' : 'exercise.video.offline')}
    >
      <Button variant="outline" icon="refresh" label={t('common.retry')} onPress={clip.retry} />
    </Notice>
  );
}
