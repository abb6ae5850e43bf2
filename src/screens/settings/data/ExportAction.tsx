import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { RequestErrorNotice } from '../../../components/RequestErrorNotice';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { RequestError } from '../../../services/requestError';
import { useExport } from './useExport';

function ExportErrorNotice({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation();
  if (error instanceof RequestError) {
    return <RequestErrorNotice error={error} />;
  }
  return <Notice tone="urgent" icon="alert-circle-outline" message={t('ownData.export.failed')} />;
}

/** The export's button, with its progress and outcome. */
export function ExportAction(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { status, error, downloadedMegabytes, isIncomplete, startExport, cancelExport } = useExport();
  const isPending = status === 'pending';

  return (
    <>
      {!isOnline && <OfflineNotice message={t('ownData.export.offline')} />}
      {isOnline && error && <ExportErrorNotice error={error} />}
      {isIncomplete && (
        <Notice tone="caution" icon="cloud-alert-outline" message={t('ownData.export.incomplete')} />
      )}
      {status === 'success' && !isIncomplete && (
        <Notice icon="check-circle-outline" message={t('ownData.export.done')} />
      )}
      {/* Above the main button, so that a double tap does not cancel. */}
      {isPending && <Button variant="link" label={t('common.cancel')} onPress={cancelExport} />}
      <Button
        icon="tray-arrow-down"
        label={
          isPending
            ? t('ownData.export.progress', { count: downloadedMegabytes })
            : t('ownData.export.submit')
        }
        isBusy={isPending}
        disabled={!isOnline}
        onPress={startExport}
      />
    </>
  );
}
