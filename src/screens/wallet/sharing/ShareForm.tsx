import { yupResolver } from '@hookform/resolvers/yup';
import { SHARE_LIFETIME_DAYS, shareRequestSchema, type ShareRequest } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ControlledTextField } from '../../../components/ControlledTextField';
import { Notice } from '../../../components/Notice';
import { RequestErrorNotice } from '../../../components/RequestErrorNotice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Segments } from '../../../components/Segments';
import { Stack } from '../../../components/Stack';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { WalletFinding } from '../../../storage/findingRepository';
import { FindingSummary } from '../FindingSummary';

interface ShareFormProps {
  finding: WalletFinding;
  initialRecipientLabel: string;
  isCreating: boolean;
  error: Error | null;
  onSubmit: (request: ShareRequest) => void;
}

export function ShareForm({
  finding,
  initialRecipientLabel,
  isCreating,
  error,
  onSubmit,
}: ShareFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isUploaded = finding.uploadStatus === 'uploaded';
  const { control, handleSubmit } = useForm<ShareRequest>({
    resolver: yupResolver(shareRequestSchema),
    defaultValues: { findingId: finding.id, recipientLabel: initialRecipientLabel, days: 7 },
  });
  const { field: daysField } = useController({ control, name: 'days' });
  const submitForm = handleSubmit(request => onSubmit(request));

  const createButton = (
    <Button
      icon="link-variant"
      label={t('wallet.share.create')}
      disabled={!isOnline || !isUploaded}
      isBusy={isCreating}
      onPress={() => void submitForm()}
    />
  );
  return (
    <Screen header={<ScreenHeader title={t('wallet.share.title')} />} footer={createButton}>
      <Stack gap="md">
        {!isOnline && (
          <Notice
            tone="caution"
            icon="cloud-off-outline"
            title={t('common.connectionNeeded')}
            message={t('wallet.share.offline')}
          />
        )}
        {isOnline && !isUploaded && (
          <Notice
            tone="caution"
            icon="cloud-upload-outline"
            title={t('wallet.share.notUploadedTitle')}
            message={t('wallet.share.notUploaded')}
          />
        )}
        {isOnline && <RequestErrorNotice error={error} />}
        <Card>
          <FindingSummary finding={finding} />
        </Card>
        <ControlledTextField
          control={control}
          name="recipientLabel"
          label={t('wallet.share.recipient')}
          placeholder={t('wallet.share.recipientPlaceholder')}
          hint={t('wallet.share.recipientHint')}
          autoComplete="off"
        />
        <Stack gap="xs">
          <AppText variant="label">{t('wallet.share.lifetime')}</AppText>
          <Segments
            label={t('wallet.share.lifetime')}
            options={SHARE_LIFETIME_DAYS.map(days => ({
              value: days,
              label: t('wallet.share.days', { count: days }),
            }))}
            selectedValue={daysField.value}
            onSelect={days => daysField.onChange(days)}
          />
        </Stack>
        <Notice icon="eye-outline" message={t('wallet.share.disclosure')} />
      </Stack>
    </Screen>
  );
}
