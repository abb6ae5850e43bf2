import {
  getRemainingSeconds,
  INITIAL_GUIDED_PROGRESS,
  roundToMinutes,
  type GuidedProgress,
  type Routine,
  type TimelineSegment,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Meter } from '../../../components/Meter';
import { Stack } from '../../../components/Stack';
import { MAX_HEADER_FONT_SCALE, space } from '../../../constants/theme';

interface SessionProgressProps {
  routine: Routine;
  timeline: readonly TimelineSegment[];
  progress: GuidedProgress;
}

export function SessionProgress({ routine, timeline, progress }: SessionProgressProps): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = getRemainingSeconds(timeline, progress);
  const itemNumber = (timeline[progress.segmentIndex]?.itemIndex ?? 0) + 1;
  return (
    <Stack gap="xs">
      <Meter fraction={1 - remainingSeconds / getRemainingSeconds(timeline, INITIAL_GUIDED_PROGRESS)} />
      <Stack row wrap gap="none" style={{ columnGap: space.sm }} justify="space-between">
        {routine.kind === 'workout' && (
          <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {t('exercise.guided.itemPosition', { number: itemNumber, total: routine.items.length })}
          </AppText>
        )}
        <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {t('exercise.guided.minutesLeft', { count: roundToMinutes(remainingSeconds) })}
        </AppText>
      </Stack>
    </Stack>
  );
}
