import { getDoseLevel, INITIAL_PLAN_PROGRESS, type PlanProgress, type PlanState } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Stack } from '../../../components/Stack';
import { useDayProfile } from '../../../hooks/useDayProfile';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { updatePlanEnrolment } from '../../../session/exerciseActions';
import { ConfirmingButton } from '../ConfirmingButton';
import { LevelNotice } from '../LevelNotice';
import { PosterMosaic } from '../PosterMosaic';
import { StartButton } from '../StartButton';
import { PlanProgressCard } from './PlanProgressCard';
import { formatPlanLength } from './planTexts';
import { StageList } from './StageList';
import { usePlanRoutine } from './usePlanRoutine';

interface InactivePlanProps {
  state: PlanState;
  status: Exclude<PlanState['status'], 'active'>;
}

export function InactivePlan({ state, status }: InactivePlanProps): ReactElement {
  const { t } = useTranslation();
  const routine = usePlanRoutine(state);
  const saveEnrolment = useLocalWrite(updatePlanEnrolment);
  const { plan, progress } = state;
  const warning = plan.level > getDoseLevel(useDayProfile()) ? 'level' : null;

  function startPlan(startProgress: PlanProgress): void {
    saveEnrolment({ planId: plan.id, isActive: true, ...startProgress });
  }

  return (
    <Screen
      header={<ScreenHeader title={plan.title} />}
      footer={
        <Stack row wrap>
          {status === 'stopped' && (
            <ConfirmingButton
              button={{ fill: true, variant: 'secondary', label: t('exercise.start.restart') }}
              dialog={{
                icon: 'restart',
                title: t('exercise.plan.restartTitle'),
                message: t('exercise.plan.restartMessage'),
                confirmLabel: t('exercise.plan.restartConfirm'),
              }}
              onConfirm={() => startPlan(INITIAL_PLAN_PROGRESS)}
            />
          )}
          <StartButton
            label={t(`exercise.plan.start.${status}`)}
            warning={warning}
            onStart={() => startPlan(status === 'stopped' ? progress : INITIAL_PLAN_PROGRESS)}
          />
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
