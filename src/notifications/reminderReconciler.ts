import {
  appointmentCollection,
  goalCollection,
  isCookingTimerId,
  listDueReminders,
  planReminders,
  preferenceCollection,
  resolvePreferences,
  toDateKeyRange,
  toLocalDate,
  type Reminder,
  type ReminderSources,
} from '@sorrel/domain';
import difference from 'lodash/difference';

import type { Device } from '../device/device';
import type { NotificationPermission } from '../device/notifier';
import type { RecordRepository } from '../storage/recordRepository';
import { getNotificationText } from './notificationText';

const SOURCE_COLLECTIONS = [appointmentCollection, goalCollection, preferenceCollection];

export interface ReminderStatus {
  /** Undefined until the first reconciliation. */
  permission: NotificationPermission | undefined;
  hasFailed: boolean;
}

/** Whether a change to the data at `queryKey` can change the planned reminders. */
export function affectsReminders([scope, collectionName]: string[]): boolean {
  return scope === 'records' && SOURCE_COLLECTIONS.some(({ name }) => name === collectionName);
}

async function loadSources(records: RecordRepository, now: Date): Promise<ReminderSources> {
  const today = toLocalDate(now);
  return {
    appointments: await records.listRecords(appointmentCollection),
    preferences: resolvePreferences(await records.listRecords(preferenceCollection)),
    todaysGoals: await records.listRecords(goalCollection, toDateKeyRange(today, today)),
  };
}

/** Makes the system's scheduled notifications match the user's records. Only cooking timers manage their own. */
export class ReminderReconciler {
  private status: ReminderStatus = { permission: undefined, hasFailed: false };
  private lastRun = Promise.resolve();
  private isRunQueued = false;
  private isStopped = false;
  /**
   * What this process has scheduled, by id. It is not persisted, so each start schedules everything again:
   * Android drops the alarms of a force-stopped app while Notifee still lists them.
   */
  private readonly fingerprints = new Map<string, string>();

  constructor(
    private readonly device: Pick<Device, 'clock' | 'notifier'>,
    private readonly records: RecordRepository,
    private readonly onStatusChange: () => void,
  ) {}

  getStatus(): ReminderStatus {
    return this.status;
  }

  /** Runs are serial, and requests made during one share the next. A failure sets `hasFailed` and never rejects. */
  requestReconciliation(): Promise<void> {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.lastRun = this.lastRun.then(() => this.runQueuedReconciliation());
    }
    return this.lastRun;
  }

  async requestPermission(): Promise<void> {
    await this.device.notifier.requestPermission();
    await this.requestReconciliation();
  }

  /** Ignores later requests. Scheduled notifications stay. */
  stop(): void {
    this.isStopped = true;
  }

  /** Call after `stop`. Waits for a run in progress, which could otherwise schedule after the cancellation. */
  async cancelAll(): Promise<void> {
    await this.lastRun;
    await this.device.notifier.cancelAll();
  }

  private async runQueuedReconciliation(): Promise<void> {
    this.isRunQueued = false;
    if (this.isStopped) {
      return;
    }
    try {
      const permission = await this.device.notifier.permission();
      await this.reconcileNotifications(permission);
      this.status = { permission, hasFailed: false };
    } catch {
      this.status = { ...this.status, hasFailed: true };
    }
    this.onStatusChange();
  }

  private async reconcileNotifications(permission: NotificationPermission): Promise<void> {
    const { clock, notifier } = this.device;
    const now = clock.now();
    const sources = await loadSources(this.records, now);
    const planned = permission.allowsNotifications ? planReminders(sources, now) : [];
    const validIds = [...planned, ...listDueReminders(sources, now)].map(({ id }) => id);
    const scheduledIds = (await notifier.listScheduledIds()).filter(id => !isCookingTimerId(id));

    for (const obsoleteId of difference(scheduledIds, validIds)) {
      await notifier.cancel(obsoleteId);
    }
    for (const missingId of difference([...this.fingerprints.keys()], scheduledIds)) {
      this.fingerprints.delete(missingId);
    }
    for (const reminder of planned) {
      await this.scheduleIfChanged(reminder, permission);
    }
  }

  private async scheduleIfChanged(reminder: Reminder, permission: NotificationPermission): Promise<void> {
    const { id, fireAt } = reminder;
    const { title, body } = getNotificationText(reminder);
    const fingerprint = JSON.stringify([fireAt, title, body, permission.allowsExactAlarms]);
    if (this.fingerprints.get(id) !== fingerprint) {
      await this.device.notifier.schedule(id, fireAt, title, body);
      this.fingerprints.set(id, fingerprint);
    }
  }
}
