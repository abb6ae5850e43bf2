import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import type { NotificationPermission, Notifier } from '../../../src/device/notifier';
import { PressEmitter } from '../../../src/notifications/pressEmitter';
import { getControls, subscribeToControls, updateControls } from '../previewControls';
import { clearNotificationTray, showNotification } from './notificationTray';
import { previewClock } from './previewClock';

const STORAGE_KEY = 'scheduledNotifications';

interface ScheduledNotification {
  id: string;
  fireAt: string;
  title: string;
  body: string;
}

function loadScheduled(): ScheduledNotification[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]') as ScheduledNotification[];
}

function saveScheduled(notifications: ScheduledNotification[]): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(sortBy(notifications, 'fireAt')));
}

function removeScheduled(id: string): void {
  saveScheduled(loadScheduled().filter(notification => notification.id !== id));
}

function deliverDueNotifications(pressEmitter: PressEmitter): void {
  const [due, pending] = partition(loadScheduled(), ({ fireAt }) => new Date(fireAt) <= previewClock.now());
  saveScheduled(pending);
  for (const { id, title, body } of due) {
    showNotification(title, body, () => pressEmitter.emitPress(id));
  }
}

async function getPermission(): Promise<NotificationPermission> {
  const { notificationMode } = getControls();
  return {
    allowsNotifications: notificationMode !== 'denied',
    allowsExactAlarms: notificationMode !== 'inexact',
  };
}

/** On a phone, a permission changes in the system settings, and the app then returns to the foreground. */
function simulateForegroundOnPermissionChange(): void {
  let previousMode = getControls().notificationMode;
  subscribeToControls(() => {
    if (getControls().notificationMode !== previousMode) {
      previousMode = getControls().notificationMode;
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

/** Fires by the preview's clock. `?notification=<id>` launches the app as a press on that notification does. */
export function createPreviewNotifier(): Notifier {
  const pressEmitter = new PressEmitter();
  const launchId = new URLSearchParams(location.search).get('notification');
  if (launchId) {
    pressEmitter.emitPress(launchId);
  }
  deliverDueNotifications(pressEmitter);
  previewClock.subscribe(() => deliverDueNotifications(pressEmitter));
  simulateForegroundOnPermissionChange();

  const grantPermission = (): Promise<void> => updateControls({ notificationMode: 'allowed' });
  return {
    async schedule(id, fireAt, title, body) {
      if (fireAt > previewClock.now()) {
        removeScheduled(id);
        saveScheduled([...loadScheduled(), { id, fireAt: fireAt.toISOString(), title, body }]);
      }
    },
    cancel: async id => removeScheduled(id),
    permission: getPermission,
    async cancelAll() {
      saveScheduled([]);
      clearNotificationTray();
    },
    listScheduledIds: async () => loadScheduled().map(({ id }) => id),
    // The Notifications control is the user's final answer, so there is no prompt.
    requestPermission: async () => undefined,
    openNotificationSettings: grantPermission,
    openExactAlarmSettings: grantPermission,
    subscribeToPresses: pressEmitter.subscribe,
  };
}
