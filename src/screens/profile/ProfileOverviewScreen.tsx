import { listTherapies, type Profile } from '@sorrel/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SummaryCard, SummaryMessage } from '../../components/SummaryCard';
import { useProfile } from '../../hooks/useAccount';
import type { AppScreenProps, ProfileStepName } from '../../navigation/routes';
import { PROFILE_STEP_NAMES, PROFILE_STEPS } from './profileSteps';

function listAnswers(profile: Profile, t: TFunction): Record<ProfileStepName, string[]> {
  return {
    therapy: listTherapies(profile).map(therapy => t(`vocabulary.therapies.${therapy}.title`)),
    sideEffects: profile.sideEffects.map(sideEffect => t(`vocabulary.sideEffects.${sideEffect}.title`)),
    precautions: profile.precautions.map(precaution => t(`vocabulary.precautions.${precaution}.title`)),
    food: profile.diets.map(diet => t(`vocabulary.diets.${diet}.title`)),
    fitness: [t(`vocabulary.fitnessLevels.${profile.fitnessLevel}.title`)],
    personal: [profile.nickname, profile.careTeamPhone ?? t('profile.noCareTeamPhone')],
  };
}

export function ProfileOverviewScreen({ navigation }: AppScreenProps<'ProfileOverview'>): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const answers = listAnswers(profile, t);
  return (
    <Screen header={<ScreenHeader title={t('profile.title')} />}>
      <SummaryCard>
        <SummaryMessage
          icon="account-heart-outline"
          title={profile.nickname}
          message={t('profile.overview')}
        />
      </SummaryCard>
      <ListCard>
        {PROFILE_STEP_NAMES.map(stepName => (
          <ListRow
            key={stepName}
            icon={PROFILE_STEPS[stepName].icon}
            title={t(`profile.steps.${stepName}.title`)}
            description={answers[stepName].join(' · ') || t('profile.none')}
            onPress={() => navigation.navigate('ProfileEdit', { stepName })}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
