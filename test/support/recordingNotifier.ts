import sortBy from 'lodash/sortBy';

/** The scheduling half of `Notifier`. It records calls and keeps what is scheduled, as the system does. */
export class RecordingNotifier {
  readonly calls: { method: 'schedule' | 'cancel'; id: string }[] = [];
  readonly scheduled = new Map<string, { fireAt: Date; title: string; body: string; isExact: boolean }>();
  allowsNotifications = true;
  allowsExactAlarms = true;

  async schedule(id: string, fireAt: Date, title: string, body: string) {
    this.calls.push({ method: 'schedule', id });
    this.scheduled.set(id, { fireAt, title, body, isExact: this.allowsExactAlarms });
  }

  async cancel(id: string) {
    this.calls.push({ method: 'cancel', id });
    this.scheduled.delete(id);
  }

  async permission() {
    return { allowsNotifications: this.allowsNotifications, allowsExactAlarms: this.allowsExactAlarms };
  }

  async requestPermission() {
    this.allowsNotifications = true;
  }

  async cancelAll() {
    this.scheduled.clear();
  }

  async listScheduledIds() {
    return [...this.scheduled.keys()];
  }

  /** Soonest first. */
  listScheduled() {
    return sortBy([...this.scheduled.values()], 'fireAt');
  }
}
