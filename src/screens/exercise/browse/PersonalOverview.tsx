import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { SummaryPill } from '../../../components/SummaryCard';
import { useAppNavigation } from '../../../navigation/routes';
import { HurtExercisesRow } from '../feedback/HurtExercisesRow';
import { ResumeCard } from '../guided/ResumeCard';
import { NextSessionCard } from '../plan/NextSessionCard';
import { usePlanStates } from '../plan/usePlanStates';
import { usePersonalCatalogue } from '../usePersonalCatalogue';
import { useRestReason } from '../useRestReason';
import { WeekCard } from '../WeekCard';

/** The top of the tab: this week, an interrupted session, the next plan sessions and what hurt. */
export function PersonalOverview({ onShowPlans }: { onShowPlans: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalogue = usePersonalCatalogue();
  const restReason = useRestReason();
  const activeStates = usePlanStates()?.filter(state => state.status === 'active') ?? [];

  function openPlans(): void {
    const [state] = activeStates;
    if (state && activeStates.length === 1) {
      navigation.navigate('ExercisePlan', { id: state.plan.id });
    } else {
      onShowPlans();
    }
  }

  return (
    <>
      {restReason && (
        <Notice
          tone="caution"
          title={t(`exercise.start.${restReason}Title`)}
          message={t(`exercise.start.${restReason}Message`)}
        />
      )}
      <WeekCard
        action={
          <SummaryPill
            label={t('exercise.week.myPlan', { count: activeStates.length })}
            onPress={openPlans}
          />
        }
      />
      <ResumeCard />
      {activeStates.map(state => (
        <NextSessionCard key={state.plan.id} state={state} />
      ))}
      {catalogue && <HurtExercisesRow catalogue={catalogue} />}
    </>
  );
}
