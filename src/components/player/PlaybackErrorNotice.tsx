import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserSession } from '../../context/appContexts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../Button';
import { Notice } from '../Notice';
import type { Playback } from './usePlayback';

export function PlaybackErrorNotice({ playback }: { playback: Playback }): ReactElement | null {
  const { t } = useTranslation();
  const { sync } = useUserSession();
  const isOnline = useIsOnline();
  if (!playback.isUnavailable) {
    return null;
  }
  // Without a failed file, the content has no media URL, and only a content update can supply one.
  const retryLoading = playback.file.hasFailed ? playback.file.retry : () => void sync.requestSync();
  return (
    <Notice
      icon={isOnline ? 'volume-off' : 'cloud-off-outline'}
      message={t(isOnline ? 'player.failed' : 'player.offline')}
    >
      <Button variant="outline" icon="refresh" label={t('common.retry')} onPress={retryLoading} />
    </Notice>
  );
}
