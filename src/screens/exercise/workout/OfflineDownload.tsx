import type { Routine } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useRoutineDownload } from '../video/useRoutineDownload';

export function OfflineDownload({ routine }: { routine: Routine }): ReactElement {
  const { t } = useTranslation();
  const { isCached, isPending, hasFailed, startDownload } = useRoutineDownload(routine);
  if (isCached) {
    return <Notice icon="cloud-check-outline" message={t('exercise.workout.downloaded')} />;
  }
  return (
    <>
      {hasFailed && <Notice tone="urgent" message={t('exercise.workout.downloadFailed')} />}
      <Button
        variant="link"
        icon="tray-arrow-down"
        label={t('exercise.workout.download')}
        isBusy={isPending}
        onPress={() => startDownload()}
      />
    </>
  );
}
