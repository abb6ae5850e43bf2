export interface NotificationPermission {
  /** Also false before the user has been asked, which Android cannot tell from a refusal. */
  allowsNotifications: boolean;
  /** Android's "Alarms and reminders" permission. Always true on iOS. */
  allowsExactAlarms: boolean;
}

/** Local notifications. */
export interface Notifier {
  /** Replaces a notification with the same `id` and skips a past `fireAt`. Inexact without `allowsExactAlarms`. */
  schedule(id: string, fireAt: Date, title: string, body: string): Promise<void>;
  cancel(id: string): Promise<void>;
  permission(): Promise<NotificationPermission>;
  /** Also removes delivered notifications. */
  cancelAll(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Shows the system prompt, unless the system already has the user's final answer. */
  requestPermission(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /**
   * Also reports a press from before the subscription, such as the one that launched the app.
   * Returns the function that unsubscribes `listener`.
   */
  subscribeToPresses(listener: (id: string) => void): () => void;
}
