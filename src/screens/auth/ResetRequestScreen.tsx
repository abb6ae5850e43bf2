import { yupResolver } from '@hookform/resolvers/yup';
import { normalizeEmail, resetRequestSchema, type ResetRequest } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDevice } from '../../context/appContexts';
import type { AuthScreenProps } from '../../navigation/routes';
import { requestPasswordReset } from '../../services/authApi';
import { EmailField } from './CredentialFields';

export function ResetRequestScreen({ navigation, route }: AuthScreenProps<'ResetRequest'>): ReactElement {
  const { t } = useTranslation();
  const { http } = useDevice();
  const sendCode = useMutation({
    mutationFn: (request: ResetRequest) => requestPasswordReset(http, request),
  });
  const { control, handleSubmit } = useForm<ResetRequest>({
    resolver: yupResolver(resetRequestSchema),
    defaultValues: route.params,
  });
  const submitForm = handleSubmit(request =>
    sendCode.mutate(request, {
      onSuccess: () => navigation.navigate('ResetConfirmation', { email: normalizeEmail(request.email) }),
    }),
  );

  const footer = (
    <>
      <RequestErrorNotice error={sendCode.error} />
      <Button
        label={t('auth.reset.sendCode')}
        isBusy={sendCode.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={t('auth.reset.header')} />} footer={footer}>
      <EmptyState
        icon="lock-reset"
        title={t('auth.reset.requestTitle')}
        message={t('auth.reset.requestMessage')}
      />
      <EmailField
        control={control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
    </Screen>
  );
}
