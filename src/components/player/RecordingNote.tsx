import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import type { Playback } from './usePlayback';

/** Discloses the synthetic voice, and says when the recording is available offline. */
export function RecordingNote({ playback }: { playback: Playback }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {t('player.syntheticVoice')}
      {playback.file.uri !== undefined && ` ${t('player.savedOffline')}`}
    </AppText>
  );
}
