import { yupResolver } from '@hookform/resolvers/yup';
import { passwordChangeSchema, type PasswordChange } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PageIntroduction } from '../../components/PageIntroduction';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useShowToast, useUserSession } from '../../context/appContexts';
import { useCloseAfterSave } from '../../hooks/useCloseAfterSave';
import { changePassword } from '../../services/accountApi';
import { hasErrorCode } from '../../services/requestError';
import { NewPasswordField } from '../auth/CredentialFields';
import { CurrentPasswordField } from './CurrentPasswordField';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const showToast = useShowToast();
  const { control, formState, handleSubmit, setFocus } = useForm<PasswordChange>({
    resolver: yupResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const passwordChange = useMutation({ mutationFn: (change: PasswordChange) => changePassword(api, change) });
  const submitForm = handleSubmit(change => passwordChange.mutate(change));
  const isPasswordWrong = hasErrorCode(passwordChange.error, 'wrong_password');

  useCloseAfterSave(passwordChange.isSuccess, () => showToast(t('settings.password.changed')));

  const footer = (
    <>
      <RequestErrorNotice error={isPasswordWrong ? null : passwordChange.error} />
      <Button
        label={t('settings.password.submit')}
        isBusy={passwordChange.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={t('settings.password.title')} />} footer={footer}>
      <PageIntroduction title={t('settings.password.heading')} message={t('settings.password.message')} />
      <CurrentPasswordField
        control={control}
        name="currentPassword"
        label={t('settings.password.current')}
        isWrong={isPasswordWrong}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <NewPasswordField control={control} name="newPassword" onSubmitEditing={() => void submitForm()} />
      {hasErrorCode(passwordChange.error, 'unreachable') && (
        <Notice message={t('settings.password.unconfirmed')} />
      )}
      <UnsavedChangesGuard hasChanges={formState.isDirty && !passwordChange.isSuccess} />
    </Screen>
  );
}
