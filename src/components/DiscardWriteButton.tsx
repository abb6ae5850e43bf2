import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalWrite } from '../hooks/useLocalWrite';
import type { OutboxEntry } from '../storage/outbox';
import { Button } from './Button';
import { ConfirmationDialog } from './ConfirmationDialog';

/** Asks first, because the outbox holds the only copy of `entry`, which can be the photo of a finding. */
export function DiscardWriteButton({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const discardEntry = useLocalWrite(({ outbox }, discarded: OutboxEntry) => outbox.removeEntry(discarded));
  const { write } = entry;
  const isUpload = write.kind === 'finding' && write.action === 'upload';

  function handleConfirm(): void {
    setIsDialogVisible(false);
    discardEntry(entry);
  }

  return (
    <>
      <Button fill variant="link" label={t('sync.discard')} onPress={() => setIsDialogVisible(true)} />
      <ConfirmationDialog
        isVisible={isDialogVisible}
        isDestructive
        icon="cloud-alert-outline"
        title={
          isUpload ? t('sync.discardFindingTitle', { title: write.details.title }) : t('sync.discardTitle')
        }
        message={t('sync.discardMessage')}
        confirmLabel={t('sync.discardConfirm')}
        onConfirm={handleConfirm}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
