import type { FindingDetails } from '@sorrel/domain';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Stack } from '../../../components/Stack';
import { PhotoPreview } from '../image/PhotoPreview';
import { FindingFields } from './FindingFields';

const PREVIEW_HEIGHT = 170;

interface DetailsStepProps {
  control: Control<FindingDetails>;
  imageData: string;
  isSaving: boolean;
  onReplacePhoto: () => void;
  onSave: () => void;
  onSaveAndContinue: () => void;
}

export function DetailsStep({
  control,
  imageData,
  isSaving,
  onReplacePhoto,
  onSave,
  onSaveAndContinue,
}: DetailsStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('wallet.add')} />}
      footer={<Button label={t('common.save')} isBusy={isSaving} onPress={onSave} />}
    >
      <Stack gap="none">
        <PhotoPreview imageData={imageData} height={PREVIEW_HEIGHT} />
        <Stack row wrap gap="none" justify="space-between">
          <AppText variant="caption" color="textSecondary">
            {t('wallet.photo.check')}
          </AppText>
          <Button
            variant="link"
            icon="camera-retake-outline"
            label={t('wallet.photo.replace')}
            onPress={onReplacePhoto}
          />
        </Stack>
      </Stack>
      <FindingFields control={control} />
      <Button
        variant="secondary"
        icon="file-plus-outline"
        label={t('wallet.form.saveAndContinue')}
        disabled={isSaving}
        onPress={onSaveAndContinue}
      />
    </Screen>
  );
}
