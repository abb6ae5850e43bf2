import { isPlaybackActive } from '@sorrel/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NativePlayer } from './NativePlayer';
import type { Playback } from './usePlayback';

/** Plays the audio of `playback`, also with the screen locked. It draws nothing. */
export function AudioOutput({
  playback,
  onEnd,
}: {
  playback: Playback;
  onEnd?: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  // Anyone can read the lock screen, and a title such as "In the infusion chair" would reveal the diagnosis.
  const metadata = useMemo(() => ({ title: t('player.lockScreenTitle'), artist: t('common.appName') }), [t]);
  const { uri } = playback.file;
  if (uri === undefined || !isPlaybackActive(playback)) {
    return null;
  }
  return (
    <View aria-hidden style={styles.hidden}>
      <NativePlayer
        playback={playback}
        uri={uri}
        metadata={metadata}
        playInBackground
        playWhenInactive
        showNotificationControls
        preventsDisplaySleepDuringVideoPlayback={false}
        onEnd={onEnd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' },
});
