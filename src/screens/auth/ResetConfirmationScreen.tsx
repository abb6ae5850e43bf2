import { yupResolver } from '@hookform/resolvers/yup';
import { RESET_CODE_LIFETIME_MIN, resetConfirmationSchema, type ResetConfirmation } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ControlledTextField } from '../../components/ControlledTextField';
import { EmptyState } from '../../components/EmptyState';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDevice, useShowToast } from '../../context/appContexts';
import { describeRequestError } from '../../helpers/errorMessages';
import type { AuthScreenProps } from '../../navigation/routes';
import { confirmPasswordReset, requestPasswordReset } from '../../services/authApi';
import { NewPasswordField } from './CredentialFields';
import { useSignIn } from './useSignIn';

export function ResetConfirmationScreen({ route }: AuthScreenProps<'ResetConfirmation'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const { http } = useDevice();
  const showToast = useShowToast();
  const confirmReset = useSignIn(confirmPasswordReset);
  const resendCode = useMutation({
    mutationFn: () => requestPasswordReset(http, { email }),
    onSuccess: () => showToast(t('auth.reset.codeResent')),
    onError: error => showToast(describeRequestError(error, t), 'error'),
  });
  const { control, handleSubmit } = useForm<ResetConfirmation>({
    resolver: yupResolver(resetConfirmationSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const submitForm = handleSubmit(confirmation => confirmReset.mutate(confirmation));

  const footer = (
    <>
      <RequestErrorNotice error={confirmReset.error} />
      <Button
        label={t('auth.reset.submit')}
        isBusy={confirmReset.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={t('auth.reset.header')} />} footer={footer}>
      <EmptyState
        icon="email-outline"
        title={t('auth.reset.confirmationTitle')}
        message={t('auth.reset.confirmationMessage', { email, minutes: RESET_CODE_LIFETIME_MIN })}
      />
      <ControlledTextField
        control={control}
        name="code"
        label={t('auth.reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <NewPasswordField control={control} name="password" onSubmitEditing={() => void submitForm()} />
      <Button
        variant="link"
        label={t('auth.reset.resendCode')}
        isBusy={resendCode.isPending}
        onPress={() => resendCode.mutate()}
      />
    </Screen>
  );
}
