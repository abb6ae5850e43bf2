import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionManager, useUserSession } from '../context/appContexts';
import { Button } from './Button';
import { ConfirmationDialog } from './ConfirmationDialog';

/** Sends the queued writes first, and asks before discarding any that could not be sent. */
export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const { sync, outbox } = useUserSession();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const signOut = useMutation({ mutationFn: () => sessionManager.signOut() });
  const flushOutbox = useMutation({
    async mutationFn() {
      if (outbox.listEntries().length > 0) {
        await sync.requestSync();
      }
      return { unsentCount: outbox.listEntries().length };
    },
  });
  const unsentCount = flushOutbox.data?.unsentCount ?? 0;
  const stage = unsentCount > 0 ? 'unsent' : 'confirm';

  function handleConfirm(): void {
    if (stage === 'unsent') {
      signOut.mutate();
      return;
    }
    flushOutbox.mutate(undefined, {
      onSuccess(result) {
        if (result.unsentCount === 0) {
          signOut.mutate();
        }
      },
    });
  }

  function handleCancel(): void {
    // Resetting also detaches the `onSuccess` of a flush that is still running.
    flushOutbox.reset();
    setIsDialogVisible(false);
  }

  return (
    <>
      <Button
        variant="link"
        icon="logout"
        label={t('auth.signOut.label')}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmationDialog
        isVisible={isDialogVisible}
        icon={stage === 'unsent' ? 'cloud-alert-outline' : 'logout'}
        title={t(`auth.signOut.${stage}.title`)}
        message={t(`auth.signOut.${stage}.message`)}
        confirmLabel={t(`auth.signOut.${stage}.submit`)}
        cancelLabel={t('auth.signOut.cancel')}
        isDestructive={stage === 'unsent'}
        isBusy={flushOutbox.isPending || signOut.isPending}
        error={signOut.error}
        onConfirm={handleConfirm}
        onCancel={handleCancel}
      />
    </>
  );
}
