import { buildTimeline } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Stack';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { deleteCheckpoint } from '../../../session/guidedSessionActions';
import { PosterThumbnail } from '../PosterRow';
import { useRoutine } from '../useRoutine';
import { GuidedStartButton } from './GuidedStartButton';
import { SessionProgress } from './SessionProgress';
import { useCheckpoint, useIsResumable } from './useCheckpoint';

/** Offers to resume the interrupted session. Renders nothing when there is none. */
export function ResumeCard(): ReactElement | null {
  const { t } = useTranslation();
  const checkpoint = useCheckpoint();
  const routine = useRoutine(checkpoint?.source.kind ?? 'exercise', checkpoint?.source.id ?? null);
  const isResumable = useIsResumable(routine);
  const discardSession = useLocalWrite(deleteCheckpoint);
  if (!checkpoint || !routine || !isResumable) {
    return null;
  }
  return (
    <Card>
      <Stack row>
        <PosterThumbnail posterUrl={routine.posterUrl} />
        <Stack fill gap="xxs">
          <AppText variant="caption" color="textSecondary">
            {t('exercise.guided.interrupted')}
          </AppText>
          <AppText variant="subheading">{routine.title}</AppText>
        </Stack>
      </Stack>
      <SessionProgress
        routine={routine}
        timeline={buildTimeline(routine.items)}
        progress={checkpoint.progress}
      />
      <Stack row wrap>
        <Button
          fill
          variant="secondary"
          label={t('exercise.guided.discard')}
          onPress={() => discardSession()}
        />
        <GuidedStartButton routine={routine} completionId={checkpoint.source.completionId} />
      </Stack>
    </Card>
  );
}
