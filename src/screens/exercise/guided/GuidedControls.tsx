import { seekToSegment, type TimelineSegment } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Stack } from '../../../components/Stack';
import type { GuidedTimer } from './useGuidedTimer';

export function GuidedControls({
  timeline,
  timer,
}: {
  timeline: readonly TimelineSegment[];
  timer: GuidedTimer;
}): ReactElement {
  const { t } = useTranslation();
  const { progress, isRunning } = timer;
  const icon = isRunning ? 'pause' : 'play';

  function moveBySegments(segmentCount: number): void {
    timer.setProgress(seekToSegment(timeline, progress, progress.segmentIndex + segmentCount));
  }

  return (
    <Stack row align="stretch">
      <IconButton
        variant="tinted"
        icon="skip-previous"
        label={t('exercise.guided.previous')}
        onPress={() => moveBySegments(-1)}
      />
      <Button
        fill
        icon={icon}
        label={t(isRunning ? 'exercise.guided.pause' : 'exercise.guided.resume')}
        onPress={timer.togglePause}
      />
      <IconButton
        variant="tinted"
        icon="skip-next"
        label={t('exercise.guided.skip')}
        onPress={() => moveBySegments(1)}
      />
    </Stack>
  );
}
