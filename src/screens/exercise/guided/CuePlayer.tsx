import { getCueUrl, type SpokenCue } from '@sorrel/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Video from 'react-native-video';

import { useMediaUri } from '../../../hooks/useMediaUri';
import { usePreferences } from '../../../hooks/usePreferences';

/** Speaks `cue` once per mount. A cue that fails is dropped, because the screen shows the same instruction. */
export function CuePlayer({
  cue,
  isPaused = false,
}: {
  cue: SpokenCue;
  isPaused?: boolean;
}): ReactElement | null {
  const isEnabled = usePreferences()?.spokenCues;
  const { uri } = useMediaUri(getCueUrl(cue));
  const source = useMemo(() => ({ uri }), [uri]);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'ended'>('loading');
  if (!isEnabled || uri === undefined || status === 'ended') {
    return null;
  }
  return (
    <View aria-hidden style={styles.player}>
      <Video
        source={source}
        paused={isPaused || status === 'loading'}
        // Cues play over the user's own music, and the screen has its own mute button.
        disableFocus
        mixWithOthers="mix"
        ignoreSilentSwitch="ignore"
        onLoad={() => setStatus('loaded')}
        onEnd={() => setStatus('ended')}
        onError={() => setStatus('ended')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  player: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' },
});
