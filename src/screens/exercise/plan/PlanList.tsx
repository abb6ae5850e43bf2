import { getCompletedFraction, getDoseLevel, orderPlanStates, type PlanState } from '@sorrel/domain';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useCardStyles } from '../../../components/Card';
import { ContentPending } from '../../../components/ContentPending';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { Meter } from '../../../components/Meter';
import { Stack } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { space } from '../../../constants/theme';
import { useDayProfile } from '../../../hooks/useDayProfile';
import { useAppNavigation } from '../../../navigation/routes';
import { PosterThumbnail } from '../PosterRow';
import { formatPlanLength, formatPlanStatus } from './planTexts';
import { usePlanRoutine } from './usePlanRoutine';
import { usePlanStates } from './usePlanStates';

function PlanCard({ state }: { state: PlanState }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cardStyles = useCardStyles();
  const routine = usePlanRoutine(state);
  const { plan, progress } = state;
  const isAboveLevel = plan.level > getDoseLevel(useDayProfile());
  const caption = compact([
    formatPlanLength(plan, t),
    t('exercise.level', { level: plan.level }),
    isAboveLevel && t('exercise.plan.aboveLevel'),
  ]).join(' · ');
  const statusText = formatPlanStatus(state, t);

  return (
    <Touchable
      label={compact([plan.title, caption, statusText, plan.introduction]).join('. ')}
      onPress={() => navigation.navigate('ExercisePlan', { id: plan.id })}
      style={[cardStyles.surface, styles.card]}
    >
      <Stack row>
        <PosterThumbnail posterUrl={routine?.posterUrl ?? null} />
        <Stack fill gap="xxs">
          <AppText variant="subheading">{plan.title}</AppText>
          <AppText variant="captionStrong" color={isAboveLevel ? 'caution' : 'teal'}>
            {caption}
          </AppText>
        </Stack>
        <Icon name="chevron-right" color="textSecondary" />
      </Stack>
      <AppText variant="caption" color="textSecondary">
        {plan.introduction}
      </AppText>
      {statusText !== undefined && (
        <Stack gap="xs">
          <Meter fraction={getCompletedFraction(plan, progress)} />
          <AppText variant="label" color="primary">
            {statusText}
          </AppText>
        </Stack>
      )}
    </Touchable>
  );
}

export function PlanList(): ReactElement {
  const { t } = useTranslation();
  const profile = useDayProfile();
  const states = usePlanStates();
  if (!states) {
    return <ContentPending />;
  }
  if (states.length === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t('exercise.plan.emptyTitle')}
        message={t('exercise.plan.emptyMessage')}
      />
    );
  }
  return (
    <Stack>
      {orderPlanStates(states, profile).map(state => (
        <PlanCard key={state.plan.id} state={state} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm, padding: 12 } });
