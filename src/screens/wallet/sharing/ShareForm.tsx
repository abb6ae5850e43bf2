import { yupResolver } from '@hookform/resolvers/yup';
import {
  SHARE_LIFETIME_DAYS,
  shareOptionsSchema,
  type ShareOptions,
  type ShareRequest,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ControlledTextField } from '../../../components/ControlledTextField';
import { Notice } from '../../../components/Notice';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { RequestErrorNotice } from '../../../components/RequestErrorNotice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Segments } from '../../../components/Segments';
import { Stack } from '../../../components/Stack';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { WalletFinding } from '../../../storage/findingRepository';
import { SharePagesField } from './SharePagesField';
import { usePageSelection } from './usePageSelection';

interface ShareFormProps {
  finding: WalletFinding;
  /** The whole wallet, in its order. */
  findings: WalletFinding[];
  initialSelectedIds: string[];
  initialRecipientLabel: string;
  isCreating: boolean;
  error: Error | null;
  onSubmit: (request: ShareRequest) => void;
}

export function ShareForm({
  finding,
  findings,
  initialSelectedIds,
  initialRecipientLabel,
  isCreating,
  error,
  onSubmit,
}: ShareFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const selection = usePageSelection(findings, finding.id, initialSelectedIds);
  const pageCount = selection.pages.length;
  const isUploaded = selection.pages.every(page => page.uploadStatus === 'uploaded');
  const { control, handleSubmit } = useForm<ShareOptions>({
    resolver: yupResolver(shareOptionsSchema),
    defaultValues: { recipientLabel: initialRecipientLabel, days: 7 },
  });
  const { field: daysField } = useController({ control, name: 'days' });
  const submitForm = handleSubmit(options => {
    const [findingId = finding.id, ...additionalFindingIds] = selection.pages.map(page => page.id);
    onSubmit({ ...options, findingId, additionalFindingIds });
  });

  const createButton = (
    <Button
      icon="link-variant"
      label={t('wallet.share.create', { count: pageCount })}
      disabled={!isOnline || !isUploaded}
      isBusy={isCreating}
      onPress={() => void submitForm()}
    />
  );
  return (
    <Screen header={<ScreenHeader title={t('wallet.share.title')} />} footer={createButton}>
      <Stack gap="md">
        {!isOnline && (
          <OfflineNotice title={t('common.connectionNeeded')} message={t('wallet.share.offline')} />
        )}
        {isOnline && !isUploaded && (
          <Notice
            tone="caution"
            icon="cloud-upload-outline"
            title={t('wallet.share.notUploadedTitle')}
            message={t('wallet.share.notUploaded', { count: pageCount })}
          />
        )}
        {isOnline && <RequestErrorNotice error={error} />}
        <SharePagesField finding={finding} findings={findings} selection={selection} />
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
        <Notice icon="eye-outline" message={t('wallet.share.disclosure', { count: pageCount })} />
      </Stack>
    </Screen>
  );
}
