import '../locales/i18n';

import { describe, expect, it, jest } from '@jest/globals';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { notifeeNotifier, registerNotificationHandlers } from './notifeeNotifier';

const FIRE_AT = new Date('2027-01-11T10:00:00Z');

jest.useFakeTimers({ now: new Date('2027-01-11T09:00:00Z') });

function mockSettingsOnce({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
}) {
  notifee.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus, android: { alarm } });
}

function listBufferedPresses() {
  const pressedIds = [];
  const unsubscribe = notifeeNotifier.subscribeToPresses(id => pressedIds.push(id));
  unsubscribe();
  return pressedIds;
}

describe('schedule', () => {
  it.each([
    ['SET_EXACT_AND_ALLOW_WHILE_IDLE', 'ENABLED'],
    ['SET_AND_ALLOW_WHILE_IDLE', 'DISABLED'],
  ])('uses %s when exact alarms are %s', async (expectedType, alarmSetting) => {
    mockSettingsOnce({ alarm: AndroidNotificationSetting[alarmSetting] });
    await notifeeNotifier.schedule('reminder', FIRE_AT, 'Title', 'Body');
    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'reminder', title: 'Title', body: 'Body' }),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: FIRE_AT.getTime(),
        alarmManager: { type: AlarmType[expectedType] },
      },
    );
  });

  it('skips a past fireAt', async () => {
    await notifeeNotifier.schedule('reminder', new Date('2027-01-11T08:59:00Z'), 'Title', 'Body');
    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });
});

describe('permission', () => {
  it.each([
    ['AUTHORIZED', true],
    ['DENIED', false],
    ['NOT_DETERMINED', false],
  ])('maps %s to allowsNotifications %s', async (status, expected) => {
    mockSettingsOnce({ authorizationStatus: AuthorizationStatus[status] });
    expect((await notifeeNotifier.permission()).allowsNotifications).toBe(expected);
  });

  it('treats a blocked Android channel as denied', async () => {
    notifee.isChannelBlocked.mockResolvedValueOnce(true);
    expect((await notifeeNotifier.permission()).allowsNotifications).toBe(false);
  });
});

describe('subscribeToPresses', () => {
  it.each([
    ['onForegroundEvent', 'PRESS', ['reminder']],
    ['onBackgroundEvent', 'PRESS', ['reminder']],
    ['onForegroundEvent', 'DISMISSED', []],
  ])('after %s with %s reports %j', async (method, eventType, expectedIds) => {
    registerNotificationHandlers();
    const [handleEvent] = notifee[method].mock.lastCall;
    await handleEvent({ type: EventType[eventType], detail: { notification: { id: 'reminder' } } });
    expect(listBufferedPresses()).toEqual(expectedIds);
  });

  it('reports the press that launched the Android app once', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    notifee.getInitialNotification.mockResolvedValueOnce({ notification: { id: 'reminder' } });
    registerNotificationHandlers();
    await jest.runAllTimersAsync();
    expect([listBufferedPresses(), listBufferedPresses()]).toEqual([['reminder'], []]);
  });
});
