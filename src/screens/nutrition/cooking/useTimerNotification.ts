import type { CookingTimer } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice, useShowToast } from '../../../context/appContexts';
import { useReminderStatus } from '../../../hooks/useReminderStatus';

/** Mirrors `timer` as a local notification while mounted, because a suspended app cannot vibrate. */
export function useTimerNotification({ id, endsAtMs }: CookingTimer, timerName: string): void {
  const { t } = useTranslation();
  const { notifier } = useDevice();
  const showToast = useShowToast();
  const isAllowed = useReminderStatus().permission?.allowsNotifications;
  const { mutate: enqueueCall } = useMutation({
    mutationFn: (callNotifier: () => Promise<void>) => callNotifier(),
    onError: () => showToast(t('nutrition.cooking.keepOpen'), 'error'),
    // One scope runs the calls in order, so that a cancellation cannot overtake the scheduling before it.
    scope: { id },
  });

  useEffect(() => {
    if (!isAllowed) {
      return undefined;
    }
    enqueueCall(() =>
      notifier.schedule(id, new Date(endsAtMs), t('nutrition.cooking.notificationTitle'), timerName),
    );
    return () => enqueueCall(() => notifier.cancel(id));
  }, [isAllowed, id, endsAtMs, timerName, notifier, enqueueCall, t]);
}
