import { findScriptSegmentIndex, type MindSession } from '@sorrel/domain';
import { secondsInMinute } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CompletionButton } from '../../../components/CompletionButton';
import { FavouriteButton } from '../../../components/FavouriteButton';
import { AudioOutput } from '../../../components/player/AudioOutput';
import { PlaybackControls } from '../../../components/player/PlaybackControls';
import { usePlayback } from '../../../components/player/usePlayback';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Segments } from '../../../components/Segments';
import { space } from '../../../constants/theme';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { completeTimedContent } from '../../../session/goalActions';
import { ListeningView } from './ListeningView';
import { TranscriptView } from './TranscriptView';

const VIEWS = ['listen', 'transcript'] as const;

export function SessionPlayer({ session }: { session: MindSession }): ReactElement {
  const { t } = useTranslation();
  const { id, title, minutes, script, audioUrl, durationSec } = session;
  const playback = usePlayback(id, audioUrl, durationSec ?? minutes * secondsInMinute);
  const saveCompletion = useLocalWrite(completeTimedContent);
  const [selectedView, setSelectedView] = useState<(typeof VIEWS)[number]>('listen');
  const { isUnavailable, positionSec } = playback;
  const segmentIndex = findScriptSegmentIndex(script, positionSec);
  const completionButton = <CompletionButton area="mind" item={session} label={t('mind.session.complete')} />;

  function handleEnd(): void {
    saveCompletion({ area: 'mind', contentId: id, minutes });
    setSelectedView('listen');
  }

  return (
    <Screen
      hasOwnScrolling
      header={<ScreenHeader title={title} action={<FavouriteButton contentId={id} />} />}
      footer={isUnavailable ? completionButton : <PlaybackControls playback={playback} />}
    >
      <AudioOutput playback={playback} onEnd={handleEnd} />
      {!isUnavailable && (
        <View style={styles.segments}>
          <Segments
            label={t('mind.session.views.label')}
            options={VIEWS.map(value => ({ value, label: t(`mind.session.views.${value}`) }))}
            selectedValue={selectedView}
            onSelect={setSelectedView}
          />
        </View>
      )}
      {isUnavailable || selectedView === 'transcript' ? (
        <TranscriptView
          script={script}
          playback={playback}
          activeIndex={isUnavailable ? -1 : segmentIndex}
          footer={!isUnavailable && completionButton}
        />
      ) : (
        <ListeningView session={session} playback={playback} spokenText={script[segmentIndex]?.text} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ segments: { paddingHorizontal: space.md, paddingVertical: space.xs } });
