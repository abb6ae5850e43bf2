import { confirmClearance, type PlanState } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { SectionCard } from '../../../components/SectionCard';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { updatePlanEnrolment } from '../../../session/exerciseActions';
import { ConfirmingButton } from '../ConfirmingButton';

/** Renders nothing unless the next stage requires clearance. */
export function ClearanceCard({ state: { plan, progress } }: { state: PlanState }): ReactElement | null {
  const { t } = useTranslation();
  const saveEnrolment = useLocalWrite(updatePlanEnrolment);
  const nextStage = plan.stages[progress.stageIndex + 1];
  if (!nextStage?.clearance) {
    return null;
  }
  return (
    <SectionCard title={t('exercise.clearance.title')}>
      <AppText>{nextStage.clearance.question}</AppText>
      <AppText variant="caption" color="textSecondary">
        {t('exercise.clearance.hint')}
      </AppText>
      <ConfirmingButton
        button={{ variant: 'secondary', icon: 'check', label: t('exercise.clearance.answer') }}
        dialog={{
          icon: 'doctor',
          title: t('exercise.clearance.confirmTitle', { title: nextStage.title }),
          message: nextStage.clearance.question,
          confirmLabel: t('exercise.clearance.confirm'),
          cancelLabel: t('exercise.clearance.cancel'),
        }}
        onConfirm={() => saveEnrolment({ planId: plan.id, ...confirmClearance(plan, progress) })}
      />
    </SectionCard>
  );
}
