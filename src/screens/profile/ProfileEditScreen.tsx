import { yupResolver } from '@hookform/resolvers/yup';
import { profileSchema, type Profile } from '@sorrel/domain';
import difference from 'lodash/difference';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PageIntroduction } from '../../components/PageIntroduction';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useShowToast } from '../../context/appContexts';
import { useProfile } from '../../hooks/useAccount';
import { useCloseAfterSave } from '../../hooks/useCloseAfterSave';
import type { AppScreenProps } from '../../navigation/routes';
import { PROFILE_STEPS } from './profileSteps';
import { useImpliedPrecautions } from './useImpliedPrecautions';
import { useUpdateProfile } from './useSaveProfile';

export function ProfileEditScreen({ route }: AppScreenProps<'ProfileEdit'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  // Fixed at opening, so that a change from another device is not mistaken for an edit and overwritten.
  const [savedProfile] = useState(useProfile());
  const form = useForm<Profile>({ resolver: yupResolver(profileSchema), defaultValues: savedProfile });
  const updateProfile = useUpdateProfile(savedProfile);
  useImpliedPrecautions(form, savedProfile);

  const { stepName } = route.params;
  const { Fields } = PROFILE_STEPS[stepName];
  const precautions = useWatch({ control: form.control, name: 'precautions' });
  const impliedPrecautions =
    stepName === 'precautions' ? [] : difference(precautions, savedProfile.precautions);
  const submitForm = form.handleSubmit(profile => updateProfile.mutate(profile));

  useCloseAfterSave(updateProfile.isSuccess, () => showToast(t('profile.saved')));

  const footer = (
    <>
      {impliedPrecautions.length > 0 && (
        <Notice
          icon="shield-check-outline"
          title={t('profile.impliedPrecautions')}
          message={impliedPrecautions
            .map(precaution => t(`vocabulary.precautions.${precaution}.title`))
            .join('\n')}
        />
      )}
      <RequestErrorNotice error={updateProfile.error} />
      <Button label={t('common.save')} isBusy={updateProfile.isPending} onPress={() => void submitForm()} />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={t(`profile.steps.${stepName}.title`)} />} footer={footer}>
      <PageIntroduction
        title={t(`profile.steps.${stepName}.question`)}
        message={t(`profile.steps.${stepName}.hint`)}
      />
      <FormProvider {...form}>
        <Fields />
      </FormProvider>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !updateProfile.isSuccess} />
    </Screen>
  );
}
