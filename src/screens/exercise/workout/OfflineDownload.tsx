import type { Routine } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaDownloadButton } from '../../../components/MediaDownloadButton';
import { useRoutineDownload } from '../video/useRoutineDownload';

export function OfflineDownload({ routine }: { routine: Routine }): ReactElement {
  const { t } = useTranslation();
  const download = useRoutineDownload(routine);
  return (
    <MediaDownloadButton
      download={download}
      label={t('exercise.workout.download')}
      successMessage={t('exercise.workout.downloaded')}
      failureMessage={t('exercise.workout.downloadFailed')}
    />
  );
}
