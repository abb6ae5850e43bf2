import { getStageUnit, type PlanStage, type PlanState } from '@sorrel/domain';
import compact from 'lodash/compact';
import countBy from 'lodash/countBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { SectionCard } from '../../../components/SectionCard';
import { Stack } from '../../../components/Stack';
import type { IconName } from '../../../constants/icons';
import { useContent } from '../../../hooks/useContent';

type StageStatus = 'done' | 'current' | 'upcoming';

const STAGE_ICONS: Record<StageStatus, IconName> = {
  done: 'check-circle',
  current: 'play-circle',
  upcoming: 'circle-outline',
};

function getStageStatus({ status, progress }: PlanState, stageIndex: number): StageStatus {
  if (status === 'new' || stageIndex > progress.stageIndex) {
    return 'upcoming';
  }
  return stageIndex === progress.stageIndex ? 'current' : 'done';
}

interface StageRowProps {
  stage: PlanStage;
  /** Such as "Week 2". */
  label: string;
  status: StageStatus;
}

function StageRow({ stage, label, status }: StageRowProps): ReactElement {
  const { t } = useTranslation();
  const workouts = useContent('workouts');
  const isLocked = status === 'upcoming' && stage.clearance !== null;
  const statusText =
    status === 'upcoming'
      ? isLocked && t('exercise.plan.needsClearance')
      : t(`exercise.plan.stageStatus.${status}`);

  return (
    <Stack row accessible role="listitem" align="flex-start">
      <Icon
        name={isLocked ? 'lock-outline' : STAGE_ICONS[status]}
        size={28}
        color={status === 'upcoming' ? 'outline' : 'primary'}
      />
      <Stack fill gap="xs">
        <Stack gap="xxs">
          <AppText variant="captionStrong" color="primary">
            {compact([label, statusText]).join(' · ')}
          </AppText>
          <AppText variant="bodyStrong">{stage.title}</AppText>
          {status === 'upcoming' && <AppText color="textSecondary">{stage.description}</AppText>}
        </Stack>
        <Stack row wrap gap="xs">
          {Object.entries(countBy(stage.workoutIds)).map(([workoutId, count]) => {
            const title = workouts?.find(({ id }) => id === workoutId)?.title;
            return (
              title !== undefined && (
                <Badge key={workoutId} label={t('exercise.plan.workoutRepeats', { title, count })} />
              )
            );
          })}
        </Stack>
      </Stack>
    </Stack>
  );
}

export function StageList({ state }: { state: PlanState }): ReactElement {
  const { t } = useTranslation();
  const unit = getStageUnit(state.plan);
  return (
    <SectionCard title={t(`exercise.plan.${unit}Overview`)}>
      <Stack role="list" gap="md">
        {state.plan.stages.map((stage, index) => (
          <StageRow
            key={index}
            stage={stage}
            label={t(`exercise.plan.${unit}Number`, { number: index + 1 })}
            status={getStageStatus(state, index)}
          />
        ))}
      </Stack>
    </SectionCard>
  );
}
