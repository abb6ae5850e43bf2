import {
  getNextWorkoutId,
  getStageUnit,
  listClearedPrecautions,
  listLiftablePrecautions,
  returnToPreviousStage,
  type PlanState,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useDayProfile } from '../../../hooks/useDayProfile';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { useAppNavigation } from '../../../navigation/routes';
import { updatePlanEnrolment } from '../../../session/exerciseActions';
import { ConfirmingButton } from '../ConfirmingButton';
import { ClearanceCard } from './ClearanceCard';
import { ClearedPrecautionNotice } from './ClearedPrecautionNotice';
import { NextSessionCard } from './NextSessionCard';
import { PlanProgressCard } from './PlanProgressCard';
import { StageList } from './StageList';

export function ActivePlan({ state }: { state: PlanState }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const precautions = listLiftablePrecautions(useDayProfile());
  const saveEnrolment = useLocalWrite(updatePlanEnrolment);
  const { plan, progress } = state;
  const nextWorkoutId = getNextWorkoutId(plan, progress);
  const previousStage = plan.stages[progress.stageIndex - 1];

  return (
    <Screen
      header={<ScreenHeader title={plan.title} />}
      footer={
        nextWorkoutId !== null && (
          <Button
            icon="play"
            label={t('exercise.plan.openNext')}
            onPress={() => navigation.navigate('Workout', { id: nextWorkoutId })}
          />
        )
      }
    >
      <PlanProgressCard state={state} />
      {listClearedPrecautions(plan, progress, precautions).map(precaution => (
        <ClearedPrecautionNotice key={precaution} precaution={precaution} />
      ))}
      <NextSessionCard state={state} />
      <ClearanceCard state={state} />
      <StageList state={state} />
      {previousStage && (
        <ConfirmingButton
          button={{ variant: 'link', icon: 'undo', label: t(`exercise.plan.${getStageUnit(plan)}Back`) }}
          dialog={{
            icon: 'undo',
            title: t('exercise.plan.backTitle', { title: previousStage.title }),
            message: t('exercise.plan.backMessage'),
            confirmLabel: t('exercise.plan.backConfirm'),
          }}
          onConfirm={() => saveEnrolment({ planId: plan.id, ...returnToPreviousStage(progress) })}
        />
      )}
      <ConfirmingButton
        button={{ variant: 'link', icon: 'stop-circle-outline', label: t('exercise.plan.stop') }}
        dialog={{
          icon: 'stop-circle-outline',
          title: t('exercise.plan.stopTitle'),
          message: t('exercise.plan.stopMessage'),
          confirmLabel: t('exercise.plan.stopConfirm'),
        }}
        onConfirm={() => saveEnrolment({ planId: plan.id, isActive: false })}
      />
    </Screen>
  );
}
