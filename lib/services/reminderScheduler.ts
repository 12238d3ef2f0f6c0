export interface NotificationText {
  title: string;
  body: string;
}

export interface ScheduledReminder extends NotificationText {
  id: string;
  /** Epoch milliseconds. */
  dueAt: number;
}

/** The device's local reminders. Calls take effect in the order in which they are made. */
export interface ReminderScheduler {
  /** Makes `reminders` the only pending reminders. */
  replaceAll(reminders: readonly ScheduledReminder[]): Promise<void>;
  /** Removes every reminder, pending or displayed. */
  cancelAll(): Promise<void>;
  /** Calls `listener` when a reminder is tapped, including a tap from before the call. */
  onTap(listener: () => void): () => void;
}
