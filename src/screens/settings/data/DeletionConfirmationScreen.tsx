import { yupResolver } from '@hookform/resolvers/yup';
import { deletionRequestSchema, type DeletionRequest } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../../components/Button';
import { ConfirmationDialog } from '../../../components/ConfirmationDialog';
import { Notice } from '../../../components/Notice';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { PageIntroduction } from '../../../components/PageIntroduction';
import { RequestErrorNotice } from '../../../components/RequestErrorNotice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useSessionManager, useShowToast, useUserSession } from '../../../context/appContexts';
import { useAccount } from '../../../hooks/useAccount';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { hasErrorCode } from '../../../services/requestError';
import { deleteAccount } from '../../../session/accountActions';
import { CurrentPasswordField } from '../CurrentPasswordField';

function DeletionErrorNotice({ error }: { error: Error | null }): ReactElement {
  const { t } = useTranslation();
  if (hasErrorCode(error, 'unreachable')) {
    return (
      <Notice tone="urgent" icon="alert-circle-outline" message={t('ownData.confirmation.unconfirmed')} />
    );
  }
  return <RequestErrorNotice error={error} />;
}

export function DeletionConfirmationScreen(): ReactElement {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const session = useUserSession();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const email = useAccount()?.email;
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { control, getValues, handleSubmit } = useForm<DeletionRequest>({
    resolver: yupResolver(deletionRequestSchema),
    defaultValues: { password: '' },
  });
  const deletion = useMutation({
    mutationFn: (request: DeletionRequest) => deleteAccount(sessionManager, session, request),
    onSuccess: () => showToast(t('ownData.confirmation.done')),
  });
  const isPasswordWrong = hasErrorCode(deletion.error, 'wrong_password');

  const openDialog = handleSubmit(() => {
    Keyboard.dismiss();
    setIsDialogVisible(true);
  });

  function confirmDeletion(): void {
    setIsDialogVisible(false);
    deletion.mutate(getValues());
  }

  const footer = (
    <>
      {!isOnline && <OfflineNotice message={t('ownData.confirmation.offline')} />}
      {isOnline && !isPasswordWrong && <DeletionErrorNotice error={deletion.error} />}
      <Button
        variant="urgent"
        icon="delete-outline"
        label={t('ownData.deletion.title')}
        isBusy={deletion.isPending}
        disabled={!isOnline}
        onPress={() => void openDialog()}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={t('ownData.deletion.title')} />} footer={footer}>
      <PageIntroduction
        title={t('ownData.confirmation.heading')}
        message={t('ownData.confirmation.message', { email })}
      />
      <CurrentPasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        isWrong={isPasswordWrong}
        enterKeyHint="done"
      />
      <ConfirmationDialog
        isVisible={isDialogVisible}
        isDestructive
        icon="delete-outline"
        title={t('ownData.confirmation.dialogTitle')}
        message={t('ownData.confirmation.dialogMessage')}
        confirmLabel={t('ownData.confirmation.submit')}
        cancelLabel={t('ownData.confirmation.cancel')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsDialogVisible(false)}
      />
    </Screen>
  );
}
