import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Profile } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Meter } from '../../components/Meter';
import { PageIntroduction } from '../../components/PageIntroduction';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import type { SetupRoutes } from '../../navigation/routes';
import { PROFILE_STEP_NAMES, PROFILE_STEPS } from './profileSteps';
import { useCreateProfile } from './useSaveProfile';

export function SetupStepScreen({
  navigation,
  route,
}: NativeStackScreenProps<SetupRoutes, 'SetupStep'>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useFormContext<Profile>();
  const values = useWatch({ control });
  const createProfile = useCreateProfile();
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const { stepIndex } = route.params;
  const stepCount = PROFILE_STEP_NAMES.length;
  const stepName = PROFILE_STEP_NAMES[stepIndex]!;
  const { Fields, requiredChoice } = PROFILE_STEPS[stepName];
  const isLastStep = stepIndex === stepCount - 1;
  const isChoiceMissing = requiredChoice !== undefined && values[requiredChoice] === undefined;

  function submitStep(): void {
    setHasSubmitted(true);
    if (isLastStep) {
      void handleSubmit(profile => createProfile.mutate(profile))();
    } else if (!isChoiceMissing && navigation.isFocused()) {
      navigation.push('SetupStep', { stepIndex: stepIndex + 1 });
    }
  }

  const header = (
    <Stack row style={{ minHeight: MIN_TOUCH_SIZE }}>
      {stepIndex > 0 && (
        <Button
          variant="link"
          icon="chevron-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <Stack fill>
        <Meter fraction={(stepIndex + 1) / stepCount} />
      </Stack>
      <AppText variant="caption" color="textSecondary">
        {t('common.countOfTotal', { count: stepIndex + 1, total: stepCount })}
      </AppText>
    </Stack>
  );
  const footer = (
    <>
      {hasSubmitted && isChoiceMissing && <FieldError message={t('profile.choiceRequired')} />}
      <RequestErrorNotice error={createProfile.error} />
      <Button
        label={t(isLastStep ? 'profile.finishSetup' : 'common.next')}
        isBusy={createProfile.isPending}
        onPress={submitStep}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <PageIntroduction
        title={t(`profile.steps.${stepName}.question`)}
        message={t(`profile.steps.${stepName}.hint`)}
      />
      <Fields />
    </Screen>
  );
}
