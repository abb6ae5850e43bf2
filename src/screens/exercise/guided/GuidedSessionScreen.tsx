import { buildTimeline, roundToMinutes, type GuidedProgress, type Routine } from '@sorrel/domain';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ContentItemLoader } from '../../../components/ContentItemLoader';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { useAppNavigation, type AppScreenProps } from '../../../navigation/routes';
import { saveCheckpoint, type GuidedSource } from '../../../session/guidedSessionActions';
import { PendingScreen } from '../PendingScreen';
import { useRoutine } from '../useRoutine';
import { useRoutineDownload } from '../video/useRoutineDownload';
import { GuidedPlayer } from './GuidedPlayer';
import { GuidedSummary } from './GuidedSummary';
import { SkippedSummary } from './SkippedSummary';
import { useCheckpoint, useIsResumable } from './useCheckpoint';
import { useGuidedTimer } from './useGuidedTimer';
import { useStopReason } from './useStopReason';

interface GuidedSessionProps {
  source: GuidedSource;
  initialRoutine: Routine;
  resumedProgress: GuidedProgress | null;
}

function GuidedSession({ source, initialRoutine, resumedProgress }: GuidedSessionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // Feedback or a sync can change the doses, but the timeline of a running session must stay fixed.
  const [routine] = useState(initialRoutine);
  const timeline = useMemo(() => buildTimeline(routine.items), [routine]);
  const stopReason = useStopReason(routine);
  const timer = useGuidedTimer(timeline, resumedProgress, stopReason !== null);
  const { progress } = timer;
  const segment = timeline[progress.segmentIndex];
  const item = segment && routine.items[segment.itemIndex];

  const { startDownload } = useRoutineDownload(routine);
  useEffect(() => startDownload(), [startDownload]);

  const writeCheckpoint = useLocalWrite(saveCheckpoint);
  const handleSegmentStart = useEffectEvent(() => writeCheckpoint({ source, routine, progress }));
  useEffect(() => {
    if (segment) {
      handleSegmentStart();
    }
  }, [segment]);

  if (segment && stopReason) {
    return (
      <Screen
        header={<ScreenHeader title={routine.title} />}
        footer={<Button label={t('common.close')} onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          icon="pause-circle-outline"
          title={t(`exercise.start.${stopReason}Title`)}
          message={t(`exercise.start.${stopReason}Message`)}
        />
      </Screen>
    );
  }
  if (segment && item) {
    return <GuidedPlayer routine={routine} timeline={timeline} timer={timer} segment={segment} item={item} />;
  }
  const exercises = progress.performedItemIndexes.flatMap(index => routine.items[index]?.exercise ?? []);
  return (
    <Screen
      header={<ScreenHeader title={routine.title} />}
      footer={<Button label={t('exercise.finish.done')} onPress={() => navigation.goBack()} />}
    >
      {exercises.length > 0 ? (
        <GuidedSummary
          source={source}
          exercises={exercises}
          minutes={roundToMinutes(progress.activeSeconds)}
        />
      ) : (
        <SkippedSummary />
      )}
    </Screen>
  );
}

export function GuidedSessionScreen({
  route: { params: source },
}: AppScreenProps<'GuidedSession'>): ReactElement {
  const { t } = useTranslation();
  const routine = useRoutine(source.kind, source.id);
  const checkpoint = useCheckpoint();
  const isResumable = useIsResumable(routine);
  const title = t('exercise.guided.title');
  return (
    <ContentItemLoader
      type={source.kind === 'workout' ? 'workouts' : 'exercises'}
      id={source.id}
      fallbackTitle={title}
    >
      {() =>
        routine && checkpoint !== undefined ? (
          <GuidedSession
            source={source}
            initialRoutine={routine}
            resumedProgress={checkpoint && isResumable ? checkpoint.progress : null}
          />
        ) : (
          <PendingScreen title={title} />
        )
      }
    </ContentItemLoader>
  );
}
