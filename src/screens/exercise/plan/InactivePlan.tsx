import { getDoseLevel, INITIAL_PLAN_PROGRESS, type PlanProgress, type PlanState } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Stack } from '../../../components/Stack';
import { useProfile } from '../../../hooks/useAccount';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { updatePlanEnrolment } from '../../../session/exerciseActions';
import { LevelNotice } from '../LevelNotice';
import { PosterMosaic } from '../PosterMosaic';
import { StartButton } from '../StartButton';
import { PlanProgressCard } from './PlanProgressCard';
import { formatPlanLength } from './planTexts';
import { StageList } from './StageList';
import { usePlanRoutine } from './usePlanRoutine';

/** A plan that is new, stopped or finished. */
export function InactivePlan({ state }: { state: PlanState }): ReactElement {
  const { t } = useTranslation();
  const routine = usePlanRoutine(state);
  const saveEnrolment = useLocalWrite(updatePlanEnrolment);
  const { plan, progress, status } = state;
  const warning = plan.level > getDoseLevel(useProfile()) ? 'level' : null;

  function startPlan(startProgress: PlanProgress): void {
    saveEnrolment({ planId: plan.id, isActive: true, ...startProgress });
  }

  return (
    <Screen
      header={<ScreenHeader title={plan.title} />}
      footer={
        <Stack row wrap>
          <StartButton
            variant={status === 'stopped' ? 'secondary' : 'primary'}
            label={t(status === 'new' ? 'exercise.plan.start' : 'exercise.start.restart')}
            warning={warning}
            onStart={() => startPlan(INITIAL_PLAN_PROGRESS)}
          />
          {status === 'stopped' && (
            <StartButton
              label={t('exercise.start.resume')}
              warning={warning}
              onStart={() => startPlan(progress)}
            />
          )}
        </Stack>
      }
    >
      {warning && <LevelNotice />}
      {status === 'new' ? routine && <PosterMosaic routine={routine} /> : <PlanProgressCard state={state} />}
      <Stack row wrap gap="xs">
        <Badge icon="calendar-blank-outline" label={formatPlanLength(plan, t)} />
        <Badge label={t('exercise.level', { level: plan.level })} />
      </Stack>
      <AppText>{plan.introduction}</AppText>
      <StageList state={state} />
    </Screen>
  );
}
