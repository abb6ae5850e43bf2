import {
  getDueCue,
  INITIAL_GUIDED_PROGRESS,
  isBeforeFirstSet,
  skipItem,
  type DosedExercise,
  type Routine,
  type TimelineSegment,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Stack } from '../../../components/Stack';
import { useKeepScreenAwake } from '../../../hooks/useKeepScreenAwake';
import { useAppNavigation } from '../../../navigation/routes';
import { ExerciseInstructions } from '../detail/ExerciseInstructions';
import { useReportPain } from '../feedback/useReportPain';
import { CuePlayer } from './CuePlayer';
import { CueToggle } from './CueToggle';
import { GuidedControls } from './GuidedControls';
import { GuidedItem } from './GuidedItem';
import { NextItemCard } from './NextItemCard';
import { SessionProgress } from './SessionProgress';
import type { GuidedTimer } from './useGuidedTimer';

/** In a shorter window, the title moves into the header so that the clip and the counter fit unscrolled. */
const MIN_HEIGHT_FOR_LARGE_TITLE = 740;

interface GuidedPlayerProps {
  routine: Routine;
  timeline: readonly TimelineSegment[];
  timer: GuidedTimer;
  segment: TimelineSegment;
  item: DosedExercise;
}

export function GuidedPlayer({ routine, timeline, timer, segment, item }: GuidedPlayerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reportPain = useReportPain();
  const { progress } = timer;
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_LARGE_TITLE;
  const { exercise } = item;
  const isUpcoming = isBeforeFirstSet(segment);
  const nextItem = isUpcoming ? undefined : routine.items[segment.itemIndex + 1];
  const routineTitle = routine.kind === 'workout' ? routine.title : t('exercise.guided.title');
  const itemTitle =
    isUpcoming && segment.kind === 'rest'
      ? t('exercise.guided.upcoming', { title: exercise.title })
      : exercise.title;
  const cue = getDueCue(segment, item.dose.sets, progress.elapsedSeconds);

  useKeepScreenAwake();

  function stopForPain(): void {
    // Between exercises, `item` has not begun, so the cause can be any exercise so far.
    const suspectedItems = isUpcoming ? routine.items.slice(0, segment.itemIndex + 1) : [item];
    navigation.goBack();
    reportPain(suspectedItems.map(suspectedItem => suspectedItem.exercise.id));
  }

  const progressRow = (
    <Stack row>
      <Stack fill>
        <SessionProgress routine={routine} timeline={timeline} progress={progress} />
      </Stack>
      <Button variant="link" icon="bandage" label={t('exercise.guided.hurts')} onPress={stopForPain} />
    </Stack>
  );

  return (
    <Screen
      // Resets the clip and the scroll offset for each exercise.
      key={segment.itemIndex}
      header={<ScreenHeader title={isCompact ? itemTitle : routineTitle} action={<CueToggle />} />}
      footer={<GuidedControls timeline={timeline} timer={timer} />}
    >
      {!isCompact && (
        <Stack gap="none">
          {progressRow}
          <AppText role="heading" variant="title" align="center">
            {itemTitle}
          </AppText>
        </Stack>
      )}
      <GuidedItem item={item} segment={segment} timer={timer} isCompact={isCompact}>
        {isCompact && progressRow}
      </GuidedItem>
      {nextItem && <NextItemCard item={nextItem} />}
      <Notice tone="caution" message={exercise.safetyNote} />
      <Stack row wrap gap="none" justify="space-around">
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
      <ExerciseInstructions exercise={exercise} />
      <CuePlayer key={`${progress.segmentIndex}:${cue}`} cue={cue} isPaused={!timer.isRunning} />
    </Screen>
  );
}
