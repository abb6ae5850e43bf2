import { isTherapyQuestionDue, listTherapies, type LocalDate } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SectionCard } from '../../components/SectionCard';
import { Stack } from '../../components/Stack';
import { useProfile } from '../../hooks/useAccount';
import { usePreferences, useSetPreference } from '../../hooks/usePreferences';
import { useAppNavigation } from '../../navigation/routes';
import { useSignUpDate } from './useSignUpDate';

/** Asks every few weeks, because goals are only as safe as the profile is current. */
export function TherapyQuestion({ today }: { today: LocalDate }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profile = useProfile();
  const signUpDate = useSignUpDate();
  const preferences = usePreferences();
  const setConfirmedDate = useSetPreference('therapyConfirmedOn');
  if (!preferences || !isTherapyQuestionDue(preferences.therapyConfirmedOn ?? signUpDate, today)) {
    return null;
  }
  const therapies = listTherapies(profile).map(therapy => t(`vocabulary.therapies.${therapy}.title`));

  function editProfile(): void {
    setConfirmedDate(today);
    navigation.navigate('ProfileOverview');
  }

  return (
    <SectionCard title={t('today.therapyQuestion.title')}>
      <AppText color="textSecondary">
        {t('today.therapyQuestion.message', { therapies: therapies.join(', ') })}
      </AppText>
      <Stack row wrap>
        <Button fill variant="secondary" label={t('today.therapyQuestion.changed')} onPress={editProfile} />
        <Button fill label={t('today.therapyQuestion.unchanged')} onPress={() => setConfirmedDate(today)} />
      </Stack>
    </SectionCard>
  );
}
