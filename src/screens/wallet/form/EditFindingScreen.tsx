import { yupResolver } from '@hookform/resolvers/yup';
import { findingDetailsSchema, type FindingDetails } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Stack } from '../../../components/Stack';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import { useShowToast } from '../../../context/appContexts';
import { useCloseAfterSave } from '../../../hooks/useCloseAfterSave';
import { useLocalMutation } from '../../../hooks/useLocalWrite';
import type { AppScreenProps } from '../../../navigation/routes';
import type { WalletFinding } from '../../../storage/findingRepository';
import { FindingLoader } from '../FindingLoader';
import { FindingSummary } from '../FindingSummary';
import { FindingFields } from './FindingFields';

function EditFindingForm({ finding }: { finding: WalletFinding }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const form = useForm<FindingDetails>({
    resolver: yupResolver(findingDetailsSchema),
    defaultValues: { title: finding.title, date: finding.date, note: finding.note },
  });
  const {
    mutate: saveDetails,
    isPending,
    isSuccess,
  } = useLocalMutation(({ findings }, details: FindingDetails, now) =>
    findings.editFinding(finding, details, now),
  );
  const submitForm = form.handleSubmit(details =>
    saveDetails(details, { onSuccess: () => showToast(t('wallet.form.saved')) }),
  );

  useCloseAfterSave(isSuccess);

  return (
    <Screen
      header={<ScreenHeader title={t('wallet.form.editTitle')} />}
      footer={
        <Button label={t('common.save')} isBusy={isPending || isSuccess} onPress={() => void submitForm()} />
      }
    >
      <Stack gap="md">
        <Card>
          <FindingSummary finding={finding} />
        </Card>
        <FindingFields control={form.control} />
      </Stack>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !isSuccess} />
    </Screen>
  );
}

export function EditFindingScreen({ route }: AppScreenProps<'EditFinding'>): ReactElement {
  return (
    <FindingLoader id={route.params.id}>{finding => <EditFindingForm finding={finding} />}</FindingLoader>
  );
}
