import type { CompressedImage } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionCard } from '../../../components/SectionCard';
import { Stack } from '../../../components/Stack';
import { useDevice } from '../../../context/appContexts';
import type { PhotoSource } from '../../../device/photos';
import { PhotoErrorNotice } from './PhotoErrorNotice';
import { pickImage } from './pickImage';

const TIPS = [
  { name: 'surface', icon: 'file-outline' },
  { name: 'light', icon: 'white-balance-sunny' },
  { name: 'frame', icon: 'crop-free' },
] as const;

interface PhotoStepProps {
  pageNumber: number;
  /** The photo that is being replaced, which the user can still keep. */
  previousImage: CompressedImage | undefined;
  onPicked: (image: CompressedImage) => void;
}

export function PhotoStep({ pageNumber, previousImage, onPicked }: PhotoStepProps): ReactElement {
  const { t } = useTranslation();
  const { photos } = useDevice();
  const picking = useMutation({
    mutationFn: (source: PhotoSource) => pickImage(photos, source),
    onSuccess: image => image && onPicked(image),
    gcTime: 0,
  });

  function getSourceProps(source: PhotoSource): ComponentProps<typeof Button> {
    return {
      label: t(`wallet.photo.${source}`),
      isBusy: picking.isPending && picking.variables === source,
      disabled: picking.isPending && picking.variables !== source,
      onPress: () => picking.mutate(source),
    };
  }

  const footer = (
    <>
      <Button {...getSourceProps('camera')} icon="camera-outline" />
      <Button {...getSourceProps('gallery')} icon="image-outline" variant="secondary" />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={t('wallet.add')} />} footer={footer}>
      {picking.error ? (
        <PhotoErrorNotice error={picking.error} />
      ) : (
        <EmptyState
          icon="camera-outline"
          title={pageNumber === 1 ? t('wallet.photo.title') : t('wallet.photo.nextPageTitle', { pageNumber })}
          message={t('wallet.photo.message')}
        />
      )}
      {previousImage && (
        <Button variant="link" label={t('wallet.photo.keep')} onPress={() => onPicked(previousImage)} />
      )}
      <SectionCard title={t('wallet.photo.tipsTitle')}>
        {TIPS.map(({ name, icon }) => (
          <Stack key={name} row>
            <IconTile icon={icon} size={36} />
            <AppText fill>{t(`wallet.photo.tips.${name}`)}</AppText>
          </Stack>
        ))}
      </SectionCard>
    </Screen>
  );
}
