import {
  getDueCue,
  INITIAL_GUIDED_PROGRESS,
  isBeforeFirstSet,
  skipItem,
  type DosedExercise,
  type Routine,
  type TimelineSegment,
} from '@sorrel/domain';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Stack } from '../../../components/Stack';
import { useDevice } from '../../../context/appContexts';
import { useAppNavigation } from '../../../navigation/routes';
import { useReportPain } from '../feedback/useReportPain';
import { CuePlayer } from './CuePlayer';
import { CueToggle } from './CueToggle';
import { GuidedControls } from './GuidedControls';
import { GuidedItem } from './GuidedItem';
import { SessionProgress } from './SessionProgress';
import type { GuidedTimer } from './useGuidedTimer';

interface GuidedPlayerProps {
  routine: Routine;
  timeline: readonly TimelineSegment[];
  timer: GuidedTimer;
  segment: TimelineSegment;
  item: DosedExercise;
}

export function GuidedPlayer({ routine, timeline, timer, segment, item }: GuidedPlayerProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const navigation = useAppNavigation();
  const reportPain = useReportPain();
  const { progress } = timer;
  const cue = getDueCue(segment, item.dose.sets, progress.elapsedSeconds);

  useEffect(() => device.keepScreenAwake(), [device]);

  function stopForPain(): void {
    // Between exercises, `item` has not begun, so the cause can be any exercise so far.
    const suspectedItems = isBeforeFirstSet(segment) ? routine.items.slice(0, segment.itemIndex + 1) : [item];
    navigation.goBack();
    reportPain(suspectedItems.map(({ exercise }) => exercise.id));
  }

  return (
    <>
      <Screen
        header={
          <ScreenHeader
            title={routine.kind === 'workout' ? routine.title : t('exercise.guided.title')}
            action={<CueToggle />}
          />
        }
        footer={<GuidedControls timeline={timeline} timer={timer} />}
      >
        <SessionProgress routine={routine} timeline={timeline} progress={progress} />
        <GuidedItem
          key={segment.itemIndex}
          item={item}
          nextItem={routine.items[segment.itemIndex + 1]}
          segment={segment}
          timer={timer}
        >
          <Stack row wrap gap="none" justify="space-around">
            <Button variant="link" icon="bandage" label={t('exercise.guided.hurts')} onPress={stopForPain} />
            {routine.kind === 'workout' && (
              <Button
                variant="link"
                icon="debug-step-over"
                label={t('exercise.guided.skipItem')}
                onPress={() => timer.setProgress(skipItem(timeline, progress))}
              />
            )}
            {!timer.isRunning && (
              <Button
                variant="link"
                icon="restart"
                label={t('exercise.start.restart')}
                onPress={() => timer.setProgress(INITIAL_GUIDED_PROGRESS)}
              />
            )}
          </Stack>
        </GuidedItem>
      </Screen>
      <CuePlayer key={`${progress.segmentIndex}:${cue}`} cue={cue} isPaused={!timer.isRunning} />
    </>
  );
}
