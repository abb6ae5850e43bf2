import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';

import { lightColors } from '../constants/theme';
import type { NotificationPermission, Notifier } from '../device/notifier';
import { PressEmitter } from '../notifications/pressEmitter';

const CHANNEL_ID = 'reminders';

const pressEmitter = new PressEmitter();

function handleEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS && detail.notification?.id) {
    pressEmitter.emitPress(detail.notification.id);
  }
}

async function emitLaunchPress(): Promise<void> {
  const launch = await notifee.getInitialNotification();
  if (launch?.notification.id) {
    pressEmitter.emitPress(launch.notification.id);
  }
}

async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL_ID);
  return {
    allowsNotifications: authorizationStatus === AuthorizationStatus.AUTHORIZED && !isChannelBlocked,
    allowsExactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

async function scheduleNotification(id: string, fireAt: Date, title: string, body: string): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: t('reminders.title'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const { allowsExactAlarms } = await getPermission();
  // Notifee rejects a past timestamp.
  if (fireAt.getTime() <= Date.now()) {
    return;
  }
  const alarmType = allowsExactAlarms
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: lightColors.brand,
        // Without a press action, a press does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    { type: TriggerType.TIMESTAMP, timestamp: fireAt.getTime(), alarmManager: { type: alarmType } },
  );
}

/** Call from the entry file: Android delivers background events without mounting the app. */
export function registerNotificationHandlers(): void {
  notifee.onBackgroundEvent(async event => handleEvent(event));
  notifee.onForegroundEvent(handleEvent);
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    void emitLaunchPress();
  }
}

export const notifeeNotifier: Notifier = {
  schedule: scheduleNotification,
  cancel: id => notifee.cancelTriggerNotification(id),
  permission: getPermission,
  cancelAll: () => notifee.cancelAllNotifications(),
  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  async requestPermission() {
    await notifee.requestPermission();
  },
  // Notifee's method does nothing on iOS.
  openNotificationSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  subscribeToPresses: pressEmitter.subscribe,
};
