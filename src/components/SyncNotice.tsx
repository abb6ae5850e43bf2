import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeRequestError } from '../helpers/errorMessages';
import { useIsOnline } from '../hooks/useIsOnline';
import { useLocalWrite } from '../hooks/useLocalWrite';
import { useSyncStatus } from '../hooks/useSync';
import { RequestError } from '../services/requestError';
import type { OutboxEntry } from '../storage/outbox';
import { Button } from './Button';
import { DiscardWriteButton } from './DiscardWriteButton';
import { Notice } from './Notice';
import { Stack } from './Stack';

/** Says when changes are waiting on the device, and offers Retry and Discard for one that the server refused. */
export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { hasFailed, entries } = useSyncStatus();
  const isOnline = useIsOnline();
  const retryEntry = useLocalWrite(async ({ outbox, sync }, entry: OutboxEntry) => {
    await outbox.setRefusalCode(entry, undefined);
    void sync.requestSync();
  });

  const refusedEntry = entries.find(entry => entry.refusalCode);
  if (refusedEntry?.refusalCode) {
    return (
      <Notice
        tone="caution"
        icon="cloud-alert-outline"
        title={t('sync.refused')}
        message={describeRequestError(new RequestError(refusedEntry.refusalCode), t)}
      >
        <Stack row wrap>
          <Button fill variant="outline" label={t('sync.retry')} onPress={() => retryEntry(refusedEntry)} />
          <DiscardWriteButton key={refusedEntry.key} entry={refusedEntry} />
        </Stack>
      </Notice>
    );
  }
  if (hasFailed && entries.length > 0) {
    return (
      <Notice
        icon="cloud-off-outline"
        message={t(isOnline ? 'sync.waitingForServer' : 'sync.waitingForConnection')}
      />
    );
  }
  return null;
}
