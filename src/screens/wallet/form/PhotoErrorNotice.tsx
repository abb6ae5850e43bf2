import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useDevice } from '../../../context/appContexts';
import { PhotoError } from '../../../device/photos';

export function PhotoErrorNotice({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation();
  const { photos } = useDevice();
  const code = error instanceof PhotoError ? error.code : 'unreadable';
  const title = t(`wallet.photo.errors.${code}.title`);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Notice
      tone="caution"
      icon="camera-off-outline"
      title={title}
      message={t(`wallet.photo.errors.${code}.message`)}
    >
      {code === 'cameraDenied' && (
        <Button
          variant="outline"
          icon="cog-outline"
          label={t('wallet.photo.openSettings')}
          onPress={() => void photos.openCameraSettings()}
        />
      )}
    </Notice>
  );
}
