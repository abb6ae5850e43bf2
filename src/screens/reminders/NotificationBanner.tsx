import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useDevice, useUserSession } from '../../context/appContexts';
import { useReminderStatus } from '../../hooks/useReminderStatus';

/** Offers the system prompt first, and the system settings when that leaves notifications denied. */
function DeniedBanner(): ReactElement {
  const { t } = useTranslation();
  const { notifier } = useDevice();
  const { reminders } = useUserSession();
  const permissionRequest = useMutation({ mutationFn: () => reminders.requestPermission() });
  const needsSettings = permissionRequest.isSuccess || permissionRequest.isError;
  return (
    <Notice
      tone="caution"
      icon="bell-off-outline"
      title={t('reminders.denied.title')}
      message={t(needsSettings ? 'reminders.denied.settingsMessage' : 'reminders.denied.message')}
    >
      {needsSettings ? (
        <Button
          variant="outline"
          label={t('reminders.openSettings')}
          onPress={() => void notifier.openNotificationSettings()}
        />
      ) : (
        <Button
          variant="outline"
          label={t('reminders.denied.allow')}
          isBusy={permissionRequest.isPending}
          onPress={() => permissionRequest.mutate()}
        />
      )}
    </Notice>
  );
}

/** Says why reminders will not arrive, or not on time. Renders nothing when they will. */
export function NotificationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { notifier } = useDevice();
  const { reminders } = useUserSession();
  const { permission, hasFailed } = useReminderStatus();

  if (hasFailed) {
    return (
      <Notice tone="caution" icon="bell-alert-outline" message={t('reminders.failed')}>
        <Button
          variant="outline"
          label={t('common.retry')}
          onPress={() => void reminders.requestReconciliation()}
        />
      </Notice>
    );
  }
  if (permission?.allowsNotifications === false) {
    return <DeniedBanner />;
  }
  if (permission?.allowsExactAlarms === false) {
    return (
      <Notice
        tone="caution"
        icon="clock-alert-outline"
        title={t('reminders.inexact.title')}
        message={t('reminders.inexact.message')}
      >
        <Button
          variant="outline"
          label={t('reminders.openSettings')}
          onPress={() => void notifier.openExactAlarmSettings()}
        />
      </Notice>
    );
  }
  return null;
}
